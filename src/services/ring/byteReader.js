import { RingError } from './RingError';

// Reads little-endian fields in order. Reading past the end throws a "length" RingError.
export const createByteReader = bytes => {
  let offset = 0;

  const readBytes = byteCount => {
    if (offset + byteCount > bytes.length) {
      throw new RingError(
        'length',
        `Value has ${bytes.length} bytes, expected at least ${offset + byteCount}`,
      );
    }
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  };

  const readUnsigned = byteCount =>
    readBytes(byteCount).reduceRight((sum, byte) => sum * 256 + byte, 0);

  return {
    readBytes,
    readUint8: () => readUnsigned(1),
    readUint16: () => readUnsigned(2),
    readUint24: () => readUnsigned(3),
    readUint32: () => readUnsigned(4),
    readInt16: () => toSigned(readUnsigned(2), 16),
    getRemainingCount: () => bytes.length - offset,
  };
};

// Interprets `value` as a two's complement integer of `bitCount` bits.
export const toSigned = (value, bitCount) =>
  value >= 2 ** (bitCount - 1) ? value - 2 ** bitCount : value;

export const encodeLittleEndian = (value, byteCount) =>
  Array.from(
    { length: byteCount },
    (_, index) => Math.floor(value / 256 ** index) % 256,
  );

export const isBitSet = (value, bitIndex) =>
  Math.floor(value / 2 ** bitIndex) % 2 === 1;
