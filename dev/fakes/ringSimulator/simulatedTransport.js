import { createObservable } from '../../../src/services/createObservable';
import {
  RingError,
  assertBluetoothOn,
} from '../../../src/services/ring/RingError';

/** @import {BluetoothTransport} from '../../../src/services/ring/bluetoothTransport' */

/**
 * @typedef {object} SimulatedPeripheral
 * @property {{bleId: string, name: string, rssi: number, serviceUuids: string[]}} advertisement What a scan reports.
 * @property {string[]} characteristicUuids What discovery finds.
 * @property {(central: {notify: (uuid: string, bytes: Uint8Array) => void, disconnect: () => void}) => void} [attach] A central has subscribed.
 * @property {() => void} [detach] The central has disconnected.
 * @property {(uuid: string, bytes: Uint8Array) => void} [write] Handles a write.
 * @property {(uuid: string) => Uint8Array} [read] Handles a read.
 */

const DISCOVERY_INTERVAL_MS = 700;
const CONNECT_DURATION_MS = 600;

const waitForDuration = durationMs =>
  new Promise(resolve => setTimeout(resolve, durationMs));

const createConnection = (peripheral, onClose) => {
  const disconnectListeners = [onClose];
  let isOpen = true;

  const assertOpen = () => {
    if (!isOpen) {
      throw new RingError('disconnected', 'The simulated connection is closed');
    }
  };

  const closeConnection = async () => {
    if (isOpen) {
      isOpen = false;
      peripheral.detach?.();
      disconnectListeners.forEach(listener => listener());
    }
  };

  return {
    disconnect: closeConnection,
    hasCharacteristic: uuid => peripheral.characteristicUuids.includes(uuid),
    onDisconnect: listener => disconnectListeners.push(listener),
    async read(uuid) {
      assertOpen();
      return peripheral.read(uuid);
    },
    async write(uuid, bytes) {
      assertOpen();
      peripheral.write(uuid, bytes);
    },
    async subscribe(listeners) {
      assertOpen();
      peripheral.attach({
        disconnect: closeConnection,
        notify: (uuid, bytes) => isOpen && listeners[uuid]?.(bytes),
      });
    },
  };
};

/**
 * A Bluetooth adapter whose environment is set with `setEnvironment`, which takes
 * `bluetoothState` and the `peripherals` that are in range.
 *
 * @param {SimulatedPeripheral[]} peripherals Those in range at first.
 * @returns {BluetoothTransport} The transport, with `setEnvironment` and `isConnected`.
 */
export const createSimulatedTransport = peripherals => {
  const environment = createObservable({ bluetoothState: 'on', peripherals });
  const connections = new Map();
  const getBluetoothState = () => environment.getState().bluetoothState;

  const listReachable = () =>
    getBluetoothState() === 'on' ? environment.getState().peripherals : [];

  const findReachable = bleId =>
    listReachable().find(item => item.advertisement.bleId === bleId);

  const startScan = ({ onPeripheral }) => {
    let advertisementCount = 0;
    const interval = setInterval(() => {
      const reachable = listReachable();
      if (reachable.length > 0) {
        const peripheral = reachable[advertisementCount % reachable.length];
        advertisementCount += 1;
        onPeripheral(peripheral.advertisement);
      }
    }, DISCOVERY_INTERVAL_MS);
    return () => clearInterval(interval);
  };

  const openConnection = async bleId => {
    if (!connections.has(bleId)) {
      await waitForDuration(CONNECT_DURATION_MS);
      assertBluetoothOn(getBluetoothState());
      const peripheral = findReachable(bleId);
      if (!peripheral) {
        throw new RingError('connectionFailed', `${bleId} is not in range`);
      }
      connections.set(
        bleId,
        createConnection(peripheral, () => connections.delete(bleId)),
      );
    }
    return connections.get(bleId);
  };

  const watchPeripheral = (bleId, onInRange) => {
    const interval = setInterval(() => {
      if (findReachable(bleId)) {
        clearInterval(interval);
        onInRange();
      }
    }, DISCOVERY_INTERVAL_MS);
    return () => clearInterval(interval);
  };

  const onStateChange = listener => {
    let lastState = getBluetoothState();
    return environment.subscribe(() => {
      if (getBluetoothState() !== lastState) {
        lastState = getBluetoothState();
        listener(lastState);
      }
    });
  };

  const setEnvironment = changes => {
    environment.setState(changes);
    for (const [bleId, connection] of connections) {
      if (!findReachable(bleId)) {
        connection.disconnect();
      }
    }
  };

  return {
    startScan,
    connect: openConnection,
    watchPeripheral,
    onStateChange,
    setEnvironment,
    getState: async () => getBluetoothState(),
    isConnected: bleId => connections.has(bleId),
  };
};
