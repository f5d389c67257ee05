import { formatPeriod, getPeriod } from '../../utils/periods';
import { HOUR_MS } from '../../utils/timeUnits';
import { getTimeAxis } from './timeAxis';

test.each([
  [
    'America/New_York',
    '2026-03-08T05:00Z',
    '2026-03-09T04:00Z',
    [0, 5, 11, 17, 23],
  ],
  [
    'America/New_York',
    '2025-11-02T04:00Z',
    '2025-11-03T05:00Z',
    [0, 7, 13, 19, 25],
  ],
  [
    'Asia/Kolkata',
    '2026-03-04T18:30Z',
    '2026-03-05T18:30Z',
    [0, 6, 12, 18, 24],
  ],
])(
  'hour labels follow the wall clock of %s from %s',
  (timeZone, startAt, endAt, expectedElapsedHours) => {
    const trend = { range: 'day', timeZone, startAt, endAt };

    const { domain, xTicks } = getTimeAxis(trend);

    expect(xTicks.map(({ label }) => label).join()).toBe(
      '12 am,6 am,12 pm,6 pm,12 am',
    );
    expect(xTicks.map(({ at }) => (at - domain[0]) / HOUR_MS)).toEqual(
      expectedElapsedHours,
    );
  },
);

test.each([
  ['day', '2026-03-08', 'Sunday, 8 March'],
  ['week', '2026-03-08', '2 to 8 March'],
  ['week', '2026-03-01', '23 February to 1 March'],
  ['week', '2025-12-25', '22 to 28 December 2025'],
  ['month', '2026-02-28', 'February 2026'],
])('the %s of %s is named %s', (range, localDate, expected) => {
  const now = Date.parse('2026-06-01T12:00Z');

  expect(formatPeriod(getPeriod(range, localDate), now)).toBe(expected);
});
