import { DRIVERS } from './drivers';
import { assertBluetoothOn } from './RingError';

/** @import {BluetoothTransport, Peripheral} from './bluetoothTransport' */

export const SCAN_DURATION_MS = 15 * 1000;

/**
 * Scans for 15 seconds. Rings keep their discovery order, so that rows do not move under a finger.
 *
 * @param {BluetoothTransport} bluetooth The transport.
 * @param {object} options Scan options.
 * @param {(rings: Peripheral[]) => void} options.onRings Receives all rings found so far.
 * @param {globalThis.AbortSignal} options.signal Ends the scan early.
 * @returns {Promise<Peripheral[]>} The rings found.
 */
export const scanForRings = async (bluetooth, { onRings, signal }) => {
  assertBluetoothOn(await bluetooth.getState());
  if (signal.aborted) {
    return [];
  }
  const ringsById = new Map();

  const handlePeripheral = peripheral => {
    // The name and the services can arrive in separate advertisements.
    const known = ringsById.get(peripheral.bleId);
    if (known || DRIVERS.some(driver => driver.matchesPeripheral(peripheral))) {
      const name = peripheral.name ?? known?.name ?? null;
      ringsById.set(peripheral.bleId, { ...peripheral, name });
      onRings([...ringsById.values()]);
    }
  };

  let timer;
  let stopScan;
  try {
    await new Promise((resolve, reject) => {
      timer = setTimeout(resolve, SCAN_DURATION_MS);
      signal.addEventListener('abort', resolve);
      stopScan = bluetooth.startScan({
        connectedServiceUuids: DRIVERS.flatMap(driver => driver.serviceUuids),
        onPeripheral: handlePeripheral,
        onError: reject,
      });
    });
  } finally {
    clearTimeout(timer);
    stopScan?.();
  }
  return [...ringsById.values()];
};
