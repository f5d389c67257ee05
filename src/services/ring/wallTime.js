// A ring has a wall clock without a time zone. A "wall time" is such a clock's
// reading in epoch milliseconds, encoded as if it were UTC.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Returns the wall time of the midnight that starts the day of `wallTime`.
export function getDayStart(wallTime) {
  return Math.floor(wallTime / DAY_MS) * DAY_MS;
}

export function getPhoneUtcOffsetMinutes(instant) {
  return -new Date(instant).getTimezoneOffset();
}

export function convertToInstant(wallTime, utcOffsetMinutes) {
  return wallTime - utcOffsetMinutes * MINUTE_MS;
}

export function convertToWallTime(instant, utcOffsetMinutes) {
  return instant + utcOffsetMinutes * MINUTE_MS;
}
