import { StyleSheet, View } from 'react-native';
import {
  formatMeasurement,
  MEAL_TIMINGS,
  MEASURES,
} from '../../content/measures';
import { getAlertKind } from '../../content/measurementSafety';
import { spacing, useDisplay } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import { ListRow, StatusPill } from '../common';
import UnsentPill from './UnsentPill';

const MeasurementRow = ({ measurement, timeZone, showsKind, onPress }) => {
  const { isCompact } = useDisplay();
  const alertKind = getAlertKind(measurement);
  return (
    <ListRow
      title={formatMeasurement(measurement)}
      subtitle={[
        showsKind && MEASURES[measurement.kind].title,
        formatDateTime(measurement.measuredAt, timeZone),
        MEAL_TIMINGS[measurement.mealTiming],
      ]
        .filter(Boolean)
        .join(isCompact ? '\n' : ' · ')}
      onPress={onPress}
    >
      <View style={styles.pills}>
        {alertKind && (
          <StatusPill
            tone="danger"
            icon="alert"
            label={alertKind === 'glucose_low' ? 'Very low' : 'Very high'}
            style={styles.alertPill}
          />
        )}
        <UnsentPill measurementId={measurement.id} />
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  alertPill: { marginTop: spacing.xs },
});

export default MeasurementRow;
