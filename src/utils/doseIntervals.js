import { addDays } from './dates';
import { getCurrentSchedule, isScheduledOn } from './doses';
import { MINUTE_MS } from './timeUnits';

// An interval is short when it is below this fraction of the planned one.
const MIN_INTERVAL_RATIO = 0.75;
const MAX_INTERVAL_DAY_COUNT = 7;

/** Returns the minutes that the current schedule leaves between `dose` and the dose before it. */
const getPlannedMinutes = ({ medication, date, time }) => {
  const schedule = getCurrentSchedule(medication);
  const dueAt = Date.parse(`${date}T${time}:00Z`);
  return Math.min(
    ...Array.from({ length: MAX_INTERVAL_DAY_COUNT + 1 }, (_, dayCount) =>
      addDays(date, -dayCount),
    )
      .filter(day => isScheduledOn(schedule, day))
      .flatMap(day =>
        schedule.doseTimes.map(other => `${day}T${other.time}:00Z`),
      )
      .map(otherDueAt => (dueAt - Date.parse(otherDueAt)) / MINUTE_MS)
      .filter(minutes => minutes > 0),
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
