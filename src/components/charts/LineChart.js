import { Circle, Rect } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import AxisLabel from './AxisLabel';
import ChartFrame from './ChartFrame';
import { createScale, getValueAxis, splitAtGaps } from './chartGeometry';
import HorizontalLines from './HorizontalLines';
import LineSeries from './LineSeries';
import { useChartLayout } from './useChartLayout';

/** @import {ChartPoint} from './chartGeometry' */

const GAP_LABEL = 'No data';
// Keeps a dot at either end of the domain inside the drawing.
const PLOT_INSET = 6;

const listValues = ({ value, min = value, max = value, secondaryValue }) =>
  secondaryValue === undefined ? [min, max] : [min, max, secondaryValue];

/**
 * A line over a minimum-to-maximum band, with dashed limits. Gaps are never bridged.
 * @param {object} props
 * @param {ChartPoint[]} props.points At least one, in time order.
 * @param {number[]} props.domain Start and end of the time axis, in epoch milliseconds.
 * @param {{at: number, label: string}[]} props.xTicks
 * @param {number[]} [props.limits] Values that get a dashed line.
 * @param {number} [props.upperBound] The highest possible value, such as 100 for a percentage.
 * @param {number} [props.maxGapMs] Points further apart than this are not joined.
 * @param {{startAt: number, endAt: number}} [props.highlight] An interval to tint as an episode.
 * @param {{at: number, value: number}[]} [props.marks] Readings that get a red dot.
 * @param {(point: ChartPoint) => string} props.formatPoint The text for a selected point.
 * @param {string} props.accessibilityLabel A one-sentence summary.
 */
const LineChart = ({
  points,
  domain,
  xTicks,
  color,
  secondaryColor,
  limits = [],
  upperBound,
  maxGapMs = Infinity,
  showsDots = false,
  highlight,
  marks = [],
  formatPoint,
  formatAxisValue = String,
  plotHeight = 150,
  accessibilityLabel,
}) => {
  const axis = getValueAxis(points.flatMap(listValues), limits, upperBound);
  const layout = useChartLayout({
    plotHeight,
    rightLabels: axis.labelledValues.map(formatAxisValue),
  });
  const { plot, labelStyle, characterWidth } = layout;
  const scaleX = createScale(domain, [
    plot.left + PLOT_INSET,
    plot.right - PLOT_INSET,
  ]);
  const scaleY = createScale(axis.domain, [plot.bottom, plot.top]);

  const runs = splitAtGaps(points, maxGapMs);
  const projectRuns = selectValues =>
    runs.map(run =>
      run.map(point => {
        const { value, min = value, max = value } = selectValues(point);
        const [y, minY, maxY] = [value, min, max].map(scaleY);
        return { x: scaleX(point.at), y, minY, maxY };
      }),
    );
  const labelledGaps = runs
    .slice(1)
    .map((run, index) => {
      const x = scaleX(runs[index].at(-1).at) + spacing.xs;
      return { x, width: scaleX(run[0].at) - spacing.xs - x };
    })
    .filter(gap => gap.width >= labelStyle.lineHeight);
  const gapLabelWidth = (GAP_LABEL.length + 1) * characterWidth;

  return (
    <ChartFrame
      layout={layout}
      color={color}
      accessibilityLabel={accessibilityLabel}
      xLabels={xTicks.map(({ at, label }) => ({ x: scaleX(at), label }))}
      yLabels={axis.labelledValues.map(value => ({
        y: scaleY(value),
        label: formatAxisValue(value),
      }))}
      targets={points.map(point => ({
        key: point.at,
        startX: scaleX(point.at),
        endX: scaleX(point.at),
        y: scaleY(point.value),
        label: formatPoint(point),
      }))}
      overlay={labelledGaps.map(gap => (
        <AxisLabel
          key={gap.x}
          layout={layout}
          align="center"
          style={{
            width: gapLabelWidth,
            left: gap.x + (gap.width - gapLabelWidth) / 2,
            top: (plot.top + plot.bottom - labelStyle.lineHeight) / 2,
            transform: gap.width < gapLabelWidth ? [{ rotate: '-90deg' }] : [],
          }}
        >
          {GAP_LABEL}
        </AxisLabel>
      ))}
    >
      {highlight && (
        <Rect
          x={scaleX(highlight.startAt) - PLOT_INSET}
          width={
            scaleX(highlight.endAt) - scaleX(highlight.startAt) + 2 * PLOT_INSET
          }
          y={0}
          height={plot.bottom + spacing.xs}
          rx={spacing.sm}
          fill={colors.dangerBand}
        />
      )}
      <HorizontalLines plot={plot} positions={axis.gridValues.map(scaleY)} />
      {labelledGaps.map(gap => (
        <Rect
          key={gap.x}
          {...gap}
          y={plot.top}
          height={plotHeight}
          fill={colors.surfaceMuted}
        />
      ))}
      <HorizontalLines
        dashed
        plot={plot}
        positions={limits.map(scaleY)}
        color={colors.danger}
      />
      {secondaryColor && (
        <LineSeries
          runs={projectRuns(point => ({ value: point.secondaryValue }))}
          color={secondaryColor}
          showsDots={showsDots}
        />
      )}
      <LineSeries
        runs={projectRuns(point => point)}
        color={color}
        showsDots={showsDots}
      />
      {marks.map(mark => (
        <Circle
          key={mark.at}
          cx={scaleX(mark.at)}
          cy={scaleY(mark.value)}
          r={5}
          fill={colors.danger}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </ChartFrame>
  );
};

export default LineChart;
