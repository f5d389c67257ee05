import AsyncStorage from '@react-native-async-storage/async-storage';
import { createObservable } from '../createObservable';
import { readJson, writeJson } from '../jsonStorage';
import { createMutex } from '../taskScheduling';

/**
 * An account's ring on this phone.
 *
 * @typedef {object} Pairing
 * @property {{id: string, name: string | null, model: string}} device The server's Device.
 * @property {string} bleId The ring's id on this phone, which on iOS differs between phones.
 * @property {object | null} driverState The driver's clock and cursors.
 * @property {{percent: number, isCharging: boolean} | null} battery The last level read.
 * @property {number} spo2Limit The patient's alert limit, kept for use offline.
 * @property {string | null} lastSyncAt When a sync last completed.
 * @property {boolean} hasRecordedNothing The last sync found no recent heart rate.
 * @property {boolean} isSleepUnavailable The ring did not answer the last sleep request.
 * @property {boolean} isLowBatteryNotified The current discharge has been announced.
 */

const DEFAULT_SPO2_LIMIT = 90;

export const createPairing = ({ id, name, model }, bleId) => ({
  device: { id, name, model },
  bleId,
  driverState: null,
  spo2Limit: DEFAULT_SPO2_LIMIT,
  battery: null,
  lastSyncAt: null,
  hasRecordedNothing: false,
  isSleepUnavailable: false,
  isLowBatteryNotified: false,
});

// Persists one account's Pairing. The observable state is `{pairing}`.
export const createPairingStore = userId => {
  const key = `ring/${userId}/pairing`;
  const { getState, setState, subscribe } = createObservable({ pairing: null });
  const runExclusive = createMutex();

  const writePairing = async pairing => {
    await (pairing ? writeJson(key, pairing) : AsyncStorage.removeItem(key));
    setState({ pairing });
  };

  return {
    subscribe,
    getPairing: () => getState().pairing,
    load: () =>
      runExclusive(async () => setState({ pairing: await readJson(key) })),
    replace: pairing => runExclusive(() => writePairing(pairing)),
    update: changes =>
      runExclusive(() => {
        const { pairing } = getState();
        return writePairing(pairing && { ...pairing, ...changes });
      }),
  };
};
