// Runs a vector through a shipped codec, and renames the result's fields to those of the vector file.
import { Buffer } from 'node:buffer';
import { createByteReader } from '../../src/services/ring/byteReader';
import {
  createSleepLogCollector,
  createSpo2LogCollector,
} from '../../src/services/ring/colmi/bigDataLogs';
import {
  createActivityLogCollector,
  createHeartRateLogCollector,
} from '../../src/services/ring/colmi/dayLogs';
import { encodeFrame } from '../../src/services/ring/colmi/framing';
import { decodeReply } from '../../src/services/ring/colmi/replies';
import * as requests from '../../src/services/ring/colmi/requests';
import { RingError } from '../../src/services/ring/RingError';
import * as standard from '../../src/services/ring/standard/codec';
import { readSfloat } from '../../src/services/ring/standard/fields';
import { convertToInstant } from '../../src/services/ring/wallTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/timeUnits';

const parseHex = hex => Uint8Array.from(Buffer.from(hex, 'hex'));
const formatTime = (time, length) =>
  new Date(time).toISOString().slice(0, length);
const formatDate = time => formatTime(time, 10);
const formatMinute = time => formatTime(time, 16);
const getMinuteOfDay = wallTime => (wallTime % DAY_MS) / MINUTE_MS;

const REQUEST_ENCODERS = {
  setTime: input => requests.encodeSetTime(Date.parse(`${input.ringTime}Z`)),
  readBattery: requests.encodeReadBattery,
  readHeartRateLog: input =>
    requests.encodeReadHeartRateLog(Date.parse(input.date)),
  readActivityLog: input => requests.encodeReadActivityLog(input.daysAgo),
  readHeartRateSettings: requests.encodeReadHeartRateSettings,
  writeHeartRateSettings: requests.encodeWriteHeartRateSettings,
  readSpo2Settings: requests.encodeReadSpo2Settings,
  writeSpo2Settings: requests.encodeWriteSpo2Settings,
  startRealTime: input => requests.encodeStartRealTime(input.kind),
  stopRealTime: input => requests.encodeStopRealTime(input.kind),
  bigData: input => encodeFrame(input.type, parseHex(input.payload)),
};

const encodeRequest = ({ input }) => {
  if (!Object.hasOwn(REQUEST_ENCODERS, input.request)) {
    throw new Error(`Unknown request "${input.request}"`);
  }
  const packet = REQUEST_ENCODERS[input.request](input);
  return { packet: Buffer.from(packet).toString('hex') };
};

// A reply that is still open after its last packet times out in the app.
const collectReply = (collector, packets) => {
  for (const packet of packets) {
    const result = collector.addPacket(parseHex(packet));
    if (result !== null) {
      return result;
    }
  }
  throw new RingError('incomplete', 'The packets end before the reply does');
};

const decodeHeartRateLog = ({ packets, context }) => {
  const { dayStart, slotMinutes, samples } = collectReply(
    createHeartRateLogCollector(),
    packets,
  );
  if (dayStart === null) {
    return { noData: true };
  }
  const formatUtc = sample =>
    sample
      ? `${formatMinute(convertToInstant(sample.wallTime, context.ringUtcOffsetMinutes))}Z`
      : null;
  return {
    date: formatDate(dayStart),
    slotMinutes,
    sampleCount: samples.length,
    firstSampleUtc: formatUtc(samples[0]),
    lastSampleUtc: formatUtc(samples.at(-1)),
    samples: samples.map(({ wallTime, bpm }) => [
      getMinuteOfDay(wallTime),
      bpm,
    ]),
  };
};

const decodeActivityLog = ({ packets }) => {
  const rows = collectReply(createActivityLogCollector(), packets).map(
    ({ wallTime, ...counts }) => ({
      date: formatDate(wallTime),
      minuteOfDay: getMinuteOfDay(wallTime),
      ...counts,
    }),
  );
  return rows.length === 0 ? { noData: true } : { rows };
};

const decodeSpo2Log = ({ packets, context }) => {
  const collector = createSpo2LogCollector(Date.parse(context.ringDate));
  const days = collectReply(collector, packets).map(({ dayStart, hours }) => ({
    date: formatDate(dayStart),
    hours: hours.map(({ wallTime, minimum, maximum }) => [
      (wallTime - dayStart) / HOUR_MS,
      minimum,
      maximum,
    ]),
  }));
  return { days };
};

const decodeSleepLog = ({ packets, context }) => {
  const collector = createSleepLogCollector(Date.parse(context.ringDate));
  const nights = collectReply(collector, packets).map(record => ({
    start: formatMinute(record.start),
    end: formatMinute(record.end),
    asleepMinutes: record.segments
      .filter(segment => segment.stage !== 'awake')
      .reduce((sum, segment) => sum + segment.durationMinutes, 0),
    stages: record.segments.map(segment => [
      segment.offsetMinutes,
      segment.stage,
      segment.durationMinutes,
    ]),
  }));
  return { nights };
};

const renameWallTime = ({ wallTime, ...fields }) => {
  if (wallTime === undefined) {
    return fields;
  }
  const timestamp = wallTime === null ? null : formatTime(wallTime, 19);
  return { ...fields, timestamp };
};

const adaptValueDecoder =
  decodeValue =>
  ({ packets }) => {
    if (packets.length !== 1) {
      throw new Error(`Vector has ${packets.length} packets, expected 1`);
    }
    return renameWallTime(decodeValue(parseHex(packets[0])));
  };

const CODECS = {
  colmiRequest: encodeRequest,
  colmiCommand: adaptValueDecoder(decodeReply),
  colmiHeartRateLog: decodeHeartRateLog,
  colmiActivityLog: decodeActivityLog,
  colmiSpo2Log: decodeSpo2Log,
  colmiSleepLog: decodeSleepLog,
  sfloat: adaptValueDecoder(bytes => ({
    value: readSfloat(createByteReader(bytes)),
  })),
  sigHeartRate: adaptValueDecoder(standard.decodeHeartRate),
  sigPlxContinuous: adaptValueDecoder(standard.decodeContinuousOximetry),
  sigPlxSpotCheck: adaptValueDecoder(standard.decodeSpotCheck),
  sigRacp: adaptValueDecoder(standard.decodeRecordAccessResponse),
  sigBatteryLevel: adaptValueDecoder(standard.decodeBatteryLevel),
  sigDeviceString: adaptValueDecoder(bytes => ({
    text: standard.decodeDeviceString(bytes),
  })),
};

export const runVector = vector => {
  if (!Object.hasOwn(CODECS, vector.codec)) {
    throw new Error(`Unknown codec "${vector.codec}"`);
  }
  try {
    return CODECS[vector.codec](vector);
  } catch (error) {
    if (error instanceof RingError) {
      return { error: error.code };
    }
    throw error;
  }
};
