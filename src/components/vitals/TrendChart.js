import {
  formatPoint,
  getMeasureColor,
  listDrawnLimits,
  listOxygenDips,
  SECONDARY_LINE_COLOR,
  summarizeTrend,
} from '../../content/trends';
import { useDisplay } from '../../theme';
import { HOUR_MS } from '../../utils/timeUnits';
import LineChart from '../charts/LineChart';
import NightlyTotalsChart from '../charts/NightlyTotalsChart';
import { getTimeAxis } from './timeAxis';

// Rings measure heart rate at least hourly, and SpO2 about once an hour.
const DAY_MAX_GAPS_MS = { hr: 1.25 * HOUR_MS, spo2: 2 * HOUR_MS };
// One missing day breaks the line, also next to a 25-hour day.
const DAILY_MAX_GAP_MS = 36 * HOUR_MS;
const MAX_DOTTED_POINT_COUNT = 14;
const FULL_LABELS_MIN_WIDTH = 360;

/** The chart of a trend that has points; a single night has its own component. */
const TrendChart = ({ trend, today }) => {
  const { isNarrow, width } = useDisplay();
  const { kind, range, points, stats } = trend;
  const sharedProps = {
    ...getTimeAxis(trend, isNarrow || width < FULL_LABELS_MIN_WIDTH),
    points: points.map(point => ({
      ...point,
      at: Date.parse(point.at),
      value: point.avg,
      secondaryValue: point.secondaryAvg ?? undefined,
    })),
    formatPoint: point => formatPoint(trend, point),
    accessibilityLabel: summarizeTrend(trend, today),
  };
  if (kind === 'sleep') {
    return <NightlyTotalsChart {...sharedProps} averageMinutes={stats.avg} />;
  }

  // Manual readings are occasional by nature, so the time between them is not a gap.
  const isManual = !(kind in DAY_MAX_GAPS_MS);
  const ringMaxGapMs =
    range === 'day' ? DAY_MAX_GAPS_MS[kind] : DAILY_MAX_GAP_MS;
  return (
    <LineChart
      {...sharedProps}
      color={getMeasureColor(kind)}
      secondaryColor={trend.secondaryStats ? SECONDARY_LINE_COLOR : undefined}
      limits={listDrawnLimits(trend)}
      marks={listOxygenDips(trend)}
      upperBound={kind === 'spo2' ? 100 : undefined}
      formatAxisValue={value => (kind === 'spo2' ? `${value}%` : String(value))}
      maxGapMs={isManual ? Infinity : ringMaxGapMs}
      showsDots={isManual || points.length <= MAX_DOTTED_POINT_COUNT}
    />
  );
};

export default TrendChart;
