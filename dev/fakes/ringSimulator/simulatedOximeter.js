import {
  BATTERY_LEVEL_UUID,
  CONTINUOUS_UUID,
  PULSE_OXIMETER_SERVICE_UUID,
} from '../../../src/services/ring/standard/profiles';

const STREAM_INTERVAL_MS = 1000;
// No flags, SpO2 97, pulse 72.
const MEASUREMENT = Uint8Array.from([0, 97, 0, 72, 0]);

// A device with the standard Pulse Oximeter profile, which streams one value a second.
export const createSimulatedOximeter = () => {
  let interval;
  return {
    advertisement: {
      bleId: 'sim-oximeter',
      name: 'OxyBand 20',
      rssi: -68,
      serviceUuids: [PULSE_OXIMETER_SERVICE_UUID],
    },
    characteristicUuids: [CONTINUOUS_UUID, BATTERY_LEVEL_UUID],
    read: () => Uint8Array.from([64]),
    attach({ notify }) {
      interval = setInterval(
        () => notify(CONTINUOUS_UUID, MEASUREMENT),
        STREAM_INTERVAL_MS,
      );
    },
    detach: () => clearInterval(interval),
  };
};
