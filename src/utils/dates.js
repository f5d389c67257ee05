// An `instant` is an ISO timestamp, a Date or epoch milliseconds. A `localDate` is 'YYYY-MM-DD'.
// Every `timeZone` parameter is an IANA name and defaults to the phone's zone.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { formatCount } from './text';
import { MINUTE_MS } from './timeUnits';

dayjs.extend(utc);

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const formattersByTimeZone = new Map();

export const getDeviceTimeZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

const getFormatter = timeZone => {
  if (!formattersByTimeZone.has(timeZone)) {
    formattersByTimeZone.set(
      timeZone,
      new Intl.DateTimeFormat('en-US', {
        timeZone,
        hourCycle: 'h23',
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        second: 'numeric',
      }),
    );
  }
  return formattersByTimeZone.get(timeZone);
};

/**
 * Returns a UTC-mode dayjs whose fields are the wall clock in `timeZone`; a `localDate` gives its midnight.
 * The dayjs timezone plugin is avoided because it parses `toLocaleString` output, which Hermes cannot.
 */
export const toWallClock = (instant, timeZone) => {
  if (LOCAL_DATE_PATTERN.test(instant)) {
    return dayjs.utc(instant);
  }
  const date = new Date(instant);
  if (!timeZone) {
    return dayjs.utc(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
  }
  const [month, day, year, hour, minute, second] = getFormatter(timeZone)
    .format(date)
    .match(/\d+/g)
    .map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
};

/** Returns the `localDate` of `instant`. */
export const toLocalDate = (instant, timeZone) =>
  toWallClock(instant, timeZone).format('YYYY-MM-DD');

export const addDays = (localDate, dayCount) =>
  dayjs.utc(localDate).add(dayCount, 'day').format('YYYY-MM-DD');

/** Returns the calendar days from `now` to `instant`: 0 for today, -1 for yesterday. */
export const getDayOffset = (instant, timeZone, now = Date.now()) =>
  toWallClock(instant, timeZone)
    .startOf('day')
    .diff(toWallClock(now, timeZone).startOf('day'), 'day');

/** Formats as "3:00 am". */
export const formatTime = (instant, timeZone) =>
  toWallClock(instant, timeZone).format('h:mm a');

/** Formats as "11 January", with the year when it is not the current one. */
export const formatDate = (instant, timeZone, now = Date.now()) => {
  const wallClock = toWallClock(instant, timeZone);
  const isCurrentYear = wallClock.year() === toWallClock(now, timeZone).year();
  return wallClock.format(isCurrentYear ? 'D MMMM' : 'D MMMM YYYY');
};

/** Formats as "Monday, 11 January". */
export const formatLongDate = (instant, timeZone, now = Date.now()) =>
  `${toWallClock(instant, timeZone).format('dddd')}, ${formatDate(instant, timeZone, now)}`;

const DAY_NAMES_BY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats as "Today", "Yesterday", "Tomorrow", a weekday of the coming week, or a date. */
export const formatDay = (instant, timeZone, now = Date.now()) => {
  const dayOffset = getDayOffset(instant, timeZone, now);
  if (dayOffset > 1 && dayOffset < 7) {
    return toWallClock(instant, timeZone).format('dddd');
  }
  return DAY_NAMES_BY_OFFSET[dayOffset] ?? formatDate(instant, timeZone, now);
};

/** Formats as "Today, 9:44 am". */
export const formatDateTime = (instant, timeZone, now = Date.now()) =>
  `${formatDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;

/** Formats as "just now", "4 min ago", "3 h ago", "yesterday", "3 days ago" or "on 2 January". */
export const formatAge = (instant, timeZone, now = Date.now()) => {
  const minuteCount = Math.floor(
    (new Date(now) - new Date(instant)) / MINUTE_MS,
  );
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min ago`;
  }
  const dayCount = -getDayOffset(instant, timeZone, now);
  if (dayCount === 0) {
    return `${Math.floor(minuteCount / 60)} h ago`;
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  return dayCount < 7
    ? `${formatCount(dayCount, 'day')} ago`
    : `on ${formatDate(instant, timeZone, now)}`;
};

/** Formats as "7 h 02 min", "2 h" or "26 min". */
export const formatDuration = minutes => {
  const hourCount = Math.floor(Math.round(minutes) / 60);
  const minuteCount = Math.round(minutes) % 60;
  if (hourCount === 0) {
    return `${minuteCount} min`;
  }
  return minuteCount === 0
    ? `${hourCount} h`
    : `${hourCount} h ${String(minuteCount).padStart(2, '0')} min`;
};

/** Formats as "7 hours 2 minutes", for read-aloud and screen readers. */
export const formatSpokenDuration = minutes =>
  formatDuration(minutes)
    .replace(/(\d+) h/, (_, count) => formatCount(Number(count), 'hour'))
    .replace(/(\d+) min/, (_, count) => formatCount(Number(count), 'minute'));
