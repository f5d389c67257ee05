// UUIDs assigned by the Bluetooth SIG.

const expandUuid = shortUuid => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;

export const HEART_RATE_SERVICE_UUID = expandUuid('180d');
export const PULSE_OXIMETER_SERVICE_UUID = expandUuid('1822');

export const HEART_RATE_UUID = expandUuid('2a37');
export const SPOT_CHECK_UUID = expandUuid('2a5e');
export const CONTINUOUS_UUID = expandUuid('2a5f');
export const RECORD_ACCESS_UUID = expandUuid('2a52');
export const BATTERY_LEVEL_UUID = expandUuid('2a19');
export const MODEL_NUMBER_UUID = expandUuid('2a24');
