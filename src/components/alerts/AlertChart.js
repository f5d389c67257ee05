import { ALERT_KINDS, formatAlertSummary } from '../../content/alerts';
import { LATEST_METRICS } from '../../content/latestVitals';
import { tones } from '../../theme';
import { formatTime } from '../../utils/dates';
import { MINUTE_MS } from '../../utils/timeUnits';
import LineChart from '../charts/LineChart';

const MAX_GAPS_MS = { hr: 20 * MINUTE_MS, spo2: 120 * MINUTE_MS };

/** The readings around the alert's episode, which is tinted. */
const AlertChart = ({ alert, context }) => {
  const { metric, level, title, formatValue } = ALERT_KINDS[alert.kind];
  const points = alert.points.map(point => ({
    ...point,
    at: Date.parse(point.at),
  }));
  const highlight = {
    startAt: Date.parse(alert.at),
    endAt: Date.parse(alert.endAt),
  };
  const startAt = Math.min(points[0].at, highlight.startAt);
  const endAt = Math.max(points.at(-1).at, highlight.endAt);
  const formatClock = at => formatTime(at, context.timeZone);

  return (
    <LineChart
      points={points}
      domain={[startAt, endAt]}
      xTicks={[startAt, (startAt + endAt) / 2, endAt].map(at => ({
        at,
        label: formatClock(at),
      }))}
      color={tones[LATEST_METRICS[metric].tone].color}
      limits={[alert.limit]}
      upperBound={metric === 'spo2' ? 100 : undefined}
      maxGapMs={MAX_GAPS_MS[metric]}
      highlight={highlight}
      marks={points.filter(({ value }) =>
        level === 'low' ? value < alert.limit : value > alert.limit,
      )}
      formatPoint={point => `${formatValue(point)} · ${formatClock(point.at)}`}
      formatAxisValue={value => (metric === 'spo2' ? `${value}%` : `${value}`)}
      plotHeight={110}
      accessibilityLabel={`${title} chart. ${formatAlertSummary(alert, context)}.`}
    />
  );
};

export default AlertChart;
