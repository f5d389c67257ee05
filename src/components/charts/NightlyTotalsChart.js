import { Rect } from 'react-native-svg';
import { colors } from '../../theme';
import { DAY_MS } from '../../utils/timeUnits';
import ChartFrame from './ChartFrame';
import { createScale, getAxisTicks } from './chartGeometry';
import HorizontalLines from './HorizontalLines';
import { useChartLayout } from './useChartLayout';

const PLOT_HEIGHT = 150;
const BAR_WIDTH_RATIO = 0.62;

const formatHours = hours => `${hours} h`;

/**
 * One bar for each night, with a dashed line at `averageMinutes`. A night without data stays blank.
 * The other props are those of `LineChart`; a point's `value` is minutes asleep.
 */
const NightlyTotalsChart = ({
  points,
  domain,
  xTicks,
  averageMinutes,
  formatPoint,
  accessibilityLabel,
}) => {
  const hourTicks = getAxisTicks([0, ...points.map(({ value }) => value / 60)]);
  const layout = useChartLayout({
    plotHeight: PLOT_HEIGHT,
    rightLabels: hourTicks.map(formatHours),
  });
  const { plot } = layout;
  const scaleX = createScale(domain, [plot.left, plot.right]);
  const scaleY = createScale(
    [0, hourTicks.at(-1) * 60],
    [plot.bottom, plot.top],
  );
  const barWidth = (scaleX(DAY_MS) - scaleX(0)) * BAR_WIDTH_RATIO;

  const bars = points.map(point => ({
    key: point.at,
    startX: scaleX(point.at) - barWidth / 2,
    endX: scaleX(point.at) + barWidth / 2,
    y: scaleY(point.value),
    label: formatPoint(point),
  }));

  return (
    <ChartFrame
      layout={layout}
      color={colors.sleepDeep}
      accessibilityLabel={accessibilityLabel}
      xLabels={xTicks.map(({ at, label }) => ({ x: scaleX(at), label }))}
      yLabels={hourTicks.map(hours => ({
        y: scaleY(hours * 60),
        label: formatHours(hours),
      }))}
      targets={bars}
    >
      <HorizontalLines
        plot={plot}
        positions={hourTicks.map(hours => scaleY(hours * 60))}
      />
      {bars.map(bar => (
        <Rect
          key={bar.key}
          x={bar.startX}
          y={bar.y}
          width={barWidth}
          height={plot.bottom - bar.y}
          rx={Math.min(barWidth / 2, 6)}
          fill={colors.sleepLight}
        />
      ))}
      <HorizontalLines
        dashed
        plot={plot}
        positions={[scaleY(averageMinutes)]}
        color={colors.sleepDeep}
      />
    </ChartFrame>
  );
};

export default NightlyTotalsChart;
