import { StyleSheet, View } from 'react-native';
import { formatPeriodTitle } from '../../content/trends';
import { spacing, useDisplay } from '../../theme';
import { addDays } from '../../utils/dates';
import { AppText, IconButton } from '../common';

const PeriodNavigator = ({ kind, period, today, onChangeDate }) => {
  const unitName =
    kind === 'sleep' && period.range === 'day' ? 'night' : period.range;
  const { isTextOnly } = useDisplay();
  const title = (
    <AppText
      variant="label"
      align="center"
      aria-live="polite"
      style={!isTextOnly && styles.title}
    >
      {formatPeriodTitle(kind, period, today)}
    </AppText>
  );
  return (
    <>
      {isTextOnly && title}
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={`Previous ${unitName}`}
          onPress={() => onChangeDate(addDays(period.from, -1))}
        />
        {!isTextOnly && title}
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={`Next ${unitName}`}
          disabled={period.to >= today}
          onPress={() => onChangeDate(addDays(period.to, 1))}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.md,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});

export default PeriodNavigator;
