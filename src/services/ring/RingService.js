import { AppState } from 'react-native';
import { createObservable } from '../createObservable';
import { NO_LATEST_READINGS } from '../readings/latestReadings';
import { createReadingQueue } from '../readings/readingQueue';
import { openRingAccount } from './ringAccount';
import { scanForRings } from './scanForRings';

/** @import {LatestReadings} from '../readings/latestReadings' */
/** @import {Peripheral} from './bluetoothTransport' */

/**
 * `loadFailed`: this phone has no pairing and the server cannot be asked for one.
 * `needsReconnect`: the server has a paired ring that this phone has not connected to.
 *
 * @typedef {'loading' | 'loadFailed' | 'unpaired' | 'needsReconnect' | 'connecting' | 'syncing'
 *   | 'synced' | 'outOfRange' | 'bluetoothOff' | 'permissionDenied' | 'syncFailed'} RingStatus
 */

/**
 * @typedef {object} RingState
 * @property {RingStatus} status What the service is doing, or why it cannot sync.
 * @property {{id: string, name: string | null, model: string} | null} device The paired ring.
 * @property {{percent: number, isCharging: boolean} | null} battery The last level read.
 * @property {string | null} lastSyncAt When a sync last completed.
 * @property {number} progress Fraction of the running sync that is done.
 * @property {boolean} hasRecordedNothing The last sync found no recent heart rate.
 * @property {boolean} isSleepUnavailable The ring did not answer the last sleep request.
 * @property {number} unsentCount Queued readings that the server has not confirmed.
 * @property {LatestReadings} latestReadings The newest readings taken on this phone.
 */

/**
 * @typedef {object} RingService
 * @property {() => RingState} getState The current snapshot.
 * @property {(listener: () => void) => () => void} subscribe Returns the unsubscribe function.
 * @property {(userId: string | null) => void} setAccount Starts syncing for an account. Null
 *   stops, and keeps the account's pairing and unsent readings for its next sign-in.
 * @property {(options: object) => Promise<Peripheral[]>} scan See `scanForRings`.
 * @property {(ring: Peripheral) => Promise<void>} pair Saves the Device and starts the first sync.
 * @property {() => Promise<void>} unpair Needs the server. Unsent readings stay queued.
 * @property {() => Promise<void>} sync Connects, reads the ring and uploads. Never rejects.
 * @property {() => Promise<void>} uploadReadings Uploads what is queued. Never rejects.
 * @property {() => Promise<void>} clearAccountData Stops, and deletes the pairing and the queue.
 */

/** @type {RingState} */
export const INITIAL_RING_STATE = {
  status: 'loading',
  device: null,
  battery: null,
  lastSyncAt: null,
  progress: 0,
  hasRecordedNothing: false,
  isSleepUnavailable: false,
  unsentCount: 0,
  latestReadings: NO_LATEST_READINGS,
};

const PAIRED_STATUSES = [
  'connecting',
  'syncing',
  'synced',
  'outOfRange',
  'bluetoothOff',
  'permissionDenied',
  'syncFailed',
];

export const isPairedOnThisPhone = ({ status }) =>
  PAIRED_STATUSES.includes(status);

/**
 * @param {object} options `adapters`, the `http` client, and `onServerChange()`, which is called
 *   after an upload, a pairing or an unpairing.
 * @returns {RingService} The service.
 */
export const createRingService = ({ adapters, http, onServerChange }) => {
  const { getState, setState, subscribe } =
    createObservable(INITIAL_RING_STATE);
  // One queue per account for the life of the process, so that its writes never interleave.
  const queuesByUserId = {};
  let currentUserId = null;
  let account = null;
  let appStateSubscription = null;

  const syncAccount = async () => {
    await account?.sync();
  };

  const setAccount = userId => {
    if (userId === currentUserId) {
      return;
    }
    account?.close();
    appStateSubscription?.remove();
    account = null;
    currentUserId = userId;
    setState(INITIAL_RING_STATE);
    if (userId === null) {
      return;
    }
    queuesByUserId[userId] ??= createReadingQueue(userId);
    account = openRingAccount({
      userId,
      queue: queuesByUserId[userId],
      adapters,
      http,
      onServerChange,
      onState: setState,
    });
    appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        syncAccount();
      }
    });
    syncAccount();
  };

  return {
    getState,
    subscribe,
    setAccount,
    sync: syncAccount,
    scan: options => scanForRings(adapters.bluetooth, options),
    pair: ring => account.pair(ring),
    unpair: () => account.unpair(getState().device.id),
    uploadReadings: async () => account?.upload(),
    clearAccountData: async () => account?.clearData(),
  };
};
