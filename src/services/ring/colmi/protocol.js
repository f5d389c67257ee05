// Constants of the Colmi R02 family (the rings of the QRing app).

export const COMMAND_SERVICE_UUID = '6e40fff0-b5a3-f393-e0a9-e50e24dcca9e';
export const COMMAND_WRITE_UUID = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
export const COMMAND_NOTIFY_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';
export const BIG_DATA_WRITE_UUID = 'de5bf72a-d711-4e47-af26-65e3012a5dc7';
export const BIG_DATA_NOTIFY_UUID = 'de5bf729-d711-4e47-af26-65e3012a5dc7';

export const COMMAND = {
  setTime: 0x01,
  battery: 0x03,
  clientName: 0x04,
  heartRateLog: 0x15,
  heartRateSettings: 0x16,
  spo2Settings: 0x2c,
  packetSize: 0x2f,
  activityLog: 0x43,
  stepTotal: 0x48,
  startRealTime: 0x69,
  stopRealTime: 0x6a,
  notification: 0x73,
};

export const ERROR_FLAG = 0x80;
export const NO_DATA = 0xff;
export const ACTIVITY_HEADER = 0xf0;

export const SETTINGS_ACTION = { read: 1, write: 2 };
export const BIG_DATA_TYPE = { sleep: 0x27, spo2: 0x2a };
export const REAL_TIME_KIND = { hr: 1, spo2: 3 };
export const REAL_TIME_NOT_WORN = 1;
export const SLEEP_STAGE = { light: 2, deep: 3, rem: 4, awake: 5 };
export const NOTIFICATION = {
  hr: 0x01,
  spo2: 0x03,
  steps: 0x04,
  battery: 0x0c,
  stepTotal: 0x12,
};

// Returns the key of `codes` whose value is `code`, or undefined.
export const findCodeName = (codes, code) =>
  Object.keys(codes).find(name => codes[name] === code);
