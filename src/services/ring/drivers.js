import { colmiDriver } from './colmi/colmiDriver';
import { RingError } from './RingError';
import { standardDriver } from './standard/standardDriver';

/** @import {BluetoothConnection, Peripheral} from './bluetoothTransport' */
/** @import {Reading} from '../readings/createReading' */

/**
 * Support for one family of devices.
 *
 * @typedef {object} RingDriver
 * @property {string[]} serviceUuids The family's GATT services.
 * @property {(peripheral: Peripheral) => boolean} matchesPeripheral Whether a scan lists it.
 * @property {(connection: BluetoothConnection) => boolean} supportsConnection
 *   Whether the connected device has the family's characteristics.
 * @property {(connection: BluetoothConnection, name: string | null) => Promise<string>} readModel
 *   The model name shown to the user.
 * @property {(connection: BluetoothConnection, host: DriverHost) => Promise<RingSession>} openSession
 *   Subscribes to the device. The session ends with the connection.
 *
 * @typedef {object} DriverHost
 * @property {object | null} driverState The state last passed to `saveReadings`.
 * @property {(readings: Reading[], driverState: object) => Promise<void>} saveReadings
 *   Queues the readings, then stores the state.
 * @property {(readings: Reading[]) => void} saveStreamedReadings Queues readings outside a sync.
 * @property {(battery: {percent: number, isCharging: boolean}) => void} reportBattery A new level.
 * @property {() => number} getSpo2Limit SpO2 below this percentage is low for the patient.
 * @property {() => void} requestSync The device has announced new data.
 *
 * @typedef {object} RingSession
 * @property {(onProgress: (fraction: number) => void) => Promise<SyncResult>} sync One at a time.
 *
 * @typedef {{hasRecordedNothing: boolean, isSleepUnavailable: boolean}} SyncResult
 */

/** @type {RingDriver[]} */
export const DRIVERS = [colmiDriver, standardDriver];

export const findDriver = connection => {
  const driver = DRIVERS.find(item => item.supportsConnection(connection));
  if (!driver) {
    throw new RingError(
      'unsupportedRing',
      'No driver supports the characteristics of the connected device',
    );
  }
  return driver;
};
