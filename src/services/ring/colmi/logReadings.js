// Converts decoded logs to the readings that have not been queued yet.
import { HOUR_MS, MINUTE_MS } from '../../../utils/timeUnits';
import {
  createSleepReading,
  createSpotReading,
} from '../../readings/createReading';
import { getRecordInstant, isRepeatedWallTime } from './ringClock';

const ACTIVE_STEPS_PER_HOUR = 600;
// Allows for a ring clock that runs slightly fast.
export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

const isCredibleInstant = (instant, { clock, now }) =>
  instant >= clock.validFrom && instant <= now + CLOCK_TOLERANCE_MS;

const listSleepIntervals = (sleepRecords, clock) =>
  sleepRecords
    .flatMap(record => {
      const recordStart = getRecordInstant(clock, record.start);
      return record.segments.map(segment => {
        const start = recordStart + segment.offsetMinutes * MINUTE_MS;
        const end = start + segment.durationMinutes * MINUTE_MS;
        return { stage: segment.stage, start, end };
      });
    })
    .sort((first, second) => first.start - second.start);

const countStepsInHour = (activityRows, wallTime) => {
  const hourIndex = Math.floor(wallTime / HOUR_MS);
  return activityRows
    .filter(row => Math.floor(row.wallTime / HOUR_MS) === hourIndex)
    .reduce((sum, row) => sum + row.steps, 0);
};

// Without the day's steps (`activityRows` is null), `isActive` is left out as unknown.
export const convertHeartRateSamples = (samples, logs, context) => {
  const { activityRows, sleepRecords } = logs;
  const asleepIntervals = listSleepIntervals(
    sleepRecords,
    context.clock,
  ).filter(interval => interval.stage !== 'awake');

  return samples.flatMap(({ wallTime, bpm }) => {
    const instant = getRecordInstant(context.clock, wallTime);
    if (
      !isCredibleInstant(instant, context) ||
      isRepeatedWallTime(context.clock, wallTime)
    ) {
      return [];
    }
    const reading = createSpotReading('hr', bpm, instant);
    if (activityRows === null) {
      return [reading];
    }
    const isActive =
      countStepsInHour(activityRows, wallTime) >= ACTIVE_STEPS_PER_HOUR &&
      !asleepIntervals.some(
        ({ start, end }) => start <= instant && instant < end,
      );
    return [{ ...reading, isActive }];
  });
};

// A changed value of an hour gets a later time in it, since the server ignores a repeated `startAt`.
export const getSpo2RevisionInstant = (hourStart, now) =>
  Math.min(now, hourStart + HOUR_MS - 1000);

// Uses each hour's minimum. `lastQueued` is the newest hour already queued, whose minimum can still fall.
export const convertSpo2Log = (days, lastQueued, context) => {
  const hours = days
    .flatMap(day => day.hours)
    .filter(
      ({ wallTime }) =>
        !isRepeatedWallTime(context.clock, wallTime, wallTime + HOUR_MS - 1),
    )
    .map(hour => ({
      instant: getRecordInstant(context.clock, hour.wallTime),
      value: hour.minimum,
    }))
    .filter(hour => isCredibleInstant(hour.instant, context))
    .sort((first, second) => first.instant - second.instant);

  const readings = [];
  let cursor = lastQueued;
  for (const hour of hours) {
    if (cursor === null || hour.instant > cursor.instant) {
      readings.push(createSpotReading('spo2', hour.value, hour.instant));
      cursor = hour;
    } else if (hour.instant === cursor.instant && hour.value < cursor.value) {
      const revisedAt = getSpo2RevisionInstant(hour.instant, context.now);
      readings.push(createSpotReading('spo2', hour.value, revisedAt));
      cursor = hour;
    }
  }
  return { readings, cursor };
};

// A night is read again at every sync; only the minutes after `queuedUntil` are new.
export const convertSleepLog = (sleepRecords, queuedUntil, context) => {
  const credibleRecords = sleepRecords.filter(
    ({ start, end }) =>
      isCredibleInstant(getRecordInstant(context.clock, start), context) &&
      isCredibleInstant(getRecordInstant(context.clock, end), context),
  );

  const readings = [];
  let cursor = queuedUntil;
  for (const interval of listSleepIntervals(credibleRecords, context.clock)) {
    if (interval.end > cursor) {
      const start = Math.max(interval.start, cursor);
      readings.push(createSleepReading(interval.stage, start, interval.end));
      cursor = interval.end;
    }
  }
  return { readings, cursor };
};
