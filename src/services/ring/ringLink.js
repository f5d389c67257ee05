import { MINUTE_MS } from '../../utils/timeUnits';
import { createSingleFlight } from '../taskScheduling';
import { findDriver } from './drivers';
import { recordBattery } from './lowBattery';
import { RingError, assertBluetoothOn } from './RingError';

export const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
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
export const startRingLink = options => {
  const { adapters, pairingStore, queue, uploadReadings, onStatus } = options;
  const { bluetooth, permissions, notifications, crashReporter } = adapters;
  const { bleId, device } = pairingStore.getPairing();
  let connection = null;
  let session = null;
  let cancelWatch = null;
  let unsubscribeFromState = null;
  let reconnectCount = 0;
  let isStopped = false;

  const reportStatus = (status, progress = 0) => {
    if (!isStopped) {
      onStatus({ status, progress });
    }
  };

  const assertRunning = () => {
    if (isStopped) {
      throw new RingError('disconnected', 'The ring link has been stopped');
    }
  };

  const reportUnexpectedError = error => {
    if (!(error instanceof RingError)) {
      crashReporter.notify(error);
    }
  };

  const enqueueReadings = async (readings, battery) => {
    assertRunning();
    await queue.enqueue({ deviceId: device.id, readings, battery });
    uploadReadings();
  };

  // The cursors are stored after their readings: a kill in between repeats readings, which
  // the server ignores, and loses none.
  const saveReadings = async (readings, driverState) => {
    if (readings.length > 0) {
      await enqueueReadings(readings);
    }
    assertRunning();
    await pairingStore.update({ driverState });
  };

  const stopWatching = () => {
    cancelWatch?.();
    cancelWatch = null;
  };

  const watchForRing = () => {
    if (isStopped || reconnectCount >= MAX_RECONNECTS_PER_INTERVAL) {
      return;
    }
    cancelWatch ??= bluetooth.watchPeripheral(bleId, () => {
      reconnectCount += 1;
      syncTask.runAgain();
    });
  };

  const releaseConnection = async () => {
    const released = connection;
    connection = null;
    session = null;
    await released?.disconnect();
  };

  const openSession = async () => {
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
      getSpo2Limit: () => pairingStore.getPairing()?.spo2Limit,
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
  };

  // The permission is checked first, because any use of the transport can prompt on iOS.
  const assertBluetoothUsable = async () => {
    if ((await permissions.checkBluetooth()) !== 'granted') {
      throw new RingError('permissionDenied', 'Bluetooth is not permitted');
    }
    assertRunning();
    unsubscribeFromState ??= bluetooth.onStateChange(syncTask.runAgain);
    assertBluetoothOn(await bluetooth.getState());
  };

  const syncRing = async () => {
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
  };

  const runSync = async () => {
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
  };

  const syncTask = createSingleFlight(runSync);
  const interval = setInterval(() => {
    reconnectCount = 0;
    syncTask.run();
  }, SYNC_INTERVAL_MS);

  const stopLink = async () => {
    isStopped = true;
    clearInterval(interval);
    unsubscribeFromState?.();
    stopWatching();
    await releaseConnection();
    await syncTask.waitUntilIdle();
  };

  syncTask.run();
  return { sync: syncTask.run, stop: stopLink };
};
