import { isBitSet } from '../byteReader';
import { validatePacket } from './framing';
import {
  COMMAND,
  ERROR_FLAG,
  NOTIFICATION,
  REAL_TIME_KIND,
  SETTINGS_ACTION,
  findCodeName,
} from './protocol';

const IGNORED = { type: 'ignored' };

const decodeBattery = (packet, offset) => ({
  type: 'battery',
  percent: packet[offset],
  charging: packet[offset + 1] === 1,
});

// Step totals are the protocol's only big-endian fields.
const decodeStepTotal = (packet, offset) => {
  const steps = packet
    .subarray(offset, offset + 3)
    .reduce((sum, byte) => sum * 256 + byte, 0);
  return { type: 'stepTotal', steps };
};

// The acknowledgement of a write carries no settings.
const decodeSettings = (packet, settings) =>
  packet[1] === SETTINGS_ACTION.write
    ? { type: 'writeAck', command: packet[0] }
    : { ...settings, enabled: packet[2] === 1 };

const decodeRealTime = packet => {
  const [, kindCode, errorCode, value] = packet;
  const kind = findCodeName(REAL_TIME_KIND, kindCode);
  if (!kind) {
    return IGNORED;
  }
  // A value of 0 means that the measurement is still running.
  const hasValue = errorCode === 0 && value > 0;
  return { type: 'realTime', kind, errorCode, value: hasValue ? value : null };
};

const decodeNotification = packet => {
  const kind = findCodeName(NOTIFICATION, packet[1]);
  if (kind === 'battery') {
    return decodeBattery(packet, 2);
  }
  if (kind === 'stepTotal') {
    return decodeStepTotal(packet, 2);
  }
  return kind ? { type: 'newData', kind } : IGNORED;
};

const DECODER_BY_COMMAND = {
  [COMMAND.setTime]: packet => ({
    type: 'capabilities',
    spo2: isBitSet(packet[4], 1),
    bigDataSleep: packet[9] === 1,
  }),
  [COMMAND.battery]: packet => decodeBattery(packet, 1),
  [COMMAND.heartRateSettings]: packet =>
    decodeSettings(packet, {
      type: 'heartRateSettings',
      intervalMinutes: packet[3],
    }),
  [COMMAND.spo2Settings]: packet =>
    decodeSettings(packet, { type: 'spo2Settings' }),
  [COMMAND.packetSize]: packet => ({
    type: 'packetSize',
    byteCount: packet[1],
  }),
  [COMMAND.stepTotal]: packet => decodeStepTotal(packet, 1),
  [COMMAND.startRealTime]: decodeRealTime,
  [COMMAND.notification]: decodeNotification,
};

// Decodes a single-packet reply or notification. Throws a RingError when it is corrupt.
export const decodeReply = packet => {
  validatePacket(packet);
  if (packet[0] >= ERROR_FLAG) {
    return { type: 'commandError', command: packet[0] - ERROR_FLAG };
  }
  return DECODER_BY_COMMAND[packet[0]]?.(packet) ?? IGNORED;
};
