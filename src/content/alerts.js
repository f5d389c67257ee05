// Wording for alerts. A `context` is `{timeZone, now, patientName?}`; with `patientName` the text
// addresses a family viewer.
import { formatDuration, getDayOffset, toWallClock } from '../utils/dates';
import { MINUTE_MS } from '../utils/timeUnits';
import { formatMeasurementTime } from './latestVitals';
import { formatInBothGlucoseUnits, SAFETY_STEPS } from './measurementSafety';
import { expandUnits, formatValue as formatQuantity } from './measures';

const NIGHT_END_HOUR = 6;

const HEART_RATE = {
  metric: 'hr',
  subject: 'heart rate',
  icon: 'heart-pulse',
  formatValue: ({ value }) => formatQuantity(value, 'bpm'),
  advice: 'Rest for five minutes, ring snug.',
  emergencyPrompt: 'Faint or chest pain?',
};

const GLUCOSE = {
  measurementKind: 'glucose',
  subject: 'blood sugar',
  icon: 'diabetes',
  formatValue: ({ value }) => formatInBothGlucoseUnits(value),
  emergencyPrompt: 'Confused or very drowsy?',
};

export const ALERT_KINDS = {
  hr_high: { ...HEART_RATE, title: 'High heart rate', level: 'high' },
  hr_low: { ...HEART_RATE, title: 'Low heart rate', level: 'low' },
  spo2_low: {
    metric: 'spo2',
    title: 'Low blood oxygen',
    subject: 'blood oxygen',
    level: 'low',
    icon: 'water',
    formatValue: ({ value }) => formatQuantity(value, '%'),
    advice: 'Sit still, hands warm, ring snug.',
    emergencyPrompt: 'Breathless or chest pain?',
  },
  bp_high: {
    measurementKind: 'blood_pressure',
    title: 'Very high blood pressure',
    subject: 'blood pressure',
    level: 'very high',
    icon: 'gauge',
    formatValue: ({ value, secondaryValue }) =>
      formatQuantity(value, 'mmHg', secondaryValue),
    emergencyPrompt: 'Chest pain or weakness?',
  },
  glucose_low: { ...GLUCOSE, title: 'Very low blood sugar', level: 'very low' },
  glucose_high: {
    ...GLUCOSE,
    title: 'Very high blood sugar',
    level: 'very high',
  },
  no_data: {
    title: 'No readings from the ring',
    icon: 'sync-off',
    advice: 'Charge the ring, wear it and keep it near your phone.',
    emergencyPrompt: 'Feeling very unwell?',
  },
};

const STATES = {
  open: { label: 'Needs attention', icon: 'alert', tone: 'danger' },
  acknowledged: { label: 'Acknowledged', icon: 'check', tone: 'accent' },
  handled: { label: 'Handled', icon: 'check-circle', tone: 'primary' },
};

/** Returns the `{label, icon, tone}` of the alert's state. */
export const getAlertStatus = ({ kind, state, withdrawnAt }) => {
  if (withdrawnAt) {
    return { label: 'Withdrawn', icon: 'undo-variant', tone: 'neutral' };
  }
  return kind === 'no_data' && state === 'handled'
    ? { ...STATES.handled, label: 'Resolved' }
    : STATES[state];
};

const formatSince = (instant, context) =>
  `since ${formatMeasurementTime(instant, context).replace(/^(at|on) /, '')}`;

/** Formats as "Low blood oxygen overnight". */
export const formatAlertTitle = (
  { kind, at, withdrawnAt },
  { timeZone, now },
) => {
  const { title, subject, metric } = ALERT_KINDS[kind];
  if (withdrawnAt) {
    return `Alert about ${subject}`;
  }
  const isLastNight =
    getDayOffset(at, timeZone, now) === 0 &&
    toWallClock(at, timeZone).hour() < NIGHT_END_HOUR &&
    toWallClock(now, timeZone).hour() >= NIGHT_END_HOUR;
  return metric && isLastNight ? `${title} overnight` : title;
};

/** Formats an alert or one of its episodes as "Down to 87% at 3:00 am". */
export const formatAlertSummary = (alert, context) => {
  if (alert.kind === 'no_data') {
    return `Nothing received ${formatSince(alert.at, context)}`;
  }
  if (alert.withdrawnAt) {
    return `Reading changed or deleted ${formatMeasurementTime(alert.withdrawnAt, context)}`;
  }
  const { metric, level, formatValue } = ALERT_KINDS[alert.kind];
  const measurement = `${formatValue(alert)} ${formatMeasurementTime(alert.at, context)}`;
  if (!metric) {
    return measurement;
  }
  return `${level === 'low' ? 'Down' : 'Up'} to ${measurement}`;
};

/** Formats as "Your blood oxygen was low": always in the past tense, since a reading is not live. */
export const formatAlertHeadline = ({ kind, withdrawnAt }, { patientName }) => {
  const { subject, level } = ALERT_KINDS[kind];
  if (withdrawnAt) {
    return `This ${subject} alert no longer applies`;
  }
  const possessive = patientName ? `${patientName}’s` : 'Your';
  return kind === 'no_data'
    ? `${possessive} ring stopped sending readings`
    : `${possessive} ${subject} was ${level}`;
};

const describeEpisode = (alert, context) => {
  const { metric, level, formatValue } = ALERT_KINDS[alert.kind];
  const time = formatMeasurementTime(alert.at, context);
  if (alert.kind === 'no_data') {
    return `Nothing arrived for a day or more, starting ${time}.`;
  }
  if (!metric) {
    return `It was ${formatValue(alert)} ${time}.`;
  }
  const [comparison, direction] =
    level === 'low' ? ['under', 'down'] : ['over', 'up'];
  const minutes = (new Date(alert.endAt) - new Date(alert.at)) / MINUTE_MS;
  const duration = minutes >= 1 ? ` for ${formatDuration(minutes)}` : '';
  const limit = formatValue({ value: alert.limit });
  return `It was ${comparison} ${limit}${duration}, starting ${time}, and went ${direction} to ${formatValue(alert)}.`;
};

// After a dated `episodeAt`, a time without a day would be read as belonging to that date.
const formatLatestTime = (latestAt, episodeAt, context) => {
  const isToday = instant =>
    getDayOffset(instant, context.timeZone, context.now) >= 0;
  const time = formatMeasurementTime(latestAt, context);
  return isToday(latestAt) && !isToday(episodeAt) ? `today ${time}` : time;
};

const describeLatestReading = ({ kind, latest, at, endAt }, context) => {
  if (kind === 'no_data' || latest === undefined) {
    return '';
  }
  if (!latest || new Date(latest.at) <= new Date(endAt)) {
    return 'There has been no newer reading.';
  }
  const time = formatLatestTime(latest.at, at, context);
  const { metric, level, formatValue } = ALERT_KINDS[kind];
  // A blood pressure or glucose value inside the alert limit can still be far from normal.
  const recovery = metric ? 'back in range' : `no longer ${level}`;
  const range = latest.isInRange ? recovery : 'out of range';
  return latest.value === null
    ? `It was ${range} ${time}.`
    : `The latest reading was ${range}: ${formatValue(latest)} ${time}.`;
};

const describeWithdrawal = ({ corrections }, { patientName = 'You' }) => {
  const verb = corrections?.at(-1).isDeletion ? 'deleted' : 'changed';
  return `${patientName} ${verb} the reading that raised it.`;
};

/** Describes what was measured and when, and the latest reading since. */
export const describeAlert = (alert, context) =>
  alert.withdrawnAt
    ? describeWithdrawal(alert, context)
    : `${describeEpisode(alert, context)} ${describeLatestReading(alert, context)}`.trim();

/** Formats as "231/85 mmHg was corrected to 131/85 mmHg at 9:05 am". */
export const formatCorrection = (kind, correction, context) => {
  const { formatValue } = ALERT_KINDS[kind];
  const previous = formatValue({
    value: correction.previousValue,
    secondaryValue: correction.previousSecondaryValue,
  });
  const verb = correction.isDeletion ? 'deleted' : 'corrected';
  const result = correction.value ? ` to ${formatValue(correction)}` : '';
  return `${previous} was ${verb}${result} ${formatMeasurementTime(correction.correctedAt, context)}`;
};

/** Returns whether the alert still stands and staff have not closed it. */
export const needsResponse = ({ state, withdrawnAt }) =>
  state !== 'handled' && !withdrawnAt;

/** Returns the alert's detail for read-aloud, with the advice that the patient is shown. */
export const getSpokenAlert = (alert, context) => {
  const advice = SAFETY_STEPS[alert.kind] ?? [ALERT_KINDS[alert.kind].advice];
  const hasAdvice = !context.patientName && needsResponse(alert);
  return expandUnits(
    [
      `${formatAlertHeadline(alert, context)}.`,
      describeAlert(alert, context),
      ...(hasAdvice ? advice : []),
    ].join(' '),
  );
};

/** Describes the open ones of `alerts` for read-aloud; the result is empty when there are none. */
export const describeOpenAlerts = (alerts, context) =>
  alerts
    .filter(alert => alert.state === 'open')
    .map(
      alert =>
        `Alert: ${formatAlertTitle(alert, context)}. ${expandUnits(formatAlertSummary(alert, context))}.`,
    )
    .join(' ');
