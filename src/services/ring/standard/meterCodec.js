// Decoders of the Blood Pressure and Glucose measurement characteristics.
import { MINUTE_MS } from '../wallTime';
import { openFlaggedValue, readDateTime, readSfloat } from './fields';

// Powers of ten from kg/L to mg/dL and from mol/L to mmol/L.
const GLUCOSE_SCALE_BY_UNIT = { 'mg/dL': 5, 'mmol/L': 3 };

export const decodeBloodPressure = bytes => {
  const { reader, hasFlag, readIf } = openFlaggedValue(bytes);
  return {
    unit: hasFlag(0) ? 'kPa' : 'mmHg',
    systolic: readSfloat(reader),
    diastolic: readSfloat(reader),
    meanArterial: readSfloat(reader),
    wallTime: readIf(1, readDateTime),
    pulse: readIf(2, readSfloat),
    userId: readIf(3, reader.readUint8),
    status: readIf(4, reader.readUint16),
  };
};

export const decodeGlucose = bytes => {
  const { reader, hasFlag, readIf } = openFlaggedValue(bytes);
  const sequenceNumber = reader.readUint16();
  const baseTime = readDateTime(reader);
  const offsetMinutes = readIf(0, reader.readInt16) ?? 0;
  const unit = hasFlag(2) ? 'mmol/L' : 'mg/dL';
  const value = readIf(1, () =>
    readSfloat(reader, GLUCOSE_SCALE_BY_UNIT[unit]),
  );
  const sample = readIf(1, reader.readUint8);
  readIf(3, reader.readUint16); // Sensor status.
  return {
    sequenceNumber,
    wallTime: baseTime === null ? null : baseTime + offsetMinutes * MINUTE_MS,
    value,
    unit,
    sampleType: sample === null ? null : sample % 16,
    sampleLocation: sample === null ? null : Math.floor(sample / 16),
  };
};
