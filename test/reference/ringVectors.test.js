import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { env } from 'node:process';
import { DRIVERS } from '../../src/services/ring/drivers';
import { runVector } from './vectorCodecs';

// Blood pressure and glucose are typed in, so the app has no codec for these meters.
const METER_SERVICE_UUIDS_BY_CODEC = {
  sigBloodPressure: '00001810-0000-1000-8000-00805f9b34fb',
  sigGlucose: '00001808-0000-1000-8000-00805f9b34fb',
};

const isMeterVector = vector => vector.codec in METER_SERVICE_UUIDS_BY_CODEC;

const readVectors = () => {
  if (!env.REFERENCE_DATA_DIR) {
    throw new Error(
      'Set REFERENCE_DATA_DIR to the directory that holds ring-vectors.json',
    );
  }
  const path = join(env.REFERENCE_DATA_DIR, 'ring-vectors.json');
  return JSON.parse(readFileSync(path, 'utf8')).vectors;
};

for (const vector of readVectors()) {
  if (isMeterVector(vector)) {
    test(`${vector.codec}: ${vector.id} is not applicable, since no driver uses its service`, () => {
      expect(DRIVERS.flatMap(driver => driver.serviceUuids)).not.toContain(
        METER_SERVICE_UUIDS_BY_CODEC[vector.codec],
      );
    });
  } else {
    test(`${vector.codec}: ${vector.id}`, () => {
      expect(runVector(vector)).toEqual(vector.expected);
    });
  }
}
