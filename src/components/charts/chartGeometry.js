// Scales, ticks and SVG paths for the charts. Nothing here renders.

/**
 * @typedef {object} ChartPoint
 * @property {number} at Epoch milliseconds.
 * @property {number} value The line's value.
 * @property {number} [min] Lower edge of the band; defaults to `value`.
 * @property {number} [max] Upper edge of the band; defaults to `value`.
 * @property {number} [secondaryValue] Value of a second line.
 */

const TICK_STEPS = [1, 2, 5, 10, 20, 25, 50, 100, 200, 500];
const MAX_TICK_COUNT = 5;
const MIN_TICK_COUNT = 3;
const MIN_LABEL_DISTANCE_RATIO = 0.14;

/**
 * @param {number[]} domain Input interval.
 * @param {number[]} range Output interval, in points.
 * @returns {(value: number) => number} A linear mapping.
 */
export const createScale = (domain, range) => {
  const ratio = (range[1] - range[0]) / (domain[1] - domain[0] || 1);
  return value => range[0] + (value - domain[0]) * ratio;
};

/**
 * @param {number[]} values Every value that the axis must contain.
 * @param {number} [upperBound] A value that no tick may exceed, such as 100%.
 * @returns {number[]} Three to five evenly spaced round numbers, ascending.
 */
export const getAxisTicks = (values, upperBound = Infinity) => {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const countTicks = step =>
    Math.ceil(highest / step) - Math.floor(lowest / step) + 1;
  const step =
    TICK_STEPS.find(candidate => countTicks(candidate) <= MAX_TICK_COUNT) ??
    TICK_STEPS.at(-1);

  const ticks = Array.from(
    { length: countTicks(step) },
    (_, index) => (Math.floor(lowest / step) + index) * step,
  );
  while (ticks.length < MIN_TICK_COUNT) {
    if (ticks[0] >= step) {
      ticks.unshift(ticks[0] - step);
    }
    if (ticks.at(-1) + step <= upperBound) {
      ticks.push(ticks.at(-1) + step);
    }
  }
  return ticks;
};

/**
 * Returns the axis for `values`. Each limit is labelled, and replaces a round tick that is too close to it.
 * @returns {{domain: number[], gridValues: number[], labelledValues: number[]}}
 */
export const getValueAxis = (values, limits, upperBound) => {
  const ticks = getAxisTicks([...values, ...limits], upperBound);
  const domain = [ticks[0], ticks.at(-1)];
  const minDistance = (domain[1] - domain[0]) * MIN_LABEL_DISTANCE_RATIO;
  const gridValues = ticks.filter(tick =>
    limits.every(limit => Math.abs(tick - limit) >= minDistance),
  );
  return { domain, gridValues, labelledValues: [...gridValues, ...limits] };
};

/**
 * @param {ChartPoint[]} points In time order.
 * @param {number} maxGapMs Points further apart than this are not joined.
 * @returns {ChartPoint[][]} The runs of joined points.
 */
export const splitAtGaps = (points, maxGapMs) => {
  const runs = [];
  points.forEach((point, index) => {
    if (index === 0 || point.at - points[index - 1].at > maxGapMs) {
      runs.push([]);
    }
    runs.at(-1).push(point);
  });
  return runs;
};

/**
 * @param {number[][]} coordinates Pairs of x and y.
 * @returns {string} SVG path data for straight segments through them.
 */
export const buildPath = coordinates =>
  coordinates
    .map(
      ([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`,
    )
    .join('');

/**
 * @param {{startX: number, endX: number}[]} targets Horizontal extents.
 * @param {number} x A touch position.
 * @returns {number} Index of the target that contains `x`, or else the nearest.
 */
export const findNearestIndex = (targets, x) => {
  const distances = targets.map(({ startX, endX }) =>
    Math.max(startX - x, x - endX, 0),
  );
  return distances.indexOf(Math.min(...distances));
};

const clampValue = (value, lowest, highest) =>
  Math.min(Math.max(value, lowest), highest);

/**
 * Centres each label on its `x` inside `left`..`right`, and drops one that would overlap its predecessor.
 * @param {{x: number, label: string}[]} labels From left to right.
 * @returns {{left: number, width: number, label: string, align: string}[]}
 */
export const positionLabels = (labels, { left, right }, characterWidth) => {
  const positioned = [];
  labels.forEach(({ x, label }) => {
    const width = (label.length + 1) * characterWidth;
    const centredLeft = x - width / 2;
    const labelLeft = clampValue(centredLeft, left, right - width);
    const previous = positioned.at(-1);
    // A box is a character wider than its text, so neighbours may share half of that.
    if (
      previous &&
      labelLeft < previous.left + previous.width - characterWidth / 2
    ) {
      return;
    }
    const edgeAlign = labelLeft > centredLeft ? 'left' : 'right';
    const align = labelLeft === centredLeft ? 'center' : edgeAlign;
    positioned.push({ left: labelLeft, width, label, align });
  });
  return positioned;
};
