import { StyleSheet, View } from 'react-native';
import {
  describeSleep,
  formatSleepTimes,
  getTodaysSleep,
} from '../../content/latestVitals';
import { SLEEP_STAGES } from '../../content/sleepStages';
import { radii, spacing } from '../../theme';
import { formatDuration } from '../../utils/dates';
import { AppText, Card } from '../common';
import IconLabel from './IconLabel';
import MetricValue from './MetricValue';

const StageBar = ({ stageMinutes }) => (
  <View style={styles.stageBar}>
    {Object.entries(SLEEP_STAGES)
      .filter(([stage]) => stageMinutes[stage] > 0)
      .map(([stage, { color }]) => (
        <View
          key={stage}
          style={[
            styles.stage,
            { flexGrow: stageMinutes[stage], backgroundColor: color },
          ]}
        />
      ))}
  </View>
);

/** Last night's time asleep and the share of each stage, with today's naps listed apart. */
const SleepCard = ({ vitals, context, onPress }) => {
  const night = getTodaysSleep(vitals.lastNight, context);
  const naps = vitals.naps.filter(nap => getTodaysSleep(nap, context));
  return (
    <Card
      accessible
      aria-label={describeSleep(night)}
      status={night ? 'normal' : undefined}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={styles.titles}>
          <IconLabel icon="weather-night" tone="sleep" text="Last night" />
          <AppText variant="caption">
            {night ? formatSleepTimes(night, context) : 'No sleep recorded'}
          </AppText>
        </View>
        <MetricValue text={night && formatDuration(night.minutesAsleep)} />
      </View>
      {night && <StageBar stageMinutes={night.stageMinutes} />}
      {naps.map(nap => (
        <AppText key={nap.startAt} variant="caption">
          {`Nap: ${formatDuration(nap.minutesAsleep)}, ${formatSleepTimes(nap, context)}`}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1, gap: 2 },
  stageBar: { flexDirection: 'row', gap: 3 },
  stage: { height: 10, minWidth: 10, borderRadius: radii.full },
});

export default SleepCard;
