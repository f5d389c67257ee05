// A ring has a wall clock without a time zone. A "wall time" is such a clock's
// reading in epoch milliseconds, encoded as if it were UTC.
import { DAY_MS, MINUTE_MS } from '../../utils/timeUnits';

const MIDNIGHT_MARGIN_MS = 3 * MINUTE_MS;

// Returns the wall time of the midnight that starts the day of `wallTime`.
export const getDayStart = wallTime => Math.floor(wallTime / DAY_MS) * DAY_MS;

export const getPhoneUtcOffsetMinutes = instant =>
  -new Date(instant).getTimezoneOffset();

export const convertToInstant = (wallTime, utcOffsetMinutes) =>
  wallTime - utcOffsetMinutes * MINUTE_MS;

export const convertToWallTime = (instant, utcOffsetMinutes) =>
  instant + utcOffsetMinutes * MINUTE_MS;

// This close to midnight, the ring and the phone can disagree on which day is "today".
export const isNearMidnight = wallTime =>
  getDayStart(wallTime - MIDNIGHT_MARGIN_MS) !==
  getDayStart(wallTime + MIDNIGHT_MARGIN_MS);

export const getPhoneWallTime = instant =>
  convertToWallTime(instant, getPhoneUtcOffsetMinutes(instant));
