/* eslint-disable no-bitwise -- CRC-16 is defined on bits. */
import { createByteReader, encodeLittleEndian } from '../byteReader';
import { RingError } from '../RingError';

const PACKET_LENGTH = 16;
const CHECKSUM_INDEX = 15;
const FRAME_MARKER = 0xbc;
const FRAME_HEADER_LENGTH = 6;

const computeChecksum = packet => {
  const body = packet.subarray(0, CHECKSUM_INDEX);
  return body.reduce((sum, byte) => sum + byte, 0) % 256;
};

// CRC-16/MODBUS.
const computeCrc = payload => {
  let crc = 0xffff;
  for (const byte of payload) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
    }
  }
  return crc;
};

// Builds a 16-byte command packet: command, zero-padded data, checksum.
export const encodePacket = (command, data = []) => {
  const packet = new Uint8Array(PACKET_LENGTH);
  packet.set([command, ...data]);
  packet[CHECKSUM_INDEX] = computeChecksum(packet);
  return packet;
};

export const validatePacket = packet => {
  if (packet.length !== PACKET_LENGTH) {
    throw new RingError(
      'length',
      `Packet has ${packet.length} bytes, expected ${PACKET_LENGTH}`,
    );
  }
  if (packet[CHECKSUM_INDEX] !== computeChecksum(packet)) {
    throw new RingError(
      'checksum',
      `Checksum mismatch in a packet of command ${packet[0]}`,
    );
  }
};

// Builds a big-data frame: marker, type, payload length, CRC, payload.
export const encodeFrame = (type, payload) =>
  Uint8Array.from([
    FRAME_MARKER,
    type,
    ...encodeLittleEndian(payload.length, 2),
    ...encodeLittleEndian(computeCrc(payload), 2),
    ...payload,
  ]);

/**
 * Collects the fragments of one reply. `addPacket` returns the result when the reply is
 * complete, returns null before that, and throws a RingError when the reply is corrupt.
 *
 * @template Result
 * @typedef {{addPacket: (bytes: Uint8Array) => Result | null}} ReplyCollector
 */

/**
 * Reassembles one big-data frame. Fragments have no continuation header, so only
 * the first is identified; fragments before it belong to an earlier reply.
 *
 * @template Result
 * @param {number} type Big-data type of the expected frame.
 * @param {(payload: Uint8Array) => Result} decodePayload Called once the CRC matches.
 * @returns {ReplyCollector<Result>} The collector.
 */
export const createFrameCollector = (type, decodePayload) => {
  const received = [];

  const addPacket = fragment => {
    const isFirstFragment =
      fragment[0] === FRAME_MARKER && fragment[1] === type;
    if (received.length === 0 && !isFirstFragment) {
      return null;
    }
    received.push(...fragment);
    if (received.length < FRAME_HEADER_LENGTH) {
      return null;
    }
    const reader = createByteReader(Uint8Array.from(received.slice(2)));
    const payloadLength = reader.readUint16();
    const expectedCrc = reader.readUint16();
    if (reader.getRemainingCount() < payloadLength) {
      return null;
    }
    const payload = reader.readBytes(payloadLength);
    if (computeCrc(payload) !== expectedCrc) {
      throw new RingError('crc', `CRC mismatch in a frame of type ${type}`);
    }
    return decodePayload(payload);
  };

  return { addPacket };
};
