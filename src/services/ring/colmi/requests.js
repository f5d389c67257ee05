import { encodeLittleEndian } from '../byteReader';
import { encodePacket } from './framing';
import { COMMAND, REAL_TIME_KIND, SETTINGS_ACTION } from './protocol';

const CLIENT_NAME_PREFIX = [0x02, 0x0a];
const LANGUAGE_ENGLISH = 1;
// The remaining bytes select every 15-minute index of the day, 0 to 95.
const WHOLE_DAY_ACTIVITY_RANGE = [0x0f, 0x00, 0x5f, 0x01];

export function encodeBcd(value) {
  return Math.floor(value / 10) * 16 + (value % 10);
}

export function encodeClientName(name) {
  const characterCodes = [...name].map(character => character.charCodeAt(0));
  return encodePacket(COMMAND.clientName, [
    ...CLIENT_NAME_PREFIX,
    ...characterCodes,
  ]);
}

export function encodeSetTime(wallTime) {
  const time = new Date(wallTime);
  const fields = [
    time.getUTCFullYear() % 100,
    time.getUTCMonth() + 1,
    time.getUTCDate(),
    time.getUTCHours(),
    time.getUTCMinutes(),
    time.getUTCSeconds(),
  ];
  return encodePacket(COMMAND.setTime, [
    ...fields.map(encodeBcd),
    LANGUAGE_ENGLISH,
  ]);
}

export function encodeReadBattery() {
  return encodePacket(COMMAND.battery);
}

export function encodeReadHeartRateSettings() {
  return encodePacket(COMMAND.heartRateSettings, [SETTINGS_ACTION.read]);
}

export function encodeWriteHeartRateSettings({ enabled, intervalMinutes }) {
  return encodePacket(COMMAND.heartRateSettings, [
    SETTINGS_ACTION.write,
    enabled ? 1 : 2,
    intervalMinutes,
  ]);
}

export function encodeReadSpo2Settings() {
  return encodePacket(COMMAND.spo2Settings, [SETTINGS_ACTION.read]);
}

export function encodeWriteSpo2Settings({ enabled }) {
  return encodePacket(COMMAND.spo2Settings, [
    SETTINGS_ACTION.write,
    enabled ? 1 : 0,
  ]);
}

export function encodeReadHeartRateLog(dayStart) {
  return encodePacket(
    COMMAND.heartRateLog,
    encodeLittleEndian(dayStart / 1000, 4),
  );
}

export function encodeReadActivityLog(daysAgo) {
  return encodePacket(COMMAND.activityLog, [
    daysAgo,
    ...WHOLE_DAY_ACTIVITY_RANGE,
  ]);
}

export function encodeStartRealTime(kind) {
  return encodePacket(COMMAND.startRealTime, [REAL_TIME_KIND[kind], 1]);
}

export function encodeStopRealTime(kind) {
  return encodePacket(COMMAND.stopRealTime, [REAL_TIME_KIND[kind]]);
}
