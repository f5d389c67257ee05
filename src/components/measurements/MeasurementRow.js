import { formatMeasurement, MEAL_TIMINGS } from '../../content/measures';
import { getAlertKind } from '../../content/measurementSafety';
import { formatDateTime } from '../../utils/dates';
import { ListRow, StatusPill } from '../common';
import UnsentPill from './UnsentPill';

const MeasurementRow = ({ measurement, timeZone, onPress }) => {
  const alertKind = getAlertKind(measurement);
  return (
    <ListRow
      title={formatMeasurement(measurement)}
      subtitle={[
        formatDateTime(measurement.measuredAt, timeZone),
        MEAL_TIMINGS[measurement.mealTiming],
      ]
        .filter(Boolean)
        .join(' · ')}
      value={
        alertKind && (
          <StatusPill
            tone="danger"
            icon="alert"
            label={alertKind === 'glucose_low' ? 'Very low' : 'Very high'}
          />
        )
      }
      onPress={onPress}
    >
      <UnsentPill measurementId={measurement.id} />
    </ListRow>
  );
};

export default MeasurementRow;
