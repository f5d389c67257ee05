import { StyleSheet, View } from 'react-native';
import { formatPeriodTitle } from '../../content/trends';
import { spacing } from '../../theme';
import { addDays } from '../../utils/dates';
import { AppText, IconButton } from '../common';

const PeriodNavigator = ({ kind, period, today, onChangeDate }) => {
  const unitName =
    kind === 'sleep' && period.range === 'day' ? 'night' : period.range;
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={`Previous ${unitName}`}
        onPress={() => onChangeDate(addDays(period.from, -1))}
      />
      <AppText
        variant="label"
        align="center"
        aria-live="polite"
        style={styles.title}
      >
        {formatPeriodTitle(kind, period, today)}
      </AppText>
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={`Next ${unitName}`}
        disabled={period.to >= today}
        onPress={() => onChangeDate(addDays(period.to, 1))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});

export default PeriodNavigator;
