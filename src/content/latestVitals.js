// Wording for the latest ring values. A `context` is `{timeZone, now}`.
import {
  formatAge,
  formatDay,
  formatSpokenDuration,
  formatTime,
  getDayOffset,
} from '../utils/dates';
import { HOUR_MS } from '../utils/timeUnits';

export const LATEST_METRICS = {
  hr: {
    title: 'Heart rate',
    icon: 'heart',
    tone: 'heartRate',
    unit: 'bpm',
    spokenUnit: 'beats per minute',
  },
  spo2: {
    title: 'Blood oxygen',
    icon: 'water',
    tone: 'bloodOxygen',
    unit: '%',
    spokenUnit: 'percent',
  },
};

const STATUSES = {
  in_range: { label: 'In range', icon: 'check-circle', tone: 'primary' },
  active: { label: 'Active', icon: 'walk', tone: 'primary' },
  high: { label: 'High', icon: 'arrow-up-circle', tone: 'danger' },
  low: { label: 'Low', icon: 'arrow-down-circle', tone: 'danger' },
};

const getMissingStatus = label => ({
  label,
  icon: 'clock-outline',
  tone: 'neutral',
});

/** Formats as "at 3:00 am", "yesterday at 3:00 am" or "on 2 January at 3:00 am". */
export const formatMeasurementTime = (instant, { timeZone, now }) => {
  const time = `at ${formatTime(instant, timeZone)}`;
  const dayOffset = getDayOffset(instant, timeZone, now);
  if (dayOffset >= 0) {
    return time;
  }
  return dayOffset === -1
    ? `yesterday ${time}`
    : `on ${formatDay(instant, timeZone, now)} ${time}`;
};

/** Returns `{label, icon, tone, age?}`. A value from before today gets no in-range status. */
export const getValueStatus = (latest, { timeZone, now }) => {
  if (!latest) {
    return getMissingStatus('No reading yet');
  }
  const age = formatAge(latest.at, timeZone, now);
  if (getDayOffset(latest.at, timeZone, now) < 0) {
    return { ...getMissingStatus('Old reading'), age };
  }
  const isRecent = now - new Date(latest.at) < HOUR_MS;
  return {
    ...STATUSES[latest.status],
    age: isRecent ? age : formatTime(latest.at, timeZone),
  };
};

export const formatStatus = ({ label, age }, separator) =>
  age ? `${label}${separator}${age}` : label;

/** Returns `period` if it ended today, since a cached one can be from an earlier day. */
export const getTodaysSleep = (period, { timeZone, now }) =>
  period && getDayOffset(period.endAt, timeZone, now) >= 0 ? period : null;

export const formatSleepTimes = (period, { timeZone }) =>
  `${formatTime(period.startAt, timeZone)} to ${formatTime(period.endAt, timeZone)}`;

/** Returns `{label, icon, tone}`. `usualRange` is the server's `{min, max}`, in minutes. */
export const compareWithUsualSleep = ({ minutesAsleep }, usualRange) => {
  if (minutesAsleep < usualRange.min) {
    return {
      label: 'Less than usual',
      icon: 'arrow-down-circle',
      tone: 'accent',
    };
  }
  return minutesAsleep > usualRange.max
    ? { label: 'More than usual', icon: 'arrow-up-circle', tone: 'accent' }
    : { label: 'About usual', icon: 'check-circle', tone: 'primary' };
};

export const getSleepStatus = (night, usualRange, context) => {
  if (!night) {
    return getMissingStatus('No sleep recorded');
  }
  return usualRange
    ? compareWithUsualSleep(night, usualRange)
    : {
        label: formatSleepTimes(night, context),
        icon: 'bed-outline',
        tone: 'primary',
      };
};

/** Returns one sentence for screen readers and read-aloud. */
export const describeValue = (kind, latest, context) => {
  const { title, spokenUnit } = LATEST_METRICS[kind];
  const status = getValueStatus(latest, context);
  if (!latest) {
    return `${title}: no reading yet.`;
  }
  const time = formatMeasurementTime(latest.at, context);
  return `${title}: ${Math.round(latest.value)} ${spokenUnit} ${time}. ${status.label}.`;
};

export const describeSleep = night =>
  night
    ? `Sleep last night: ${formatSpokenDuration(night.minutesAsleep)}.`
    : 'Sleep last night: no sleep recorded.';

export const describeVitals = (vitals, context) =>
  [
    describeValue('hr', vitals.hr, context),
    describeValue('spo2', vitals.spo2, context),
    describeSleep(getTodaysSleep(vitals.lastNight, context)),
  ].join(' ');
