import { DAY_MS, MINUTE_MS } from '../../../utils/timeUnits';
import {
  convertToInstant,
  convertToWallTime,
  getPhoneUtcOffsetMinutes,
  getPhoneWallTime,
} from '../wallTime';

/**
 * What the app knows about a ring's clock, which can be written but not read.
 *
 * @typedef {object} RingClock
 * @property {{fromWallTime: number, writtenWallTime: number, utcOffsetMinutes: number}[]} offsets
 *   The UTC offsets written to the ring, oldest first. The clock went from `fromWallTime` to `writtenWallTime`.
 * @property {number} validFrom Instant before which the ring's records have unreliable times.
 * @property {number | null} setAt Instant at which the time was last written.
 */

const OFFSET_HISTORY_LENGTH = 10;

// Until the app has set it, a ring is assumed to keep local time, as the maker's app sets it.
export const createRingClock = now => {
  const utcOffsetMinutes = getPhoneUtcOffsetMinutes(now);
  return {
    offsets: [{ fromWallTime: 0, writtenWallTime: 0, utcOffsetMinutes }],
    validFrom: 0,
    setAt: null,
  };
};

export const getRingWallTime = (clock, now) =>
  convertToWallTime(now, clock.offsets.at(-1).utcOffsetMinutes);

// Converts with the offset under which the ring recorded `wallTime`, not the phone's current one.
export const getRecordInstant = (clock, wallTime) => {
  const applicable = clock.offsets.filter(
    offset => offset.fromWallTime <= wallTime,
  );
  const { utcOffsetMinutes } = applicable.at(-1) ?? clock.offsets[0];
  return convertToInstant(wallTime, utcOffsetMinutes);
};

// Whether the ring passes twice through a wall time from `first` to `last`, because its clock went back.
export const isRepeatedWallTime = (clock, first, last = first) =>
  clock.offsets.some(
    ({ fromWallTime, writtenWallTime }) =>
      writtenWallTime < fromWallTime &&
      writtenWallTime <= last &&
      first < fromWallTime,
  );

const hasOffsetChanged = (clock, now) =>
  clock.offsets.at(-1).utcOffsetMinutes !== getPhoneUtcOffsetMinutes(now);

export const isClockWriteDue = (clock, now) =>
  clock.setAt === null ||
  now - clock.setAt > DAY_MS ||
  hasOffsetChanged(clock, now);

// Returns the clock after the phone's local time was written at `now`. When the clock goes
// back, the repeated slots keep the old offset; repeatedSlots.js reads their new values.
export const recordClockWrite = (clock, now) => {
  if (!hasOffsetChanged(clock, now)) {
    return { ...clock, setAt: now };
  }
  const offset = {
    fromWallTime: getRingWallTime(clock, now),
    writtenWallTime: getPhoneWallTime(now),
    utcOffsetMinutes: getPhoneUtcOffsetMinutes(now),
  };
  const offsets = [...clock.offsets, offset].slice(-OFFSET_HISTORY_LENGTH);
  return { ...clock, offsets, setAt: now };
};

// Returns the clock after the ring reported an impossible time at `now`. A ring that has logged
// `futureWallTime` is taken to be just past it, so that the next write counts as going back.
export const invalidateClock = (now, futureWallTime) => {
  const clock = { ...createRingClock(now), validFrom: now };
  if (futureWallTime === null) {
    return clock;
  }
  const utcOffsetMinutes = Math.floor((futureWallTime - now) / MINUTE_MS) + 1;
  return { ...clock, offsets: [{ ...clock.offsets[0], utcOffsetMinutes }] };
};
