// Converts between the reading form's values and the API's.
import dayjs from 'dayjs';
import { normalizeDigits } from '../../utils/digits';

export const BACKSPACE_KEY = 'backspace';

const MAX_INTEGER_DIGITS = 3;
const WHOLE_NUMBER_PATTERN = /^\d+$/;
const DECIMAL_NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

const parseNumber = text =>
  Number(normalizeDigits(text).trim().replace(',', '.'));

/** Returns the react-hook-form rules of a number field. */
export const createNumberRules = ({ missingMessage, allowsDecimal }) => ({
  required: missingMessage,
  validate: text =>
    (allowsDecimal ? DECIMAL_NUMBER_PATTERN : WHOLE_NUMBER_PATTERN).test(
      normalizeDigits(text).trim(),
    ) ||
    `Please enter a number, such as ${allowsDecimal ? '110 or 6.1' : '120'}.`,
});

/** Returns `text` after a key press: a digit, a decimal separator or `BACKSPACE_KEY`. */
export const applyKey = (text, key) => {
  if (key === BACKSPACE_KEY) {
    return text.slice(0, -1);
  }
  const [integerDigits, decimalDigits] = text.split(/[.,]/);
  if (!/\d/.test(key)) {
    return decimalDigits === undefined ? `${text || '0'}${key}` : text;
  }
  const isFull =
    decimalDigits === undefined
      ? integerDigits.length >= MAX_INTEGER_DIGITS
      : decimalDigits.length >= 1;
  return isFull ? text : text + key;
};

/** Returns whether a systolic value can take no further digit: 85 or 132, but not 13. */
export const isSystolicComplete = text =>
  text.length >= MAX_INTEGER_DIGITS || Number(text) > 30;

export const getDefaultValues = (measurement, defaultGlucoseUnit) => {
  const measuredAt = dayjs(measurement?.measuredAt);
  return {
    systolic: String(measurement?.systolic ?? ''),
    diastolic: String(measurement?.diastolic ?? ''),
    glucose: String(measurement?.glucose ?? ''),
    glucoseUnit: measurement?.glucoseUnit ?? defaultGlucoseUnit,
    mealTiming: measurement?.mealTiming ?? null,
    date: measuredAt.format('YYYY-MM-DD'),
    time: measuredAt.format('HH:mm'),
  };
};

const parseDateTime = ({ date, time }) => dayjs(`${date}T${time}`);

/** The react-hook-form rules of the time field. */
export const TIME_RULES = {
  validate: (time, { date }) =>
    !parseDateTime({ date, time }).isAfter(dayjs()) ||
    'That time is in the future. Please check it.',
};

/** Returns the body of `POST /measurements`. An untouched time is `measuredAt`, or else now. */
export const buildMeasurement = (
  { id, kind, measuredAt },
  values,
  defaultValues,
) => {
  const { date, time, glucoseUnit, mealTiming } = values;
  const isTimeChanged =
    date !== defaultValues.date || time !== defaultValues.time;
  const numbers =
    kind === 'glucose'
      ? { glucose: parseNumber(values.glucose), glucoseUnit, mealTiming }
      : {
          systolic: parseNumber(values.systolic),
          diastolic: parseNumber(values.diastolic),
        };
  return {
    id,
    kind,
    ...numbers,
    measuredAt: isTimeChanged
      ? parseDateTime(values).toISOString()
      : (measuredAt ?? new Date().toISOString()),
  };
};

/**
 * Applies `key` to the field as typing would, and returns its text. With `replacesText`, as on a
 * field that was just selected, a digit starts a new number.
 */
export const typeKey = (form, name, key, replacesText) => {
  const startsOver = replacesText && /\d/.test(key);
  const text = applyKey(startsOver ? '' : form.getValues(name), key);
  form.setValue(name, text, { shouldDirty: true });
  form.clearErrors(name);
  return text;
};
