import { StyleSheet, View } from 'react-native';
import { formatTakenCount } from '../../content/medications';
import { colors, radii, spacing, tones } from '../../theme';
import { toWallClock } from '../../utils/dates';
import { AppText, Card, Icon } from '../common';

const MARKS = {
  complete: { icon: 'check', ...tones.primary },
  incomplete: { icon: 'minus', ...tones.accent },
  empty: { tint: colors.surfaceMuted },
  inProgress: { tint: colors.surface },
};

const getMark = ({ doses, takenCount }, isToday) => {
  if (doses.length === 0) {
    return MARKS.empty;
  }
  if (takenCount === doses.length) {
    return MARKS.complete;
  }
  return isToday && doses.some(({ status }) => status === 'open')
    ? MARKS.inProgress
    : MARKS.incomplete;
};

const DayMark = ({ day, isToday }) => {
  const { icon, color, tint } = getMark(day, isToday);
  return (
    <View style={styles.day}>
      <View
        style={[
          styles.mark,
          { backgroundColor: tint },
          isToday && styles.today,
        ]}
      >
        {icon && <Icon name={icon} size={20} color={color} />}
      </View>
      <AppText variant="axis" weight={isToday ? 'bold' : 'regular'}>
        {toWallClock(day.date).format('dd').charAt(0)}
      </AppText>
    </View>
  );
};

/** The last seven `days`, as `summarizeWeek` returns them. */
const WeekCard = ({ days, onPress }) => {
  const sumCounts = name => days.reduce((sum, day) => sum + day[name], 0);
  const summary = formatTakenCount({
    takenCount: sumCounts('takenCount'),
    dueCount: sumCounts('dueCount'),
  });
  return (
    <Card
      aria-label={`This week: ${summary}. See each day`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="label">This week</AppText>
        <View style={styles.summary}>
          <AppText variant="caption" style={styles.summaryText}>
            {summary}
          </AppText>
          <Icon name="chevron-right" size={18} color={colors.outline} />
        </View>
      </View>
      <View style={styles.days}>
        {days.map(day => (
          <DayMark key={day.date} day={day} isToday={day === days.at(-1)} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  summaryText: { flexShrink: 1 },
  days: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  day: { flex: 1, maxWidth: 40, alignItems: 'center', gap: spacing.xs },
  mark: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
});

export default WeekCard;
