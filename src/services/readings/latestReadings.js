import { HOUR_MS, MINUTE_MS } from '../../utils/timeUnits';
import { isPlausible } from './createReading';

/** @import {Reading} from './createReading' */

/**
 * The newest readings that this phone has taken from a ring.
 *
 * @typedef {{hr: Reading | null, spo2: Reading | null, sleepSegments: Reading[]}} LatestReadings
 */

/** @type {LatestReadings} */
export const NO_LATEST_READINGS = { hr: null, spo2: null, sleepSegments: [] };

const SLEEP_RETENTION_MS = 48 * HOUR_MS;
const SLEEP_PERIOD_GAP_MS = HOUR_MS;
const MAX_FUTURE_MS = 10 * MINUTE_MS;

// `readings` must be sorted oldest first.
export const mergeLatestReadings = (latest, readings, now) => {
  const merged = { ...latest };
  const sleepSegments = [...latest.sleepSegments];
  const validReadings = readings.filter(
    reading =>
      isPlausible(reading) &&
      Date.parse(reading.startAt) <= now + MAX_FUTURE_MS,
  );
  for (const reading of validReadings) {
    if (reading.kind === 'sleep') {
      if (reading.startAt >= (sleepSegments.at(-1)?.endAt ?? '')) {
        sleepSegments.push(reading);
      }
    } else if (reading.startAt > (merged[reading.kind]?.startAt ?? '')) {
      merged[reading.kind] = reading;
    }
  }
  merged.sleepSegments = sleepSegments.filter(
    segment => now - Date.parse(segment.endAt) <= SLEEP_RETENTION_MS,
  );
  return merged;
};

const groupSleepPeriods = sleepSegments => {
  const periods = [];
  for (const segment of sleepSegments) {
    const previous = periods.at(-1)?.at(-1);
    const gapMs = previous
      ? Date.parse(segment.startAt) - Date.parse(previous.endAt)
      : Infinity;
    if (gapMs < SLEEP_PERIOD_GAP_MS) {
      periods.at(-1).push(segment);
    } else {
      periods.push([segment]);
    }
  }
  return periods;
};

const summarizeSleepPeriod = segments => {
  const stageMinutes = { awake: 0, light: 0, deep: 0, rem: 0 };
  for (const { sleepStage, value } of segments) {
    stageMinutes[sleepStage] += value;
  }
  return {
    startAt: segments[0].startAt,
    endAt: segments.at(-1).endAt,
    asleepMinutes: stageMinutes.light + stageMinutes.deep + stageMinutes.rem,
    stageMinutes,
  };
};

// Last night is the longest sleep period that ends today, as on the server. Null without one.
export const findLastNight = (sleepSegments, isToday) => {
  const [longest = null] = groupSleepPeriods(sleepSegments)
    .map(summarizeSleepPeriod)
    .filter(period => isToday(period.endAt))
    .sort((first, second) => second.asleepMinutes - first.asleepMinutes);
  return longest;
};
