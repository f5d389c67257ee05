import { Line, Rect } from 'react-native-svg';
import { SLEEP_STAGES } from '../../content/sleepStages';
import { colors } from '../../theme';
import { formatTime } from '../../utils/dates';
import ChartFrame from './ChartFrame';
import { createScale } from './chartGeometry';
import HorizontalLines from './HorizontalLines';
import { useChartLayout } from './useChartLayout';

const LANE_STAGES = ['awake', 'rem', 'light', 'deep'];
const LANE_HEIGHT = 34;
const BLOCK_HEIGHT = 22;
const MIN_BLOCK_WIDTH = 2;

const mergeAdjacentSegments = segments =>
  segments.reduce((merged, segment) => {
    const last = merged.at(-1);
    if (last?.stage === segment.stage && last.endAt === segment.startAt) {
      last.endAt = segment.endAt;
    } else {
      merged.push({ ...segment });
    }
    return merged;
  }, []);

/**
 * The stages of one night, one lane each.
 * @param {object} props
 * @param {{stage: string, startAt: string, endAt: string}[]} props.segments At least one, in time order.
 */
const Hypnogram = ({ segments, timeZone, accessibilityLabel }) => {
  const laneLabels = LANE_STAGES.map(stage => SLEEP_STAGES[stage].label);
  const layout = useChartLayout({
    plotHeight: LANE_STAGES.length * LANE_HEIGHT,
    leftLabels: laneLabels,
  });
  const { plot } = layout;
  const startAt = Date.parse(segments[0].startAt);
  const endAt = Date.parse(segments.at(-1).endAt);
  const scaleX = createScale([startAt, endAt], [plot.left, plot.right]);
  const getLaneCenter = index => plot.top + (index + 0.5) * LANE_HEIGHT;

  const blocks = mergeAdjacentSegments(segments).map(segment => ({
    ...segment,
    startX: scaleX(Date.parse(segment.startAt)),
    endX: scaleX(Date.parse(segment.endAt)),
    centerY: getLaneCenter(LANE_STAGES.indexOf(segment.stage)),
  }));
  const hasRoomForMiddleLabel =
    plot.right - plot.left > 3 * '10:00 pm '.length * layout.characterWidth;
  const tickInstants = hasRoomForMiddleLabel
    ? [startAt, (startAt + endAt) / 2, endAt]
    : [startAt, endAt];

  return (
    <ChartFrame
      layout={layout}
      accessibilityLabel={accessibilityLabel}
      xLabels={tickInstants.map(at => ({
        x: scaleX(at),
        label: formatTime(at, timeZone),
      }))}
      yLabels={laneLabels.map((label, index) => ({
        y: getLaneCenter(index),
        label,
      }))}
      targets={blocks.map(block => ({
        key: Date.parse(block.startAt),
        startX: block.startX,
        endX: block.endX,
        label: `${SLEEP_STAGES[block.stage].label} · ${formatTime(block.startAt, timeZone)} to ${formatTime(block.endAt, timeZone)}`,
      }))}
    >
      <HorizontalLines
        plot={plot}
        positions={LANE_STAGES.map((_, index) => getLaneCenter(index + 0.5))}
      />
      {blocks.map(
        (block, index) =>
          block.startAt === blocks[index - 1]?.endAt && (
            <Line
              key={block.startAt}
              x1={block.startX}
              x2={block.startX}
              y1={blocks[index - 1].centerY}
              y2={block.centerY}
              stroke={colors.sleepLight}
              strokeOpacity={0.35}
            />
          ),
      )}
      {blocks.map(block => {
        const width = Math.max(block.endX - block.startX, MIN_BLOCK_WIDTH);
        return (
          <Rect
            key={block.startAt}
            x={block.startX}
            y={block.centerY - BLOCK_HEIGHT / 2}
            width={width}
            height={BLOCK_HEIGHT}
            rx={Math.min(width / 2, 5)}
            fill={SLEEP_STAGES[block.stage].color}
          />
        );
      })}
    </ChartFrame>
  );
};

export default Hypnogram;
