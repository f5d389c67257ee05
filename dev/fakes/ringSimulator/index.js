import { createObservable } from '../../../src/services/createObservable';
import { LIFELIKE_LOGS } from './lifelikeLogs';
import { DEFAULT_SCENARIO, SCENARIOS } from './scenarios';
import { createSimulatedColmiRing } from './simulatedColmiRing';
import { createSimulatedOximeter } from './simulatedOximeter';
import { createSimulatedTransport } from './simulatedTransport';

// The first ring is the one paired with the seeded demo patient.
const RINGS = [
  { bleId: 'sim-r02-4c1a', name: 'R02_4C1A', rssi: -52 },
  { bleId: 'sim-r06-91f0', name: 'R06_91F0', rssi: -86 },
];

const createForeignDevice = (bleId, name) => ({
  advertisement: { bleId, name, rssi: -60, serviceUuids: [] },
  characteristicUuids: [],
});

/**
 * A Bluetooth transport with simulated devices, whose packets the real drivers decode.
 *
 * @returns {object} The transport, with `setScenario(name)` and the observable `scenario`.
 */
export const createRingSimulator = () => {
  const logs = { ...LIFELIKE_LOGS };
  const rings = RINGS.map(ring => createSimulatedColmiRing({ ...ring, logs }));
  const deviceSets = {
    rings,
    none: [],
    headphones: [createForeignDevice('sim-headphones', 'Headphones')],
    unsupportedRing: [createForeignDevice('sim-r11-7b20', 'R11_7B20')],
    oximeter: [...rings, createSimulatedOximeter()],
  };
  const transport = createSimulatedTransport(rings);
  const scenario = createObservable({ name: 'normal' });

  const setScenario = name => {
    const { bluetoothState, devices, batteryPercent, createLogs } = {
      ...DEFAULT_SCENARIO,
      ...SCENARIOS[name],
    };
    scenario.setState({ name });
    Object.assign(logs, createLogs(rings[0].getWallTime()));
    transport.setEnvironment({
      bluetoothState,
      peripherals: deviceSets[devices],
    });
    for (const ring of rings) {
      ring.setBattery({ percent: batteryPercent, isCharging: false });
      ring.announceData('hr');
    }
  };

  return { ...transport, scenario, setScenario };
};
