// Decoders of the standard characteristics. A truncated value throws a "length" RingError.
import { createByteReader } from '../byteReader';
import { openFlaggedValue, readDateTime, readSfloat } from './fields';

// Early estimate, demonstration, test, calibrating, unavailable, questionable, invalid.
const UNUSABLE_MEASUREMENT_BITS = 0xfc40;
// Every fault and signal problem; only "display update" and "analysing" are harmless.
const UNUSABLE_SENSOR_BITS = 0xfdfe;
const RECORD_COUNT_RESPONSE = 0x05;

export const REPORT_ALL_RECORDS = Uint8Array.from([0x01, 0x01]);

export const decodeHeartRate = bytes => {
  const { reader, hasFlag, readIf } = openFlaggedValue(bytes);
  const bpm = hasFlag(0) ? reader.readUint16() : reader.readUint8();
  const energyKilojoules = readIf(3, reader.readUint16);
  const rrIntervals = [];
  while (hasFlag(4) && reader.getRemainingCount() > 0) {
    rrIntervals.push(reader.readUint16());
  }
  const contact = hasFlag(2) ? hasFlag(1) : null;
  return { bpm, contact, energyKilojoules, rrIntervals };
};

const readOximeterPair = reader => ({
  spo2: readSfloat(reader),
  pulse: readSfloat(reader),
});

// Both oximeter characteristics end with the same three optional fields.
const readOximeterStatus = ({ reader, readIf }, firstFlagIndex, spo2) => {
  const measurementStatus = readIf(firstFlagIndex, reader.readUint16);
  const sensorStatus = readIf(firstFlagIndex + 1, reader.readUint24);
  readIf(firstFlagIndex + 2, readSfloat); // Pulse amplitude index.
  /* eslint-disable no-bitwise -- The statuses are bit masks. */
  const usable =
    spo2 !== null &&
    (measurementStatus & UNUSABLE_MEASUREMENT_BITS) === 0 &&
    (sensorStatus & UNUSABLE_SENSOR_BITS) === 0;
  /* eslint-enable no-bitwise */
  return { measurementStatus, sensorStatus, usable };
};

export const decodeContinuousOximetry = bytes => {
  const value = openFlaggedValue(bytes);
  const pair = readOximeterPair(value.reader);
  value.readIf(0, readOximeterPair); // Fast response.
  value.readIf(1, readOximeterPair); // Slow response.
  return { ...pair, ...readOximeterStatus(value, 2, pair.spo2) };
};

export const decodeSpotCheck = bytes => {
  const value = openFlaggedValue(bytes);
  const pair = readOximeterPair(value.reader);
  const wallTime = value.readIf(0, readDateTime);
  const isClockSet = !value.hasFlag(4);
  return {
    ...pair,
    wallTime: isClockSet ? wallTime : null,
    ...readOximeterStatus(value, 1, pair.spo2),
  };
};

export const decodeRecordAccessResponse = bytes => {
  const reader = createByteReader(bytes);
  const [opCode] = reader.readBytes(2);
  return opCode === RECORD_COUNT_RESPONSE
    ? { recordCount: reader.readUint16() }
    : { requestOpCode: reader.readUint8(), responseCode: reader.readUint8() };
};

export const decodeBatteryLevel = bytes => ({
  percent: createByteReader(bytes).readUint8(),
});

// Hermes has no TextDecoder; decodeURIComponent is its UTF-8 decoder. Devices pad with NUL.
export const decodeDeviceString = bytes => {
  const escaped = [...bytes]
    .filter(byte => byte !== 0)
    .map(byte => `%${byte.toString(16).padStart(2, '0')}`);
  return decodeURIComponent(escaped.join('')).trim();
};
