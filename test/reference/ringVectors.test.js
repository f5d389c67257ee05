import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { env } from 'node:process';
import { runVector } from './vectorCodecs';

const readVectors = () => {
  if (!env.REFERENCE_DATA_DIR) {
    throw new Error(
      'Set REFERENCE_DATA_DIR to the directory that holds ring-vectors.json',
    );
  }
  const path = join(env.REFERENCE_DATA_DIR, 'ring-vectors.json');
  return JSON.parse(readFileSync(path, 'utf8')).vectors;
};

test.each(readVectors())('$codec: $id', vector => {
  expect(runVector(vector)).toEqual(vector.expected);
});
