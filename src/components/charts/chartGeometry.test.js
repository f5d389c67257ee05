import {
  findNearestIndex,
  getAxisTicks,
  getValueAxis,
  positionLabels,
  splitAtGaps,
} from './chartGeometry';

test.each([
  [
    [52, 102],
    [40, 60, 80, 100, 120],
  ],
  [[72], [71, 72, 73]],
  [[0], [0, 1, 2]],
  [
    [5.4, 8.1],
    [5, 6, 7, 8, 9],
  ],
])('the axis for %j has round ticks that contain it', (values, expected) => {
  expect(getAxisTicks(values)).toEqual(expected);
});

test('an axis does not grow past its upper bound', () => {
  expect(getAxisTicks([100], 100)).toEqual([98, 99, 100]);
});

test('a limit replaces a tick that its label would overlap', () => {
  const { labelledValues } = getValueAxis([52, 102], [45, 120]);

  expect(labelledValues).toEqual([60, 80, 100, 45, 120]);
});

test('points further apart than the maximum gap start a new run', () => {
  const runs = splitAtGaps([{ at: 0 }, { at: 10 }, { at: 21 }], 10);

  expect(runs).toEqual([[{ at: 0 }, { at: 10 }], [{ at: 21 }]]);
});

test('a touch inside a wide target selects it, not a nearer centre', () => {
  const targets = [
    { startX: 0, endX: 100 },
    { startX: 101, endX: 103 },
  ];

  expect(findNearestIndex(targets, 95)).toBe(0);
});

test('labels stay inside the plot, and an overlapping one is dropped', () => {
  const labels = [0, 10, 200].map(x => ({ x, label: '6 am' }));

  const boxes = positionLabels(labels, { left: 0, right: 200 }, 8);

  expect(boxes.map(({ left, align }) => [left, align])).toEqual([
    [0, 'left'],
    [160, 'right'],
  ]);
});
