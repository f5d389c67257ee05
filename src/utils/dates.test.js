import {
  formatAge,
  formatDate,
  formatDateTime,
  formatDay,
  formatDuration,
  formatLongDate,
  formatSpokenDuration,
  formatTime,
  toLocalDate,
} from './dates';

const NOW = '2027-01-12T15:00:00Z';

test.each([
  ['America/New_York', '2027-01-12T08:00:00Z', '3:00 am'],
  ['Asia/Kolkata', '2027-01-12T08:00:00Z', '1:30 pm'],
  ['UTC', '2027-01-12T00:05:00Z', '12:05 am'],
  ['America/New_York', '2027-03-14T07:00:00Z', '3:00 am'],
])(
  'formatTime gives the wall clock of %s at %s',
  (timeZone, instant, expected) => {
    expect(formatTime(instant, timeZone)).toBe(expected);
  },
);

test('toLocalDate follows the zone across midnight', () => {
  expect(toLocalDate('2027-01-12T03:00:00Z', 'America/Los_Angeles')).toBe(
    '2027-01-11',
  );
});

test('a local date is not shifted by the zone', () => {
  expect(formatLongDate('2027-01-11', 'America/Los_Angeles', NOW)).toBe(
    'Monday, 11 January',
  );
});

test('formatDate adds the year when it is not the current one', () => {
  expect(formatDate('2026-12-30', 'UTC', NOW)).toBe('30 December 2026');
});

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', 'Thursday'],
  ['2027-01-19', '19 January'],
  ['2027-01-10', '10 January'],
])('formatDay names %s as %s', (localDate, expected) => {
  expect(formatDay(localDate, 'UTC', NOW)).toBe(expected);
});

test('formatDateTime uses the day of the given zone', () => {
  expect(formatDateTime('2027-01-12T14:00:00Z', 'Asia/Tokyo', NOW)).toBe(
    'Yesterday, 11:00 pm',
  );
});

test.each([
  ['2027-01-12T15:02:00Z', 'just now'],
  ['2027-01-12T14:56:00Z', '4 min ago'],
  ['2027-01-12T11:30:00Z', '3 h ago'],
  ['2027-01-11T23:00:00Z', 'yesterday'],
  ['2027-01-09T12:00:00Z', '3 days ago'],
  ['2027-01-02T12:00:00Z', 'on 2 January'],
])('formatAge describes %s as "%s"', (instant, expected) => {
  expect(formatAge(instant, 'UTC', NOW)).toBe(expected);
});

test.each([
  [26, '26 min'],
  [422, '7 h 02 min'],
  [119.7, '2 h'],
])('formatDuration writes %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test('formatSpokenDuration writes units in full', () => {
  expect(formatSpokenDuration(62)).toBe('1 hour 2 minutes');
});
