import { fromByteArray, toByteArray } from 'base64-js';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { RingError } from '../ring/RingError';

/** @import {BluetoothTransport} from '../ring/bluetoothTransport' */

const RESTORE_STATE_IDENTIFIER = 'ringwell-ring';
const CONNECT_TIMEOUT_MS = 12 * 1000;
const STATE_TIMEOUT_MS = 5 * 1000;
// The library gives no signal that notifications are enabled, and rings drop earlier requests.
const SUBSCRIBE_DELAY_MS = 2 * 1000;

// Unknown and Resetting are transient, and have no entry.
const BLUETOOTH_STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

const RING_ERROR_CODES = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

// The library's messages can hold device addresses, so only the code is kept.
const toRingError = (error, defaultCode) =>
  new RingError(
    RING_ERROR_CODES[error.errorCode] ?? defaultCode,
    `Bluetooth operation failed with errorCode ${error.errorCode}`,
  );

const toPeripheral = device => ({
  bleId: device.id,
  name: device.localName ?? device.name ?? null,
  rssi: device.rssi ?? null,
  serviceUuids: device.serviceUUIDs ?? [],
});

// Cancelling rejects when the device is already disconnected, which is the intended state.
const cancelConnection = (manager, bleId) =>
  manager.cancelDeviceConnection(bleId).catch(() => {});

const discoverCharacteristics = async (manager, bleId) => {
  await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
  const services = await manager.servicesForDevice(bleId);
  const lists = await Promise.all(
    services.map(service => service.characteristics()),
  );
  return new Map(lists.flat().map(item => [item.uuid, item]));
};

const createConnection = (manager, bleId, characteristics) => {
  const disconnectListeners = [];
  const subscriptions = [];
  let isOpen = true;

  const handleDisconnect = () => {
    isOpen = false;
    subscriptions.splice(0).forEach(subscription => subscription.remove());
    disconnectListeners.splice(0).forEach(listener => listener());
  };

  const closeConnection = async () => {
    if (isOpen) {
      isOpen = false;
      await cancelConnection(manager, bleId);
      handleDisconnect();
    }
  };

  const throwDisconnected = error => {
    throw toRingError(error, 'disconnected');
  };

  const readCharacteristic = async uuid => {
    const { value } = await characteristics
      .get(uuid)
      .read()
      .catch(throwDisconnected);
    return toByteArray(value ?? '');
  };

  const writeCharacteristic = async (uuid, bytes) => {
    const characteristic = characteristics.get(uuid);
    const value = fromByteArray(bytes);
    const request = characteristic.isWritableWithResponse
      ? characteristic.writeWithResponse(value)
      : characteristic.writeWithoutResponse(value);
    await request.catch(throwDisconnected);
  };

  const monitorCharacteristics = async listeners => {
    for (const [uuid, listener] of Object.entries(listeners)) {
      const subscription = characteristics
        .get(uuid)
        .monitor((error, update) => {
          // An error ends the subscription, and only a new connection restores it.
          if (error) {
            closeConnection();
          } else if (update.value) {
            listener(toByteArray(update.value));
          }
        });
      subscriptions.push(subscription);
    }
    await new Promise(resolve => setTimeout(resolve, SUBSCRIBE_DELAY_MS));
  };

  subscriptions.push(manager.onDeviceDisconnected(bleId, handleDisconnect));
  return {
    read: readCharacteristic,
    write: writeCharacteristic,
    subscribe: monitorCharacteristics,
    disconnect: closeConnection,
    hasCharacteristic: uuid => characteristics.has(uuid),
    onDisconnect: listener => disconnectListeners.push(listener),
  };
};

/** @returns {BluetoothTransport} The transport on react-native-ble-plx. */
export const createBluetoothTransport = () => {
  let manager = null;
  let watchCancellation = Promise.resolve();

  // Creating the manager makes iOS ask for permission, so it waits for the first use. With a
  // ring paired, that is at launch, as state restoration requires.
  const getManager = () => {
    manager ??= new BleManager({
      restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
      // The library needs both options. `connect` adopts a restored connection by its id.
      restoreStateFunction: () => {},
    });
    return manager;
  };

  const subscribeToState = (listener, emitCurrentState) => {
    const subscription = getManager().onStateChange(state => {
      if (state in BLUETOOTH_STATES) {
        listener(BLUETOOTH_STATES[state]);
      }
    }, emitCurrentState);
    return () => subscription.remove();
  };

  const getState = async () => {
    let timer;
    let unsubscribe;
    const state = await new Promise(resolve => {
      timer = setTimeout(() => resolve('off'), STATE_TIMEOUT_MS);
      unsubscribe = subscribeToState(resolve, true);
    });
    clearTimeout(timer);
    unsubscribe();
    return state;
  };

  const startScan = ({ connectedServiceUuids, onPeripheral, onError }) => {
    const reportDevice = device => onPeripheral(toPeripheral(device));
    const reportError = error => onError(toRingError(error, 'scanFailed'));
    getManager()
      .connectedDevices(connectedServiceUuids)
      .then(devices => devices.forEach(reportDevice), reportError);
    // Null arguments crash iOS release builds on the New Architecture.
    getManager()
      .startDeviceScan([], {}, (error, device) =>
        error ? reportError(error) : reportDevice(device),
      )
      .catch(reportError);
    return () => {
      getManager()
        .stopDeviceScan()
        .catch(() => {});
    };
  };

  const openConnection = async bleId => {
    await watchCancellation;
    // The check rejects on iOS for a peripheral that the system no longer knows.
    const isConnected = await getManager()
      .isDeviceConnected(bleId)
      .catch(() => false);
    try {
      if (!isConnected) {
        await manager.connectToDevice(bleId, { timeout: CONNECT_TIMEOUT_MS });
      }
      const characteristics = await discoverCharacteristics(manager, bleId);
      return createConnection(manager, bleId, characteristics);
    } catch (error) {
      await cancelConnection(manager, bleId);
      throw toRingError(error, 'connectionFailed');
    }
  };

  // A connection request without a timeout stays pending in the system, and wakes the app on iOS.
  const watchPeripheral = (bleId, onInRange) => {
    let isPending = true;
    getManager()
      .connectToDevice(bleId, { autoConnect: true })
      .then(
        () => {
          if (isPending) {
            isPending = false;
            onInRange();
          }
        },
        () => {
          isPending = false;
        },
      );
    return () => {
      if (isPending) {
        isPending = false;
        watchCancellation = cancelConnection(manager, bleId);
      }
    };
  };

  return {
    getState,
    startScan,
    connect: openConnection,
    watchPeripheral,
    onStateChange: listener => subscribeToState(listener, false),
  };
};
