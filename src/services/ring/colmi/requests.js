import { encodeLittleEndian } from '../byteReader';
import { encodePacket } from './framing';
import { COMMAND, REAL_TIME_KIND, SETTINGS_ACTION } from './protocol';

const CLIENT_NAME_PREFIX = [0x02, 0x0a];
const LANGUAGE_ENGLISH = 1;
// The remaining bytes select every 15-minute index of the day, 0 to 95.
const WHOLE_DAY_ACTIVITY_RANGE = [0x0f, 0x00, 0x5f, 0x01];

export const encodeBcd = value => Math.floor(value / 10) * 16 + (value % 10);

export const encodeClientName = name => {
  const characterCodes = [...name].map(character => character.charCodeAt(0));
  return encodePacket(COMMAND.clientName, [
    ...CLIENT_NAME_PREFIX,
    ...characterCodes,
  ]);
};

export const encodeSetTime = wallTime => {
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
};

export const encodeReadBattery = () => encodePacket(COMMAND.battery);

export const encodeReadHeartRateSettings = () =>
  encodePacket(COMMAND.heartRateSettings, [SETTINGS_ACTION.read]);

export const encodeWriteHeartRateSettings = ({ enabled, intervalMinutes }) =>
  encodePacket(COMMAND.heartRateSettings, [
    SETTINGS_ACTION.write,
    enabled ? 1 : 2,
    intervalMinutes,
  ]);

export const encodeReadSpo2Settings = () =>
  encodePacket(COMMAND.spo2Settings, [SETTINGS_ACTION.read]);

export const encodeWriteSpo2Settings = ({ enabled }) =>
  encodePacket(COMMAND.spo2Settings, [SETTINGS_ACTION.write, enabled ? 1 : 0]);

export const encodeReadHeartRateLog = dayStart =>
  encodePacket(COMMAND.heartRateLog, encodeLittleEndian(dayStart / 1000, 4));

export const encodeReadActivityLog = daysAgo =>
  encodePacket(COMMAND.activityLog, [daysAgo, ...WHOLE_DAY_ACTIVITY_RANGE]);

export const encodeStartRealTime = kind =>
  encodePacket(COMMAND.startRealTime, [REAL_TIME_KIND[kind], 1]);

export const encodeStopRealTime = kind =>
  encodePacket(COMMAND.stopRealTime, [REAL_TIME_KIND[kind]]);
