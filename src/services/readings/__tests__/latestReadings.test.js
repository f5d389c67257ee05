import { createSleepReading, createSpotReading } from '../createReading';
import {
  NO_LATEST_READINGS,
  findLastNight,
  mergeLatestReadings,
} from '../latestReadings';

const NOW = Date.parse('2027-01-10T15:00Z');
const parseTime = text => Date.parse(`2027-01-${text}Z`);
const createSleep = (stage, start, end) =>
  createSleepReading(stage, parseTime(start), parseTime(end));
const isToday = instant => instant.startsWith('2027-01-10');

test.each([
  ['an older', createSpotReading('hr', 80, parseTime('10T13:00'))],
  ['an implausible', createSpotReading('hr', 250, parseTime('10T14:30'))],
  ['a future', createSpotReading('hr', 80, parseTime('10T17:00'))],
])('%s reading does not become the latest', (name, reading) => {
  const hr = createSpotReading('hr', 72, parseTime('10T14:00'));
  expect(
    mergeLatestReadings({ ...NO_LATEST_READINGS, hr }, [reading], NOW).hr,
  ).toBe(hr);
});

test('sleep that is queued twice is kept once', () => {
  const readings = [createSleep('light', '10T01:00', '10T02:00')];
  const latest = mergeLatestReadings(NO_LATEST_READINGS, readings, NOW);
  expect(mergeLatestReadings(latest, readings, NOW).sleepSegments).toEqual(
    readings,
  );
});

test('last night excludes time awake and the nap', () => {
  const segments = [
    createSleep('light', '09T22:30', '10T02:00'),
    createSleep('awake', '10T02:00', '10T02:30'),
    createSleep('deep', '10T02:30', '10T06:30'),
    createSleep('light', '10T13:00', '10T13:40'),
  ];
  expect(findLastNight(segments, isToday)).toMatchObject({
    asleepMinutes: 450,
    endAt: '2027-01-10T06:30:00.000Z',
  });
});

test('a night that ended yesterday is not last night', () => {
  expect(
    findLastNight([createSleep('light', '08T23:00', '09T06:00')], isToday),
  ).toBeNull();
});
