// Field types that the Bluetooth SIG health profiles share.
import { createByteReader, isBitSet, toSigned } from '../byteReader';

// NaN, not at this resolution, positive infinity, negative infinity, reserved.
const SPECIAL_SFLOATS = [0x07ff, 0x0800, 0x07fe, 0x0802, 0x0801];
const MANTISSA_RANGE = 0x1000;

// Reads an IEEE 11073 16-bit float. A special value gives null.
export const readSfloat = reader => {
  const word = reader.readUint16();
  if (SPECIAL_SFLOATS.includes(word)) {
    return null;
  }
  const exponent = toSigned(Math.floor(word / MANTISSA_RANGE), 4);
  const mantissa = toSigned(word % MANTISSA_RANGE, 12);
  // Dividing by an exact power of ten avoids the rounding error of 10 ** -n.
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
};

// Returns a wall time, or null when the date is unknown.
export const readDateTime = reader => {
  const year = reader.readUint16();
  const [month, day, hour, minute, second] = reader.readBytes(5);
  if (year === 0 || month === 0 || day === 0) {
    return null;
  }
  return Date.UTC(year, month - 1, day, hour, minute, second);
};

// Reads the leading flags byte. `readIf` reads an optional field, or gives null without its flag.
export const openFlaggedValue = bytes => {
  const reader = createByteReader(bytes);
  const flags = reader.readUint8();
  const hasFlag = bitIndex => isBitSet(flags, bitIndex);
  const readIf = (bitIndex, readField) =>
    hasFlag(bitIndex) ? readField(reader) : null;
  return { reader, hasFlag, readIf };
};
