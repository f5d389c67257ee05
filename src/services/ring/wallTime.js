// A ring has a wall clock without a time zone. A "wall time" is such a clock's
// reading in epoch milliseconds, encoded as if it were UTC.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Returns the wall time of the midnight that starts the day of `wallTime`.
export const getDayStart = wallTime => Math.floor(wallTime / DAY_MS) * DAY_MS;

export const getPhoneUtcOffsetMinutes = instant =>
  -new Date(instant).getTimezoneOffset();

export const convertToInstant = (wallTime, utcOffsetMinutes) =>
  wallTime - utcOffsetMinutes * MINUTE_MS;

export const convertToWallTime = (instant, utcOffsetMinutes) =>
  instant + utcOffsetMinutes * MINUTE_MS;
