import { createSingleFlight } from '../taskScheduling';
import { findDriver } from './drivers';
import { recordBattery } from './lowBattery';
import { RingError, assertBluetoothOn } from './RingError';

export const SYNC_INTERVAL_MS = 5 * 60 * 1000;
// A ring that connects and then fails would otherwise be retried in a tight loop.
const MAX_RECONNECTS_PER_INTERVAL = 3;

const STATUS_BY_ERROR_CODE = {
  bluetoothOff: 'bluetoothOff',
  bluetoothUnsupported: 'bluetoothOff',
  permissionDenied: 'permissionDenied',
  connectionFailed: 'outOfRange',
  disconnected: 'outOfRange',
};

/**
 * Keeps the paired ring connected and synced until `stop` is called.
 *
 * @param {object} options `adapters`, `pairingStore`, `queue`, `uploadReadings()` and
 *   `onStatus({status, progress})`.
 * @returns {{sync: () => Promise<void>, stop: () => Promise<void>}} Neither rejects.
 */
export function startRingLink(options) {
  const { adapters, pairingStore, queue, uploadReadings, onStatus } = options;
  const { bluetooth, permissions, notifications, crashReporter } = adapters;
  const { bleId, device } = pairingStore.getPairing();
  const syncTask = createSingleFlight(runSync);
  let connection = null;
  let session = null;
  let cancelWatch = null;
  let unsubscribeFromState = null;
  let reconnectCount = 0;
  let isStopped = false;

  function reportStatus(status, progress = 0) {
    if (!isStopped) {
      onStatus({ status, progress });
    }
  }

  function assertRunning() {
    if (isStopped) {
      throw new RingError('disconnected', 'The ring link has been stopped');
    }
  }

  function reportUnexpectedError(error) {
    if (!(error instanceof RingError)) {
      crashReporter.notify(error);
    }
  }

  async function enqueueReadings(readings, battery) {
    assertRunning();
    await queue.enqueue({ deviceId: device.id, readings, battery });
    uploadReadings();
  }

  // The cursors are stored after their readings: a kill in between repeats readings, which
  // the server ignores, and loses none.
  async function saveReadings(readings, driverState) {
    if (readings.length > 0) {
      await enqueueReadings(readings);
    }
    assertRunning();
    await pairingStore.update({ driverState });
  }

  function stopWatching() {
    cancelWatch?.();
    cancelWatch = null;
  }

  function watchForRing() {
    if (isStopped || reconnectCount >= MAX_RECONNECTS_PER_INTERVAL) {
      return;
    }
    cancelWatch ??= bluetooth.watchPeripheral(bleId, () => {
      reconnectCount += 1;
      syncTask.runAgain();
    });
  }

  async function releaseConnection() {
    const released = connection;
    connection = null;
    session = null;
    await released?.disconnect();
  }

  async function openSession() {
    reportStatus('connecting');
    stopWatching();
    const opened = await bluetooth.connect(bleId);
    connection = opened;
    assertRunning();
    opened.onDisconnect(() => {
      if (connection === opened) {
        connection = null;
        session = null;
        reportStatus('outOfRange');
        watchForRing();
      }
    });
    session = await findDriver(opened).openSession(opened, {
      driverState: pairingStore.getPairing().driverState,
      saveReadings,
      requestSync: syncTask.runAgain,
      saveStreamedReadings: readings =>
        enqueueReadings(readings).catch(reportUnexpectedError),
      reportBattery: battery =>
        recordBattery(battery, pairingStore, notifications).catch(
          reportUnexpectedError,
        ),
    });
    if (connection !== opened) {
      throw new RingError(
        'disconnected',
        'Ring disconnected while subscribing',
      );
    }
  }

  // The permission is checked first, because any use of the transport can prompt on iOS.
  async function assertBluetoothUsable() {
    if ((await permissions.checkBluetooth()) !== 'granted') {
      throw new RingError('permissionDenied', 'Bluetooth is not permitted');
    }
    assertRunning();
    unsubscribeFromState ??= bluetooth.onStateChange(syncTask.runAgain);
    assertBluetoothOn(await bluetooth.getState());
  }

  async function syncRing() {
    await assertBluetoothUsable();
    if (session === null) {
      await openSession();
    }
    reportStatus('syncing');
    const result = await session.sync(progress =>
      reportStatus('syncing', progress),
    );
    await enqueueReadings([], pairingStore.getPairing()?.battery?.percent);
    await pairingStore.update({
      ...result,
      lastSyncAt: new Date().toISOString(),
    });
    reconnectCount = 0;
    reportStatus(session ? 'synced' : 'outOfRange', 1);
  }

  async function runSync() {
    try {
      await syncRing();
    } catch (error) {
      reportUnexpectedError(error);
      stopWatching();
      await releaseConnection();
      const status = STATUS_BY_ERROR_CODE[error.code] ?? 'syncFailed';
      reportStatus(status);
      if (status === 'outOfRange') {
        watchForRing();
      }
    }
  }

  const interval = setInterval(() => {
    reconnectCount = 0;
    syncTask.run();
  }, SYNC_INTERVAL_MS);

  async function stop() {
    isStopped = true;
    clearInterval(interval);
    unsubscribeFromState?.();
    stopWatching();
    await releaseConnection();
    await syncTask.waitUntilIdle();
  }

  syncTask.run();
  return { sync: syncTask.run, stop };
}
