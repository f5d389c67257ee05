import {
  buildMedication,
  buildSchedule,
} from '../../test/fakes/api/medications';
import { findShortInterval } from './doseIntervals';

const MONDAY = '2027-03-01';
const HOUR_MINUTES = 60;

/** Checks Monday's last dose of `schedule` at `now`, after one record with `recordFields`. */
const checkInterval = (schedule, recordFields, now) => {
  const medication = buildMedication({ schedules: [schedule] });
  const dose = {
    medication,
    date: MONDAY,
    time: schedule.doseTimes.at(-1).time,
  };
  const record = {
    medicationId: medication.id,
    status: 'taken',
    ...recordFields,
  };
  return findShortInterval(dose, [record], Date.parse(now));
};

test('a flight east shortens the interval', () => {
  expect(
    checkInterval(
      buildSchedule(['08:00', '20:00']),
      { takenAt: `${MONDAY}T08:00:00-05:00` },
      `${MONDAY}T20:00:00+01:00`,
    ),
  ).toEqual({
    elapsedMinutes: 6 * HOUR_MINUTES,
    plannedMinutes: 12 * HOUR_MINUTES,
  });
});

test('moving a weekly dose to the next day shortens the interval', () => {
  expect(
    checkInterval(
      buildSchedule(['08:00'], { weekdays: [1] }),
      { takenAt: '2027-02-28T08:00:00Z' },
      `${MONDAY}T08:00:00Z`,
    ),
  ).toEqual({
    elapsedMinutes: 24 * HOUR_MINUTES,
    plannedMinutes: 7 * 24 * HOUR_MINUTES,
  });
});

test('restarting an every-other-day plan a day early shortens the interval', () => {
  const recurrence = { intervalDays: 2, startDate: MONDAY };

  expect(
    checkInterval(
      buildSchedule(['08:00'], { recurrence }),
      { takenAt: '2027-02-28T08:00:00Z' },
      `${MONDAY}T08:00:00Z`,
    ),
  ).toMatchObject({ plannedMinutes: 48 * HOUR_MINUTES });
});

test.each([
  ['a dose taken two hours late', { takenAt: `${MONDAY}T10:00:00Z` }],
  [
    'a dose logged afterwards',
    { takenAt: `${MONDAY}T08:00:00Z`, recordedAt: `${MONDAY}T19:59:00Z` },
  ],
  ['a skipped dose', { status: 'skipped', recordedAt: `${MONDAY}T19:59:00Z` }],
  [
    'another medicine',
    { medicationId: 'other', takenAt: `${MONDAY}T19:59:00Z` },
  ],
])('%s does not shorten the interval', (_, recordFields) => {
  expect(
    checkInterval(
      buildSchedule(['08:00', '20:00']),
      recordFields,
      `${MONDAY}T20:00:00Z`,
    ),
  ).toBeNull();
});
