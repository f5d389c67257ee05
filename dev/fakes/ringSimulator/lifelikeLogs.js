import { getDayStart } from '../../../src/services/ring/wallTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/timeUnits';
import simulatedNight from '../../simulatedNight.json';

/** @import {RingLogs} from './colmiLogPackets' */

const HISTORY_MS = 3 * DAY_MS;
const SLOT_MINUTES = 5;
const STEADY_BPM = 72;
const STEADY_DURATION_MS = 30 * MINUTE_MS;
const WALK_HOUR = 10;
// The server's seed stores the same nights, so a sync adds no overlapping sleep to a demo account.
const { bedtimeMinute, nightCount, stages: NIGHT_STAGES } = simulatedNight;
const BEDTIME_MS = bedtimeMinute * MINUTE_MS;
const NIGHT_MS =
  NIGHT_STAGES.reduce((sum, [, minutes]) => sum + minutes, 0) * MINUTE_MS;

// A value from 0 to 1 that depends only on the time, so that every read of a log agrees.
const getNoise = wallTime =>
  Math.abs(Math.sin((wallTime / MINUTE_MS) * 12.9898) * 43758.5453) % 1;

const isAsleep = wallTime => (wallTime - BEDTIME_MS) % DAY_MS < NIGHT_MS;

const isWalking = wallTime => new Date(wallTime).getUTCHours() === WALK_HOUR;

const isLogged = (wallTime, ringNow) =>
  wallTime <= ringNow && wallTime > ringNow - HISTORY_MS;

const getHeartRate = (wallTime, ringNow) => {
  if (!isLogged(wallTime, ringNow) || wallTime % (SLOT_MINUTES * MINUTE_MS)) {
    return 0;
  }
  if (ringNow - wallTime < STEADY_DURATION_MS) {
    return STEADY_BPM;
  }
  const baseBpm = isAsleep(wallTime) ? 56 : 69;
  const walkingBpm = isWalking(wallTime) ? 24 : 0;
  const drift = 3 * Math.sin(wallTime / HOUR_MS);
  return Math.round(baseBpm + walkingBpm + drift + 8 * getNoise(wallTime));
};

const getSteps = (wallTime, ringNow) => {
  if (!isLogged(wallTime, ringNow) || isAsleep(wallTime)) {
    return 0;
  }
  return Math.round(
    (isWalking(wallTime) ? 2200 : 60) + 300 * getNoise(wallTime),
  );
};

const listNights = ringNow =>
  Array.from({ length: nightCount }, (_, index) => nightCount - index)
    .map(daysAgo => getDayStart(ringNow) - daysAgo * DAY_MS + BEDTIME_MS)
    .filter(start => start + NIGHT_MS <= ringNow)
    .map(start => ({ start, stages: NIGHT_STAGES }));

/**
 * Three days of a healthy wearer, whose heart rate has been 72 for the last half hour.
 *
 * @type {RingLogs}
 */
export const LIFELIKE_LOGS = {
  getHeartRate,
  getSteps,
  listNights,
  getSpo2: (wallTime, ringNow) =>
    isLogged(wallTime, ringNow) ? 96 + Math.floor(3 * getNoise(wallTime)) : 0,
  getSlotMinutes: () => SLOT_MINUTES,
  measureHeartRate: () => STEADY_BPM,
  measureSpo2: () => 97,
};

/** @type {RingLogs} */
export const EMPTY_LOGS = {
  getHeartRate: () => 0,
  getSpo2: () => 0,
  getSteps: () => 0,
  listNights: () => [],
  getSlotMinutes: () => SLOT_MINUTES,
  measureHeartRate: () => null,
  measureSpo2: () => null,
};
