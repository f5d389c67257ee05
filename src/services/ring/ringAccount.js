import { fetchAlertLimits } from '../../api/alerts';
import { fetchPairedDevice, pairDevice, unpairDevice } from '../../api/devices';
import { createReadingUploader } from '../readings/readingUploader';
import { createMutex } from '../taskScheduling';
import { findDriver } from './drivers';
import { createPairing, createPairingStore } from './pairingStore';
import { RingError, assertBluetoothOn } from './RingError';
import { startRingLink } from './ringLink';

/**
 * One signed-in account's pairing, ring link and uploads, from sign-in until `close`.
 *
 * @param {object} options `userId`, `queue`, `adapters`, `http`, `onServerChange()` and
 *   `onState(changes)`, which receives parts of the RingState.
 * @returns {object} The account's operations.
 */
export const openRingAccount = options => {
  const { userId, queue, adapters, http, onServerChange, onState } = options;
  const { bluetooth, permissions, crashReporter } = adapters;
  const pairingStore = createPairingStore(userId);
  const uploader = createReadingUploader({
    queue,
    http,
    crashReporter,
    onUploaded: onServerChange,
  });
  const runExclusive = createMutex();
  let link = null;
  let isClosed = false;

  const publishState = changes => {
    if (!isClosed) {
      onState(changes);
    }
  };

  const publishPairing = () => {
    const pairing = pairingStore.getPairing();
    publishState({
      device: pairing?.device ?? null,
      battery: pairing?.battery ?? null,
      lastSyncAt: pairing?.lastSyncAt ?? null,
      hasRecordedNothing: pairing?.hasRecordedNothing ?? false,
      isSleepUnavailable: pairing?.isSleepUnavailable ?? false,
    });
  };

  const publishQueue = () => {
    const { unsentCount, latestReadings } = queue.getState();
    publishState({ unsentCount, latestReadings });
  };

  const assertOpen = () => {
    if (isClosed) {
      throw new RingError('disconnected', 'The account has signed out');
    }
  };

  const startLink = () => {
    if (pairingStore.getPairing() && !isClosed) {
      publishState({ status: 'connecting', progress: 0 });
      link = startRingLink({
        adapters,
        pairingStore,
        queue,
        uploadReadings: uploader.upload,
        onStatus: publishState,
      });
    }
  };

  const stopLink = async () => {
    const stopped = link;
    link = null;
    await stopped?.stop();
  };

  const removePairing = async () => {
    await stopLink();
    await pairingStore.replace(null);
    publishState({ status: 'unpaired' });
  };

  // Connects, has `getDevice(model)` resolve the server's Device, and stores the pairing.
  // The connection stays open for the link to take over.
  const storePairing = async ({ bleId, name }, getDevice) => {
    assertBluetoothOn(await bluetooth.getState());
    const connection = await bluetooth.connect(bleId);
    try {
      const model = await findDriver(connection).readModel(connection, name);
      assertOpen();
      const device = await getDevice(model);
      assertOpen();
      const previous = pairingStore.getPairing();
      await pairingStore.replace(
        previous?.device.id === device.id
          ? { ...previous, bleId }
          : createPairing(device, bleId),
      );
    } catch (error) {
      await connection.disconnect();
      throw error;
    }
  };

  // After a sign-out or a reinstallation, the server's bleId still works on this phone.
  // On a new iPhone it does not, and the user has to scan for the ring.
  const adoptDevice = async device => {
    try {
      if ((await permissions.checkBluetooth()) === 'granted') {
        await storePairing(device, () => device);
      }
    } catch {
      // The ring stays in the "needsReconnect" status.
    }
    if (pairingStore.getPairing()) {
      startLink();
    } else {
      publishState({
        status: 'needsReconnect',
        device: createPairing(device).device,
        lastSyncAt: device.lastSyncAt,
      });
    }
  };

  // The server decides which ring is paired, since another phone can pair or unpair.
  const reconcileWithServer = async () => {
    let device;
    try {
      assertOpen();
      device = await fetchPairedDevice(http);
    } catch {
      if (link === null) {
        publishState({ status: 'loadFailed' });
      }
      return;
    }
    if (device === null) {
      await removePairing();
    } else if (link === null) {
      await adoptDevice(device);
    } else if (device.id !== pairingStore.getPairing().device.id) {
      await removePairing();
      await adoptDevice(device);
    }
  };

  // Without the server, the stored limit stays in use.
  const refreshSpo2Limit = async () => {
    const limits = link && (await fetchAlertLimits(http).catch(() => null));
    if (limits) {
      await pairingStore.update({ spo2Limit: limits.spo2Low });
    }
  };

  const refreshPairing = () =>
    runExclusive(reconcileWithServer)
      .then(refreshSpo2Limit)
      .catch(crashReporter.notify);

  const loadAccount = async () => {
    await Promise.all([queue.load(), pairingStore.load()]);
    publishQueue();
    startLink();
  };

  // Readings that are already queued do not wait for the ring, nor the ring for the server.
  const syncAccount = async () => {
    await loading;
    const pendingWork = [refreshPairing(), uploader.upload()];
    if (link === null) {
      await pendingWork[0];
    }
    await Promise.all([link?.sync(), ...pendingWork]);
    await uploader.upload();
  };

  // A failure leaves the previous ring paired.
  const pairRing = ({ bleId, name }) =>
    runExclusive(async () => {
      await stopLink();
      try {
        await storePairing({ bleId, name }, model =>
          pairDevice(http, { bleId, model, name: name ?? undefined }),
        );
        onServerChange();
      } finally {
        startLink();
      }
    });

  const unpairRing = deviceId =>
    runExclusive(async () => {
      await unpairDevice(http, deviceId);
      await removePairing();
      onServerChange();
    });

  const closeAccount = () => {
    isClosed = true;
    uploader.stop();
    unsubscribeFromQueue();
    stopLink();
  };

  const clearData = async () => {
    closeAccount();
    await Promise.all([queue.clear(), pairingStore.replace(null)]);
  };

  pairingStore.subscribe(publishPairing);
  const unsubscribeFromQueue = queue.subscribe(publishQueue);
  const loading = runExclusive(loadAccount).catch(crashReporter.notify);

  return {
    sync: syncAccount,
    pair: pairRing,
    unpair: unpairRing,
    close: closeAccount,
    clearData,
    upload: uploader.upload,
  };
};
