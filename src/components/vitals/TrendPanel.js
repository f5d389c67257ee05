import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RANGE_LABELS } from '../../content/trends';
import { radii, spacing } from '../../theme';
import {
  CachedAge,
  Card,
  Chip,
  ChipGroup,
  Divider,
  QueryState,
  Skeleton,
} from '../common';
import EmptyTrend from './EmptyTrend';
import PeriodNavigator from './PeriodNavigator';
import SleepNight from './SleepNight';
import TrendChart from './TrendChart';
import TrendNotes from './TrendNotes';
import TrendStatistics from './TrendStatistics';

const TrendSkeleton = () => (
  <View
    accessible
    role="progressbar"
    aria-label="Loading"
    style={styles.skeleton}
  >
    <Skeleton height={210} radius={radii.badge} />
    <Skeleton height={52} radius={radii.badge} />
    <Skeleton height={76} radius={radii.badge} />
  </View>
);

const TrendContent = ({ trend, today }) => (
  <>
    {/* The key discards the selected point when the measure or the period changes. */}
    <Fragment key={`${trend.kind} ${trend.range} ${trend.from}`}>
      {trend.sleepPeriods.length > 0 ? (
        <SleepNight trend={trend} today={today} />
      ) : (
        <>
          <TrendChart trend={trend} today={today} />
          <Divider />
          <TrendStatistics trend={trend} />
        </>
      )}
    </Fragment>
    <TrendNotes trend={trend} today={today} />
  </>
);

/** The range chips and the chart card for `selection`, the result of `useTrend`. */
const TrendPanel = ({ selection, isViewer }) => {
  const { kind, period, today, query, setRange, showDate } = selection;
  const trend = query.data;
  const isUnavailable = !trend && (query.isError || query.isPaused);

  return (
    <>
      <ChipGroup>
        {Object.entries(RANGE_LABELS).map(([range, label]) => (
          <Chip
            key={range}
            label={label}
            selected={range === period.range}
            onPress={() => setRange(range)}
          />
        ))}
      </ChipGroup>
      <CachedAge query={query} />
      <Card style={isUnavailable && styles.navigatorOnly}>
        <PeriodNavigator
          kind={kind}
          period={period}
          today={today}
          onChangeDate={showDate}
        />
        {trend?.stats && <TrendContent trend={trend} today={today} />}
        {trend && !trend.stats && (
          <EmptyTrend
            trend={trend}
            today={today}
            isViewer={isViewer}
            onChangeDate={showDate}
          />
        )}
        {!trend && !isUnavailable && <TrendSkeleton />}
      </Card>
      {isUnavailable && (
        <QueryState query={query} errorTitle="We couldn’t load this chart" />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.sm },
  navigatorOnly: { paddingBottom: spacing.md },
});

export default TrendPanel;
