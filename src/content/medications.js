import { formatDay, getDayOffset, toWallClock } from '../utils/dates';
import { findShortInterval } from '../utils/doseIntervals';
import {
  getCurrentSchedule,
  getDaysLeft,
  getMinutesUntil,
  isEarly,
  isSuperseded,
} from '../utils/doses';
import { formatCount, formatList, getShortDoctorName } from '../utils/text';

const DUE_NOW_MINUTES = 60;

export const DOSE_UNITS = {
  tablet: {
    label: 'Tablets',
    singular: 'tablet',
    plural: 'tablets',
    icon: 'pill',
  },
  capsule: {
    label: 'Capsules',
    singular: 'capsule',
    plural: 'capsules',
    icon: 'pill',
  },
  puff: { label: 'Puffs', singular: 'puff', plural: 'puffs', icon: 'lungs' },
  drop: {
    label: 'Drops',
    singular: 'drop',
    plural: 'drops',
    icon: 'eyedropper',
  },
  ml: {
    label: 'mL',
    singular: 'mL',
    plural: 'mL',
    icon: 'bottle-tonic-plus-outline',
  },
  unit: { label: 'Units', singular: 'unit', plural: 'units', icon: 'needle' },
  patch: {
    label: 'Patches',
    singular: 'patch',
    plural: 'patches',
    icon: 'bandage',
  },
  dose: {
    label: 'Doses',
    singular: 'dose',
    plural: 'doses',
    icon: 'medication-outline',
  },
};

/** In ISO order: Monday is 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

/** `startsAt` begins the part of the day; `time` is where its shortcut puts the clock. */
export const DAY_PARTS = [
  {
    label: 'Morning',
    startsAt: '04:00',
    time: '08:00',
    icon: 'weather-sunset-up',
    tone: 'accent',
  },
  {
    label: 'Midday',
    startsAt: '11:00',
    time: '12:00',
    icon: 'white-balance-sunny',
    tone: 'accent',
  },
  {
    label: 'Evening',
    startsAt: '17:00',
    time: '18:00',
    icon: 'weather-sunset-down',
    tone: 'sleep',
  },
  {
    label: 'Bedtime',
    startsAt: '21:00',
    time: '22:00',
    icon: 'weather-night',
    tone: 'sleep',
  },
];

export const getDayPart = time =>
  DAY_PARTS.findLast(({ startsAt }) => startsAt <= time) ?? DAY_PARTS.at(-1);

/** Formats '08:00' as "8:00 am". */
export const formatDoseTime = time =>
  toWallClock(`2000-01-01T${time}:00Z`, 'UTC').format('h:mm a');

/** Formats as "1 tablet" or "2.5 mL". */
export const formatAmount = (units, unit) =>
  formatCount(units, DOSE_UNITS[unit].singular, DOSE_UNITS[unit].plural);

/** Formats the days of a schedule as "Every day", "Every other day" or "Every Monday". */
export const formatFrequency = ({ weekdays, recurrence }) => {
  if (recurrence) {
    return recurrence.intervalDays === 2
      ? 'Every other day'
      : `Every ${recurrence.intervalDays} days`;
  }
  return weekdays.length === WEEKDAY_NAMES.length
    ? 'Every day'
    : `Every ${formatList(weekdays.map(weekday => WEEKDAY_NAMES[weekday - 1]))}`;
};

/** Formats as "Every day at 8:00 am and 8:00 pm". */
export const formatSchedule = medication => {
  const schedule = getCurrentSchedule(medication);
  const times = schedule.doseTimes.map(({ time }) => formatDoseTime(time));
  return times.length === 0
    ? 'Only when needed'
    : `${formatFrequency(schedule)} at ${formatList(times)}`;
};

/** Formats as "8:00 am", "due now" or "was due at 8:00 am". */
export const formatDueTime = (dose, now) => {
  const minutesUntil = getMinutesUntil(dose, now);
  if (dose.status !== 'open' || minutesUntil > 0) {
    return formatDoseTime(dose.time);
  }
  return minutesUntil > -DUE_NOW_MINUTES
    ? 'due now'
    : `was due at ${formatDoseTime(dose.time)}`;
};

/** Formats as "40 minutes", "12 hours" or "7 days". */
export const formatInterval = minutes => {
  const hourCount = Math.round(minutes / 60);
  if (minutes < 60) {
    return formatCount(Math.max(Math.round(minutes), 1), 'minute');
  }
  return hourCount < 48
    ? formatCount(hourCount, 'hour')
    : formatCount(Math.round(hourCount / 24), 'day');
};

/** Returns the warning for an open `dose` that is due soon after the last taken one, else null. */
export const describeShortInterval = (dose, records, now) => {
  const shortInterval =
    dose.status === 'open' &&
    !isEarly(dose, now) &&
    findShortInterval(dose, records, now);
  return shortInterval
    ? `Last taken only ${formatInterval(shortInterval.elapsedMinutes)} ago`
    : null;
};

/** Formats as "Runs out on Sunday". The supply is an estimate, so a past date says "may". */
export const formatRunOut = ({ runsOutOn }, now) => {
  const dayOffset = getDayOffset(runsOutOn, undefined, now);
  const day = formatDay(runsOutOn, undefined, now);
  if (dayOffset < 0) {
    return 'May have run out';
  }
  return `Runs out ${dayOffset < 2 ? day.toLowerCase() : `on ${day}`}`;
};

export const formatDaysLeft = (medication, now) =>
  `${formatCount(getDaysLeft(medication, now), 'day')} left`;

export const formatTakenCount = ({ takenCount, dueCount }) =>
  dueCount === 0
    ? 'No doses due'
    : `${takenCount} of ${formatCount(dueCount, 'dose')} taken`;

/** Summarises today's `doses` in a few words, or returns null when there are none. */
export const describeToday = (doses, now) => {
  const openDoses = doses.filter(
    dose => dose.status === 'open' && !isSuperseded(dose, doses, now),
  );
  const dueCount = openDoses.filter(
    dose => getMinutesUntil(dose, now) <= 0,
  ).length;
  if (dueCount > 0) {
    return `${formatCount(dueCount, 'dose')} due`;
  }
  if (openDoses.length > 0) {
    return `Next dose at ${formatDoseTime(openDoses[0].time)}`;
  }
  return doses.length > 0 ? 'No more doses today' : null;
};

const SPOKEN_STATUSES = { taken: ', taken', skipped: ', skipped', open: '' };

/** Returns one sentence per listed medicine whose prescription was revoked. */
export const describeRevocations = medications =>
  medications
    .filter(
      ({ state, isPrescriptionRevoked }) =>
        isPrescriptionRevoked && state !== 'stopped',
    )
    .map(
      ({ name }) => `${name}: prescription withdrawn, please ask your doctor`,
    );

/** The read-aloud text of one medicine's page. */
export const describeMedication = (medication, now) =>
  [
    ...describeRevocations([medication]),
    medication.name,
    medication.instructions,
    medication.state === 'paused'
      ? 'Reminders are paused'
      : formatSchedule(medication),
    medication.runsOutOn && formatDaysLeft(medication, now),
  ]
    .filter(Boolean)
    .join('. ');

/** The read-aloud text of My medicines. */
export const describeMedications = (
  { medications, records, doses, lowMedications },
  now,
) =>
  [
    ...describeRevocations(medications),
    describeToday(doses, now) ?? 'No doses today',
    ...doses.flatMap(dose => [
      `${dose.medication.name}, ${formatAmount(dose.units, dose.medication.unit)}, ${formatDueTime(dose, now)}${SPOKEN_STATUSES[dose.status]}`,
      !isSuperseded(dose, doses, now) &&
        describeShortInterval(dose, records, now),
    ]),
    ...lowMedications.map(
      medication => `${medication.name}: ${formatDaysLeft(medication, now)}`,
    ),
  ]
    .filter(Boolean)
    .map(sentence => `${sentence}.`)
    .join(' ');

/** Returns the labels of the button for `renewal`, which is undefined until it has loaded. */
export const getRenewalLabels = renewal => {
  switch (renewal?.kind) {
    case 'ordered':
      return { label: 'Track my order', shortLabel: 'Track', isUnderWay: true };
    case 'consulting':
      return {
        label: `Open my chat with ${getShortDoctorName(renewal.doctorName)}`,
        shortLabel: 'Open chat',
        isUnderWay: true,
      };
    case 'consultation':
      return {
        label: `Renew with ${getShortDoctorName(renewal.doctorName)}`,
        shortLabel: 'Renew',
      };
    case 'doctors':
      return { label: 'Renew with a doctor', shortLabel: 'Renew' };
    case 'cart':
      return { label: 'Renew from the pharmacy', shortLabel: 'Renew' };
    case 'search':
      return { label: 'Find it in the pharmacy', shortLabel: 'Renew' };
    default:
      return { label: 'Renew', shortLabel: 'Renew' };
  }
};
