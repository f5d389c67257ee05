// Names and number formats of everything that has a trend. A `unit` is the API's: bpm, %, min, mmHg, mg/dL or mmol/L.
import { formatDuration } from '../utils/dates';
import { formatCount } from '../utils/text';
import { LATEST_METRICS } from './latestVitals';

export const MEASURES = {
  ...LATEST_METRICS,
  sleep: { title: 'Sleep', icon: 'weather-night', tone: 'sleep', unit: 'min' },
  blood_pressure: {
    title: 'Blood pressure',
    icon: 'gauge',
    tone: 'primary',
    unit: 'mmHg',
  },
  glucose: { title: 'Blood glucose', icon: 'diabetes', tone: 'accent' },
};

export const MEASUREMENT_KINDS = ['blood_pressure', 'glucose'];

export const MEAL_TIMINGS = {
  before_meal: 'Before a meal',
  after_meal: 'After a meal',
};

const SPOKEN_UNITS = {
  bpm: ` ${LATEST_METRICS.hr.spokenUnit}`,
  '%': ` ${LATEST_METRICS.spo2.spokenUnit}`,
  mmHg: '',
  'mg/dL': ' milligrams per decilitre',
  'mmol/L': ' millimoles per litre',
};

/** Formats as "72", "6.1", "7 h 02 min" or, with `secondaryValue`, "132/84". */
export const formatNumber = (value, unit, secondaryValue) => {
  if (unit === 'min') {
    return formatDuration(value);
  }
  if (unit === 'mmol/L') {
    return (Math.round(value * 10) / 10).toFixed(1);
  }
  return [value, secondaryValue].filter(Boolean).map(Math.round).join('/');
};

const UNIT_SUFFIXES = { min: '', '%': '%' };

/** Formats as "72 bpm", "96%", "7 h 02 min" or "132/84 mmHg". */
export const formatValue = (value, unit, secondaryValue) =>
  formatNumber(value, unit, secondaryValue) +
  (UNIT_SUFFIXES[unit] ?? ` ${unit}`);

/** Formats as "52 to 102 bpm", or as one value when both ends read the same. */
export const formatRange = ({ min, max }, unit) =>
  formatNumber(min, unit) === formatNumber(max, unit)
    ? formatValue(max, unit)
    : `${formatNumber(min, unit)} to ${formatValue(max, unit)}`;

/** Spells out the units and blood pressures in `text`, for read-aloud and screen readers. */
export const expandUnits = text =>
  text
    .replace(/ ?(bpm|%|mmHg|mg\/dL|mmol\/L)/g, (_, unit) => SPOKEN_UNITS[unit])
    .replace(/(\d)\/(\d)/g, '$1 over $2')
    .replace(/(\d+) (h|min)\b/g, (_, count, unit) =>
      formatCount(Number(count), unit === 'h' ? 'hour' : 'minute'),
    );

/** Formats a blood pressure or glucose reading exactly as it was entered. */
export const formatMeasurement = measurement =>
  measurement.kind === 'glucose'
    ? `${measurement.glucose} ${measurement.glucoseUnit}`
    : formatValue(measurement.systolic, 'mmHg', measurement.diastolic);

const CHANGES = {
  steady: { icon: 'approximately-equal', phrase: 'About the same as' },
  higher: { icon: 'arrow-up', phrase: 'higher than', sleep: 'more than' },
  lower: { icon: 'arrow-down', phrase: 'lower than', sleep: 'less than' },
};

const formatDifference = ({ avg, previousAvg }, unit) => {
  const scale = unit === 'mmol/L' ? 10 : 1;
  const difference =
    Math.abs(Math.round(avg * scale) - Math.round(previousAvg * scale)) / scale;
  return unit === '%' ? `${difference} points` : formatValue(difference, unit);
};

/**
 * Compares the average with the previous period's, as "4 bpm higher than the week before".
 * @returns {{icon: string, text: string} | null} Null when there is nothing to compare with.
 */
export const describeChange = (stats, unit, range) => {
  if (!stats?.change) {
    return null;
  }
  const { icon, phrase, sleep } = CHANGES[stats.change];
  const previous = `the ${unit === 'min' && range === 'day' ? 'night' : range} before`;
  if (stats.change === 'steady') {
    return { icon, text: `${phrase} ${previous}` };
  }
  const subject = unit === 'mmHg' ? 'Top number ' : '';
  const comparison = unit === 'min' ? sleep : phrase;
  return {
    icon,
    text: `${subject}${formatDifference(stats, unit)} ${comparison} ${previous}`,
  };
};
