// A dose is identified by its dose time and its local date, so moving its time never duplicates it.
import { addDays, getDayOffset, toWallClock } from './dates';

/** @import {DoseRecord, Medication} from '../api/schema' */

/**
 * @typedef {object} Dose
 * @property {string} key
 * @property {Medication} medication
 * @property {string} doseTimeId
 * @property {string} date 'YYYY-MM-DD'
 * @property {string} time 'HH:mm'
 * @property {number} units
 * @property {'taken'|'skipped'|'open'} status
 */

/** @typedef {{medications: Medication[], records: DoseRecord[]}} DosePlan */

const EARLY_MINUTES = 120;
const LOW_SUPPLY_DAY_COUNT = 7;
const WEEK_DAY_COUNT = 7;

export const getDoseKey = ({ doseTimeId, date }) => `${doseTimeId}:${date}`;

/** @param {Medication} medication */
export const getCurrentSchedule = medication => medication.schedules.at(-1);

/**
 * Combines the server's list with this phone's records. An unsent record wins; otherwise the later.
 * @returns {DosePlan}
 */
export const buildDosePlan = ({ items, doseRecords }, localRecordsByKey) => {
  const recordsByKey = new Map(
    doseRecords.map(record => [getDoseKey(record), record]),
  );
  Object.entries(localRecordsByKey).forEach(([key, record]) => {
    const stored = recordsByKey.get(key);
    if (
      !stored ||
      record.isUnsent ||
      Date.parse(record.recordedAt) > Date.parse(stored.recordedAt)
    ) {
      recordsByKey.set(key, record);
    }
  });
  return {
    medications: items,
    records: [...recordsByKey.values()].filter(
      ({ status }) => status !== 'undone',
    ),
  };
};

/** Whether `date` is one of the days of `schedule`. */
export const isScheduledOn = ({ weekdays, recurrence }, date) => {
  if (!recurrence) {
    return weekdays.includes(toWallClock(date).day() || WEEK_DAY_COUNT);
  }
  const dayCount = toWallClock(date).diff(
    toWallClock(recurrence.startDate),
    'day',
  );
  return dayCount >= 0 && dayCount % recurrence.intervalDays === 0;
};

/** Returns the first day of `recurrence` from `firstDate` on. */
export const findNextDate = ({ intervalDays, startDate }, firstDate) => {
  const dayCount = toWallClock(firstDate).diff(toWallClock(startDate), 'day');
  return addDays(
    startDate,
    Math.max(Math.ceil(dayCount / intervalDays), 0) * intervalDays,
  );
};

const listDoseTimes = (medication, date, today) => {
  const schedule =
    date >= today
      ? getCurrentSchedule(medication)
      : medication.schedules.findLast(({ firstDate }) => firstDate <= date);
  return schedule?.isActive && isScheduledOn(schedule, date)
    ? schedule.doseTimes.filter(({ firstDate }) => firstDate <= date)
    : [];
};

/**
 * Returns the scheduled and the recorded doses of `date`, in time order.
 * @param {DosePlan} plan
 * @returns {Dose[]}
 */
export const listDoses = ({ medications, records }, date, today) =>
  medications
    .flatMap(medication => {
      const recorded = records.filter(
        record => record.medicationId === medication.id && record.date === date,
      );
      const open = listDoseTimes(medication, date, today)
        .filter(({ id }) => !recorded.some(record => record.doseTimeId === id))
        .map(({ id, time, units }) => ({
          doseTimeId: id,
          time,
          units,
          status: 'open',
        }));
      return [...recorded, ...open].map(
        ({ doseTimeId, time, units, status }) => ({
          key: getDoseKey({ doseTimeId, date }),
          medication,
          doseTimeId,
          date,
          time,
          units,
          status,
        }),
      );
    })
    .sort((first, second) => first.time.localeCompare(second.time));

/** Returns the first date from `today` with an unanswered dose of a `medication` that has a recurrence. */
export const findNextDoseDate = (medication, records, today) => {
  const hasOpenDose = listDoses(
    { medications: [medication], records },
    today,
    today,
  ).some(({ status }) => status === 'open');
  const { recurrence } = getCurrentSchedule(medication);
  return hasOpenDose ? today : findNextDate(recurrence, addDays(today, 1));
};

/** Returns the wall-clock minutes from `now` to `dose`, negative once it is due. */
export const getMinutesUntil = (dose, now) =>
  (Date.parse(`${dose.date}T${dose.time}:00Z`) - toWallClock(now).valueOf()) /
  60_000;

export const isEarly = (dose, now) =>
  getMinutesUntil(dose, now) >= EARLY_MINUTES;

/** Whether the next of `doses` of the same medicine is nearer to `now` than `dose` is. */
export const isSuperseded = (dose, doses, now) =>
  doses.some(
    other =>
      other.medication.id === dose.medication.id &&
      other.time > dose.time &&
      getMinutesUntil(other, now) < -getMinutesUntil(dose, now),
  );

/** Returns the seven days that end with `today`, each with its doses and counts. */
export const summarizeWeek = (plan, today, now) =>
  Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
    const date = addDays(today, index + 1 - WEEK_DAY_COUNT);
    const doses = listDoses(plan, date, today);
    return {
      date,
      doses,
      takenCount: doses.filter(({ status }) => status === 'taken').length,
      dueCount: doses.filter(
        dose => dose.status !== 'open' || getMinutesUntil(dose, now) <= 0,
      ).length,
    };
  });

/** Returns the days until the first dose that the supply does not cover, or null when unknown. */
export const getDaysLeft = ({ runsOutOn }, now) =>
  runsOutOn ? Math.max(getDayOffset(runsOutOn, undefined, now), 0) : null;

export const isRunningLow = (medication, now) =>
  (getDaysLeft(medication, now) ?? Infinity) <= LOW_SUPPLY_DAY_COUNT;

/** Returns the medicines that are running low, the first to run out first. */
export const listLowMedications = (medications, now) =>
  medications
    .filter(medication => isRunningLow(medication, now))
    .sort((first, second) => first.runsOutOn.localeCompare(second.runsOutOn));

/** Returns the medicine with `medicationId`, unless `plan` is undefined or the medicine is stopped. */
export const findCurrentMedication = (plan, medicationId) =>
  plan?.medications.find(
    ({ id, state }) => id === medicationId && state !== 'stopped',
  );
