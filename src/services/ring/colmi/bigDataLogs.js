// Decoders of the logs that arrive as one big-data frame. Both date their records
// in days before `today`, the wall time of the ring's last midnight.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../utils/timeUnits';
import { createByteReader } from '../byteReader';
import { createFrameCollector } from './framing';
import { BIG_DATA_TYPE, SLEEP_STAGE, findCodeName } from './protocol';

/** @import {ReplyCollector} from './framing' */

/**
 * @typedef {{wallTime: number, minimum: number, maximum: number}} Spo2Hour
 * @typedef {{dayStart: number, hours: Spo2Hour[]}} Spo2Day
 * @typedef {{offsetMinutes: number, stage: string, durationMinutes: number}} SleepSegment
 * @typedef {{start: number, end: number, segments: SleepSegment[]}} SleepRecord Wall times.
 */

const SPO2_BLOCK_LENGTH = 49;

const decodeSpo2Day = (reader, today) => {
  const dayStart = today - reader.readUint8() * DAY_MS;
  const hours = [];
  for (let hour = 0; hour < 24; hour += 1) {
    // Firmware differs in the order of the pair, and 0 means no data.
    const values = reader.readBytes(2).filter(value => value > 0);
    if (values.length > 0) {
      hours.push({
        wallTime: dayStart + hour * HOUR_MS,
        minimum: Math.min(...values),
        maximum: Math.max(...values),
      });
    }
  }
  return { dayStart, hours };
};

const decodeSpo2Log = (payload, today) => {
  const reader = createByteReader(payload);
  const days = [];
  while (reader.getRemainingCount() >= SPO2_BLOCK_LENGTH) {
    days.push(decodeSpo2Day(reader, today));
  }
  return days;
};

// A frame with a valid CRC can end in invalid pairs, so segments are clipped at the
// record's end. An unknown stage advances the time and yields no segment.
const decodeSleepSegments = (reader, totalMinutes) => {
  const segments = [];
  let offsetMinutes = 0;
  while (reader.getRemainingCount() >= 2 && offsetMinutes < totalMinutes) {
    const stage = findCodeName(SLEEP_STAGE, reader.readUint8());
    const durationMinutes = Math.min(
      reader.readUint8(),
      totalMinutes - offsetMinutes,
    );
    if (stage && durationMinutes > 0) {
      segments.push({ offsetMinutes, stage, durationMinutes });
    }
    offsetMinutes += durationMinutes;
  }
  return segments;
};

const decodeSleepRecord = (logReader, today) => {
  const wakingDay = today - logReader.readUint8() * DAY_MS;
  const reader = createByteReader(logReader.readBytes(logReader.readUint8()));
  const startMinute = reader.readInt16();
  const endMinute = reader.readInt16();
  const startDay = startMinute > endMinute ? wakingDay - DAY_MS : wakingDay;
  const start = startDay + startMinute * MINUTE_MS;
  const end = wakingDay + endMinute * MINUTE_MS;
  const segments = decodeSleepSegments(reader, (end - start) / MINUTE_MS);
  return { start, end, segments };
};

const decodeSleepLog = (payload, today) => {
  const reader = createByteReader(payload);
  const recordCount = payload.length > 0 ? reader.readUint8() : 0;
  return Array.from({ length: recordCount }, () =>
    decodeSleepRecord(reader, today),
  );
};

/**
 * @param {number} today Wall time of the ring's last midnight.
 * @returns {ReplyCollector<Spo2Day[]>} A collector for the hourly SpO2 log.
 */
export const createSpo2LogCollector = today =>
  createFrameCollector(BIG_DATA_TYPE.spo2, payload =>
    decodeSpo2Log(payload, today),
  );

/**
 * @param {number} today Wall time of the ring's last midnight.
 * @returns {ReplyCollector<SleepRecord[]>} A collector for the sleep log.
 */
export const createSleepLogCollector = today =>
  createFrameCollector(BIG_DATA_TYPE.sleep, payload =>
    decodeSleepLog(payload, today),
  );
