import { StyleSheet, View } from 'react-native';
import { summarizeTrend } from '../../content/trends';
import {
  compareWithUsualSleep,
  formatSleepTimes,
} from '../../content/latestVitals';
import { SLEEP_STAGES } from '../../content/sleepStages';
import { colors, radii, spacing, useDisplay } from '../../theme';
import { formatDuration } from '../../utils/dates';
import Hypnogram from '../charts/Hypnogram';
import { AppText, Divider, StatusPill } from '../common';
import MetricValue from '../home/MetricValue';
import NoteLine from './NoteLine';

const StageTotal = ({ stage, minutes, share }) => {
  const { isNarrow } = useDisplay();
  const { label, color } = SLEEP_STAGES[stage];
  const bar = (
    <View style={[styles.track, !isNarrow && styles.inlineTrack]}>
      <View
        style={[
          styles.bar,
          { width: `${share * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
  return (
    <View accessible style={styles.stage}>
      <View style={styles.stageRow}>
        <AppText weight="medium" style={styles.stageName}>
          {label}
        </AppText>
        {!isNarrow && bar}
        <AppText
          color={colors.textSecondary}
          align="right"
          style={styles.stageMinutes}
        >
          {formatDuration(minutes)}
        </AppText>
      </View>
      {isNarrow && bar}
    </View>
  );
};

/** One night: time asleep, the hypnogram, the time in each stage, and that day's naps. */
const SleepNight = ({ trend, today }) => {
  const { sleepPeriods, timeZone, usualRange } = trend;
  const night = sleepPeriods.find(period => !period.isNap);
  const naps = sleepPeriods.filter(period => period.isNap);
  const longestStageMinutes = Math.max(...Object.values(night.stageMinutes));

  return (
    <>
      <View accessible style={styles.total}>
        <AppText weight="medium" color={colors.textSecondary}>
          <MetricValue text={formatDuration(night.minutesAsleep)} />
          asleep
        </AppText>
        {usualRange && (
          <StatusPill
            {...compareWithUsualSleep(night, usualRange)}
            style={styles.comparison}
          />
        )}
      </View>
      <Hypnogram
        segments={night.segments}
        timeZone={timeZone}
        accessibilityLabel={summarizeTrend(trend, today)}
      />
      <Divider />
      {Object.keys(SLEEP_STAGES).map(stage => (
        <StageTotal
          key={stage}
          stage={stage}
          minutes={night.stageMinutes[stage]}
          share={night.stageMinutes[stage] / longestStageMinutes}
        />
      ))}
      {naps.length > 0 && <Divider />}
      {naps.map(nap => (
        <NoteLine
          key={nap.startAt}
          icon="sleep"
          color={colors.sleep}
          text={`Nap: ${formatDuration(nap.minutesAsleep)}, ${formatSleepTimes(nap, { timeZone })}`}
        />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  comparison: { alignSelf: 'center' },
  stage: { gap: spacing.xs, paddingVertical: 2 },
  stageRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  stageName: { minWidth: 60 },
  stageMinutes: { minWidth: 92, flexShrink: 1 },
  track: { height: 10 },
  inlineTrack: { flex: 1 },
  bar: { height: '100%', borderRadius: radii.full },
});

export default SleepNight;
