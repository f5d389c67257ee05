import { toLocalDate } from '../../utils/dates';
import { findNextDate, getCurrentSchedule } from '../../utils/doses';

export const MAX_DOSE_TIME_COUNT = 8;
const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
// "1,000" has three decimals, so it is refused instead of being read as one.
const AMOUNT_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Reads "1.5" or "1,5". Returns null for empty text, and NaN for anything else. */
export const parseAmount = text => {
  const trimmedText = text.trim();
  if (!trimmedText) {
    return null;
  }
  return AMOUNT_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : NaN;
};

/** Returns the unit that `dosageForm` is always counted in. A liquid or an inhaler has none. */
export const findDoseUnit = dosageForm =>
  ['tablet', 'capsule', 'patch'].find(unit => dosageForm.startsWith(unit));

const validateRange = (amount, min, max, example) =>
  (amount >= min && amount <= max) ||
  `Please enter a number from ${min} to ${max}, such as ${example}.`;

export const DOSE_AMOUNT_RULES = {
  validate: text =>
    text.trim()
      ? validateRange(parseAmount(text), 0.1, 200, '0.5 for a half')
      : 'Please enter how much you take.',
};

export const SUPPLY_RULES = {
  validate: text =>
    !text.trim() || validateRange(parseAmount(text), 0, 9999, '28'),
};

export const INTERVAL_RULES = {
  validate: text => {
    const dayCount = parseAmount(text);
    return (
      (Number.isInteger(dayCount) && dayCount >= 2 && dayCount <= 30) ||
      'Please enter a whole number from 2 to 30.'
    );
  },
};

export const NAME_RULES = {
  validate: text =>
    Boolean(text.trim()) || 'Please enter the name of the medicine.',
};

export const DOSE_TIMES_RULES = {
  validate: (doseTimes, { frequency }) => {
    if (frequency === 'asNeeded') {
      return true;
    }
    if (doseTimes.length === 0) {
      return 'Please add at least one time.';
    }
    return (
      new Set(doseTimes.map(({ time }) => time)).size === doseTimes.length ||
      'Two doses have the same time. Please change or remove one.'
    );
  },
};

const getFrequency = ({ weekdays, doseTimes, recurrence }) => {
  if (doseTimes.length === 0) {
    return 'asNeeded';
  }
  if (recurrence) {
    return 'everyFewDays';
  }
  return weekdays.length === EVERY_WEEKDAY.length ? 'daily' : 'someDays';
};

/**
 * Returns the form's values for a saved `medication`, a `draft`, or neither. A new medicine starts
 * with no frequency, time or amount: the app never suggests a dose.
 */
export const buildFormValues = ({ medication, draft }) => {
  const source = medication ?? draft;
  const schedule = medication && getCurrentSchedule(medication);
  const frequency = schedule ? getFrequency(schedule) : null;
  const recurrence = schedule?.recurrence;
  return {
    name: source?.name ?? '',
    pickedDrug: null,
    instructions: source?.instructions ?? '',
    unit: source?.unit ?? null,
    frequency,
    weekdays: frequency === 'someDays' ? schedule.weekdays : [],
    intervalDays: String(recurrence?.intervalDays ?? ''),
    startDate: recurrence
      ? findNextDate(recurrence, toLocalDate(Date.now()))
      : null,
    doseTimes: (schedule?.doseTimes ?? []).map(({ time, units }) => ({
      time,
      units: String(units),
    })),
    supplyUnits: String(draft?.supplyUnits ?? ''),
  };
};

/** Returns the body that updates `medication`, or without one the body that creates a medicine. */
export const buildRequestBody = (values, { medication, draft }) => {
  const { name, pickedDrug, instructions, unit, frequency } = values;
  const body = {
    name,
    instructions,
    unit,
    weekdays: frequency === 'someDays' ? values.weekdays : EVERY_WEEKDAY,
    recurrence:
      frequency === 'everyFewDays'
        ? {
            intervalDays: parseAmount(values.intervalDays),
            startDate: values.startDate,
          }
        : null,
    doseTimes:
      frequency === 'asNeeded'
        ? []
        : values.doseTimes.map(({ time, units }) => ({
            time,
            units: parseAmount(units),
          })),
  };
  if (medication) {
    return body;
  }
  return {
    ...body,
    drugId:
      draft?.drugId ??
      (pickedDrug?.displayName === name ? pickedDrug.id : null),
    prescriptionId: draft?.prescriptionId ?? null,
    supplyUnits: parseAmount(values.supplyUnits),
  };
};
