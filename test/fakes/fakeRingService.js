import { createObservable } from '../../src/services/createObservable';
import { createSpotReading } from '../../src/services/readings/createReading';
import { mergeLatestReadings } from '../../src/services/readings/latestReadings';
import { INITIAL_RING_STATE } from '../../src/services/ring/RingService';

const FAKE_RING = {
  bleId: 'fake-ring',
  name: 'R02_4C1A',
  rssi: -50,
  serviceUuids: [],
};

export const FAKE_RING_DEVICE = {
  id: '5b0c1c3e-6f0a-4c57-9a53-0d7c6f1f4c1a',
  name: FAKE_RING.name,
  model: 'Colmi R02',
};

const UNPAIRED_STATE = { ...INITIAL_RING_STATE, status: 'unpaired' };

/**
 * A RingService without Bluetooth, timers or a server. A scan finds one ring, and a sync emits
 * a heart rate of 72. `emitLowSpo2` emits an SpO2 of 88, and `setState` shows any other state.
 * @returns {import('../../src/services/ring/RingService').RingService}
 */
export const createFakeRingService = () => {
  const { getState, setState, subscribe } = createObservable(UNPAIRED_STATE);

  const emitReading = (kind, value) => {
    const now = Date.now();
    setState({
      latestReadings: mergeLatestReadings(
        getState().latestReadings,
        [createSpotReading(kind, value, now)],
        now,
      ),
    });
  };

  return {
    getState,
    setState,
    subscribe,
    setAccount: () => {},
    scan: async () => [FAKE_RING],
    pair: async () => setState({ status: 'syncing', device: FAKE_RING_DEVICE }),
    unpair: async () => setState(UNPAIRED_STATE),
    sync: async () => {
      if (getState().device) {
        emitReading('hr', 72);
        setState({
          status: 'synced',
          battery: { percent: 82, isCharging: false },
          lastSyncAt: new Date().toISOString(),
        });
      }
    },
    uploadReadings: async () => {},
    clearAccountData: async () => setState(UNPAIRED_STATE),
    emitLowSpo2: () => emitReading('spo2', 88),
  };
};
