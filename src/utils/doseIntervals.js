import { addDays } from './dates';
import { getCurrentSchedule, isScheduledOn } from './doses';
import { MINUTE_MS } from './timeUnits';

// An interval is short when it is below this fraction of the planned one.
const MIN_INTERVAL_RATIO = 0.75;
const WEEK_DAY_COUNT = 7;

/** Returns the days from the previous day of `schedule` to `date`. */
const countDaysSincePrevious = (schedule, date) =>
  schedule.recurrence?.intervalDays ??
  Array.from({ length: WEEK_DAY_COUNT }, (_, index) => index + 1).find(
    dayCount => isScheduledOn(schedule, addDays(date, -dayCount)),
  );

/** Returns the minutes that the current schedule leaves between `dose` and the dose before it. */
const getPlannedMinutes = ({ medication, date, time }) => {
  const schedule = getCurrentSchedule(medication);
  const times = schedule.doseTimes.map(doseTime => doseTime.time);
  const earlierTime = times.findLast(other => other < time);
  const previous = earlierTime
    ? `${date}T${earlierTime}`
    : `${addDays(date, -countDaysSincePrevious(schedule, date))}T${times.at(-1)}`;
  return (
    (Date.parse(`${date}T${time}:00Z`) - Date.parse(`${previous}:00Z`)) /
    MINUTE_MS
  );
};

/**
 * Returns `{elapsedMinutes, plannedMinutes}` if taking `dose` at `now` comes much sooner after the
 * last taken dose than planned, else null. Elapsed time is real time, so it holds across zones.
 * @param {import('./doses').Dose} dose
 * @param {import('../api/schema').DoseRecord[]} records
 */
export const findShortInterval = (dose, records, now) => {
  const lastTakenAt = Math.max(
    ...records
      .filter(
        ({ medicationId, status }) =>
          medicationId === dose.medication.id && status === 'taken',
      )
      .map(({ takenAt, recordedAt }) => Date.parse(takenAt ?? recordedAt)),
  );
  const elapsedMinutes = (now - lastTakenAt) / MINUTE_MS;
  const plannedMinutes = getPlannedMinutes(dose);
  return elapsedMinutes < plannedMinutes * MIN_INTERVAL_RATIO
    ? { elapsedMinutes, plannedMinutes }
    : null;
};
