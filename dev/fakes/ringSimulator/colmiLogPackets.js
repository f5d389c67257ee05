// Encodes a simulated ring's logs as the packets that a Colmi ring sends.
import { encodeLittleEndian } from '../../../src/services/ring/byteReader';
import {
  encodeFrame,
  encodePacket,
} from '../../../src/services/ring/colmi/framing';
import {
  ACTIVITY_HEADER,
  BIG_DATA_TYPE,
  COMMAND,
  NO_DATA,
  SLEEP_STAGE,
} from '../../../src/services/ring/colmi/protocol';
import { encodeBcd } from '../../../src/services/ring/colmi/requests';
import { getDayStart } from '../../../src/services/ring/wallTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/timeUnits';

/**
 * What a simulated ring has recorded. Times are wall times, and 0 means no value.
 *
 * @typedef {object} RingLogs
 * @property {(wallTime: number, ringNow: number) => number} getHeartRate By slot.
 * @property {(wallTime: number, ringNow: number) => number} getSpo2 By hour.
 * @property {(wallTime: number, ringNow: number) => number} getSteps By hour.
 * @property {(ringNow: number) => {start: number, stages: [string, number][]}[]} listNights Stages with their minutes.
 * @property {() => number} getSlotMinutes The heart-rate slot length.
 * @property {() => number | null} measureHeartRate A real-time value; null when not worn.
 * @property {() => number | null} measureSpo2 A real-time value; null when not worn.
 */

const SLOTS_PER_PACKET = 13;
const FRAGMENT_LENGTH = 20;
const SPO2_DAYS_AGO = [6, 5, 4, 3, 2, 1, 0];

const splitIntoChunks = (items, chunkLength) =>
  Array.from({ length: Math.ceil(items.length / chunkLength) }, (_, index) =>
    items.slice(index * chunkLength, (index + 1) * chunkLength),
  );

const listSlotTimes = (dayStart, slotMs) =>
  Array.from(
    { length: DAY_MS / slotMs },
    (_, index) => dayStart + index * slotMs,
  );

export const encodeHeartRateLog = (logs, dayStart, ringNow) => {
  const slotMinutes = logs.getSlotMinutes();
  const slots = listSlotTimes(dayStart, slotMinutes * MINUTE_MS).map(wallTime =>
    logs.getHeartRate(wallTime, ringNow),
  );
  if (slots.every(bpm => bpm === 0)) {
    return [encodePacket(COMMAND.heartRateLog, [NO_DATA])];
  }
  const chunks = splitIntoChunks(
    [...encodeLittleEndian(dayStart / 1000, 4), ...slots],
    SLOTS_PER_PACKET,
  );
  return [[chunks.length + 1, slotMinutes], ...chunks].map((data, index) =>
    encodePacket(COMMAND.heartRateLog, [index, ...data]),
  );
};

export const encodeActivityLog = (logs, daysAgo, ringNow) => {
  const dayStart = getDayStart(ringNow) - daysAgo * DAY_MS;
  const date = new Date(dayStart);
  const dateBytes = [
    date.getUTCFullYear() % 100,
    date.getUTCMonth() + 1,
    date.getUTCDate(),
  ].map(encodeBcd);
  const rows = listSlotTimes(dayStart, HOUR_MS)
    .map((wallTime, hour) => ({
      hour,
      steps: logs.getSteps(wallTime, ringNow),
    }))
    .filter(row => row.steps > 0);
  if (rows.length === 0) {
    return [encodePacket(COMMAND.activityLog, [NO_DATA])];
  }
  return [
    [ACTIVITY_HEADER, rows.length, 1],
    ...rows.map(({ hour, steps }, index) => [
      ...dateBytes,
      hour * 4,
      index,
      rows.length,
      ...encodeLittleEndian(steps * 4, 2),
      ...encodeLittleEndian(steps, 2),
      ...encodeLittleEndian(Math.round(steps * 0.7), 2),
    ]),
  ].map(data => encodePacket(COMMAND.activityLog, data));
};

export const encodeSpo2Log = (logs, ringNow) => {
  const payload = SPO2_DAYS_AGO.flatMap(daysAgo => [
    daysAgo,
    ...listSlotTimes(getDayStart(ringNow) - daysAgo * DAY_MS, HOUR_MS).flatMap(
      wallTime => Array(2).fill(logs.getSpo2(wallTime, ringNow)),
    ),
  ]);
  return splitIntoChunks(
    encodeFrame(BIG_DATA_TYPE.spo2, payload),
    FRAGMENT_LENGTH,
  );
};

// A night's optional `trailingBytes` imitates firmware that appends invalid pairs.
const encodeNight = ({ start, stages, trailingBytes = [] }, ringNow) => {
  const totalMinutes = stages.reduce((sum, [, minutes]) => sum + minutes, 0);
  const end = start + totalMinutes * MINUTE_MS;
  const body = [
    ...encodeLittleEndian((start % DAY_MS) / MINUTE_MS, 2),
    ...encodeLittleEndian((end % DAY_MS) / MINUTE_MS, 2),
    ...stages.flatMap(([stage, minutes]) => [SLEEP_STAGE[stage] ?? 0, minutes]),
    ...trailingBytes,
  ];
  const daysAgo = (getDayStart(ringNow) - getDayStart(end)) / DAY_MS;
  return [daysAgo, body.length, ...body];
};

export const encodeSleepLog = (logs, ringNow) => {
  const nights = logs.listNights(ringNow);
  const payload = [
    nights.length,
    ...nights.flatMap(night => encodeNight(night, ringNow)),
  ];
  return splitIntoChunks(
    encodeFrame(BIG_DATA_TYPE.sleep, payload),
    FRAGMENT_LENGTH,
  );
};
