/**
 * @typedef {'bluetoothOff' | 'permissionDenied' | 'bluetoothUnsupported' | 'locationOff'
 *   | 'scanFailed' | 'connectionFailed' | 'disconnected' | 'unsupportedRing'
 *   | 'timeout' | 'commandRefused' | 'length' | 'checksum' | 'crc' | 'incomplete'} RingErrorCode
 */

const REPLY_ERROR_CODES = [
  'timeout',
  'commandRefused',
  'length',
  'checksum',
  'crc',
  'incomplete',
];

const ERROR_CODE_BY_BLUETOOTH_STATE = {
  off: 'bluetoothOff',
  unauthorized: 'permissionDenied',
  unsupported: 'bluetoothUnsupported',
};

/** An expected failure of Bluetooth or a ring. Its message never holds health data. */
export class RingError extends Error {
  /**
   * @param {RingErrorCode} code Identifies the cause.
   * @param {string} message Technical description.
   */
  constructor(code, message) {
    super(message);
    this.name = 'RingError';
    this.code = code;
  }
}

// A reply error fails one request and leaves the connection usable.
const isReplyError = error =>
  error instanceof RingError && REPLY_ERROR_CODES.includes(error.code);

// Resolves to null when `request` rejects with a reply error.
export const ignoreReplyError = async request => {
  try {
    return await request;
  } catch (error) {
    if (isReplyError(error)) {
      return null;
    }
    throw error;
  }
};

export const assertBluetoothOn = state => {
  if (state !== 'on') {
    throw new RingError(
      ERROR_CODE_BY_BLUETOOTH_STATE[state],
      `Bluetooth state is "${state}", expected "on"`,
    );
  }
};
