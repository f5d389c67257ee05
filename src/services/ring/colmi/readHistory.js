import { DAY_MS } from '../../../utils/timeUnits';
import { ignoreReplyError } from '../RingError';
import { getDayStart, isNearMidnight } from '../wallTime';
import {
  CLOCK_TOLERANCE_MS,
  convertHeartRateSamples,
  convertSleepLog,
  convertSpo2Log,
} from './logReadings';
import { getRecordInstant, getRingWallTime } from './ringClock';

/**
 * How far each log has been queued.
 *
 * @typedef {object} HistoryCursors
 * @property {Record<number, number>} heartRate By day start: the wall time of the last queued slot.
 * @property {{instant: number, value: number} | null} spo2 The newest queued hour.
 * @property {number} sleep Instant at which the queued sleep ends.
 */

/** @type {HistoryCursors} */
export const INITIAL_CURSORS = { heartRate: {}, spo2: null, sleep: 0 };

const HISTORY_DAY_COUNT = 7;

const hasOtherDate = (records, dayStart) =>
  records.some(record => getDayStart(record.wallTime) !== dayStart);

/**
 * Reads what the ring has logged since `cursors`. A log whose reply is corrupt or missing
 * keeps its cursor and is read again at the next sync.
 *
 * @param {object} client An open Colmi client.
 * @param {object} options `clock`, `cursors`, `now` and `onProgress(fraction)`.
 * @returns {object} `readLogs()`, and `getResult()`, which is valid after a failure too.
 */
export const createHistoryReader = (client, options) => {
  const { clock, now, onProgress } = options;
  const context = { clock, now };
  const ringNow = getRingWallTime(clock, now);
  const today = getDayStart(ringNow);
  const dayStarts = Array.from(
    { length: HISTORY_DAY_COUNT },
    (_, daysAgo) => today - daysAgo * DAY_MS,
  );
  const heartRateCursors = Object.fromEntries(
    dayStarts.map(day => [day, options.cursors.heartRate[day] ?? day - 1]),
  );
  const cursors = { ...options.cursors, heartRate: heartRateCursors };
  const days = [];
  const result = {
    isClockWrong: false,
    futureWallTime: null,
    isSleepUnavailable: false,
  };
  let spo2Days = [];
  let sleepRecords = [];

  const readDay = async dayStart => {
    const activityRows = await ignoreReplyError(
      client.readActivityLog((today - dayStart) / DAY_MS),
    );
    const heartRateRequest = client.readHeartRateLog(dayStart);
    // A sync that cannot read today's heart rate has failed.
    const log = await (dayStart === today
      ? heartRateRequest
      : ignoreReplyError(heartRateRequest));
    return { dayStart, activityRows, samples: log?.samples ?? null };
  };

  const findFutureWallTime = ({ samples }) =>
    samples.findLast(
      ({ wallTime }) =>
        getRecordInstant(clock, wallTime) > now + CLOCK_TOLERANCE_MS,
    )?.wallTime ?? null;

  const hasWrongActivityDate = ({ activityRows }) =>
    !isNearMidnight(ringNow) && hasOtherDate(activityRows ?? [], today);

  const readBigDataLogs = async () => {
    spo2Days = (await ignoreReplyError(client.readSpo2Log(today))) ?? [];
    const records = await ignoreReplyError(client.readSleepLog(today));
    result.isSleepUnavailable = records === null;
    sleepRecords = records ?? [];
  };

  const readLogs = async () => {
    const earlierDays = dayStarts
      .slice(1)
      .filter(day => heartRateCursors[day] < day + DAY_MS);
    const stepCount = earlierDays.length + 2;

    const currentDay = await readDay(today);
    result.futureWallTime = findFutureWallTime(currentDay);
    if (result.futureWallTime !== null || hasWrongActivityDate(currentDay)) {
      result.isClockWrong = true;
      return;
    }
    days.push(currentDay);
    onProgress(1 / stepCount);
    if (!isNearMidnight(ringNow)) {
      await readBigDataLogs();
    }
    for (const [dayIndex, dayStart] of earlierDays.entries()) {
      onProgress((dayIndex + 2) / stepCount);
      days.push(await readDay(dayStart));
    }
    onProgress(1);
  };

  const convertDay = ({ dayStart, activityRows, samples }) => {
    if (samples === null || hasOtherDate(samples, dayStart)) {
      return { readings: [], cursor: heartRateCursors[dayStart] };
    }
    const newSamples = samples.filter(
      sample => sample.wallTime > heartRateCursors[dayStart],
    );
    const dayEnd = dayStart + DAY_MS;
    const isDayComplete = ringNow > dayEnd + CLOCK_TOLERANCE_MS;
    return {
      readings: convertHeartRateSamples(
        newSamples,
        { activityRows, sleepRecords },
        context,
      ),
      cursor: isDayComplete
        ? dayEnd
        : (newSamples.at(-1)?.wallTime ?? heartRateCursors[dayStart]),
    };
  };

  const getResult = () => {
    const spo2 = convertSpo2Log(spo2Days, cursors.spo2, context);
    const sleep = convertSleepLog(sleepRecords, cursors.sleep, context);
    const readings = [...spo2.readings, ...sleep.readings];
    const heartRate = { ...heartRateCursors };
    for (const day of days) {
      const converted = convertDay(day);
      readings.push(...converted.readings);
      heartRate[day.dayStart] = converted.cursor;
    }
    return {
      ...result,
      readings,
      cursors: { heartRate, spo2: spo2.cursor, sleep: sleep.cursor },
    };
  };

  return { readLogs, getResult };
};
