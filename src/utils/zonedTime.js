import { toWallClock } from './dates';
import { DAY_MS } from './timeUnits';

/**
 * Returns the Date at which clocks in `timeZone` show `time` ('HH:mm') on `localDate`. A repeated
 * time gives its first occurrence, and a skipped time moves forward by the length of the transition.
 */
export const toZonedInstant = (localDate, time, timeZone) => {
  const wallClockMs = Date.parse(`${localDate}T${time}:00Z`);
  const getOffsetMs = instantMs =>
    toWallClock(instantMs, timeZone).valueOf() - instantMs;
  const candidates = [-DAY_MS, DAY_MS].map(
    shiftMs => wallClockMs - getOffsetMs(wallClockMs + shiftMs),
  );
  return new Date(
    candidates.find(
      instantMs => instantMs + getOffsetMs(instantMs) === wallClockMs,
    ) ?? candidates[0],
  );
};
