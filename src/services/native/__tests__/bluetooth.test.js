import { DeviceEventEmitter, NativeModules } from 'react-native';

// The library ships no mock, so its real JavaScript runs on a mock of its native module.
const BLE_ID = 'AA:BB:CC:DD:4C:1A';
const UUID = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
const DEVICE = {
  id: BLE_ID,
  name: null,
  localName: 'R02_4C1A',
  rssi: -55,
  serviceUUIDs: null,
};
const EVENT_NAMES = [
  'ScanEvent',
  'ReadEvent',
  'StateChangeEvent',
  'RestoreStateEvent',
  'DisconnectionEvent',
];

const createNativeError = errorCode =>
  JSON.stringify({ errorCode, deviceID: BLE_ID });
const rejectWith = errorCode => async () => {
  throw new Error(createNativeError(errorCode));
};
const remainPending = () => new Promise(() => {});

const createNativeModule = () => ({
  ...Object.fromEntries(EVENT_NAMES.map(name => [name, name])),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  destroyClient: jest.fn(async () => {}),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  connectedDevices: jest.fn(async () => []),
  isDeviceConnected: jest.fn(async () => false),
  connectToDevice: jest.fn(async () => DEVICE),
  cancelDeviceConnection: jest.fn(async () => DEVICE),
  cancelTransaction: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(async () => DEVICE),
  servicesForDevice: jest.fn(async () => [{ id: 1, uuid: 'service' }]),
  characteristicsForService: jest.fn(async () => [
    { id: 2, uuid: UUID, isWritableWithResponse: false },
  ]),
  readCharacteristic: jest.fn(async () => ({ value: 'VQ==' })),
  writeCharacteristic: jest.fn(async () => ({})),
  monitorCharacteristic: jest.fn(remainPending),
});

// The library reads the native module when it is imported.
const nativeModule = createNativeModule();
NativeModules.BlePlx = nativeModule;
const { BleErrorCode, BleManager } = require('react-native-ble-plx');
const { createBluetoothTransport } = require('../bluetooth');

let transport;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(nativeModule, createNativeModule());
  transport = createBluetoothTransport();
});

afterEach(() => new BleManager().destroy());

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const subscribeToRing = async listener => {
  const connection = await transport.connect(BLE_ID);
  await Promise.all([
    connection.subscribe({ [UUID]: listener }),
    jest.runAllTimersAsync(),
  ]);
  const [, transactionId] = nativeModule.monitorCharacteristic.mock.lastCall;
  const emitRead = (error, characteristic) =>
    DeviceEventEmitter.emit('ReadEvent', [
      error,
      characteristic,
      transactionId,
    ]);
  return { connection, emitRead };
};

test('the manager is created on first use, with a restore identifier', async () => {
  expect(nativeModule.createClient).not.toHaveBeenCalled();
  await transport.getState();
  expect(nativeModule.createClient).toHaveBeenCalledWith('ringwell-ring');
});

test('getState waits out the transient Unknown state', async () => {
  nativeModule.state.mockResolvedValue('Unknown');
  const state = transport.getState();
  await flushPromises();
  DeviceEventEmitter.emit('StateChangeEvent', 'Unauthorized');
  expect(await state).toBe('unauthorized');
});

describe('scan', () => {
  const startScan = async () => {
    const options = {
      connectedServiceUuids: ['service'],
      onPeripheral: jest.fn(),
      onError: jest.fn(),
    };
    transport.startScan(options);
    await flushPromises();
    return options;
  };

  test('passes no null argument', async () => {
    await startScan();
    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith([], {});
  });

  test('reports an advertisement by its local name', async () => {
    const { onPeripheral } = await startScan();
    DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);
    expect(onPeripheral).toHaveBeenCalledWith({
      bleId: BLE_ID,
      name: 'R02_4C1A',
      rssi: -55,
      serviceUuids: [],
    });
  });

  test('reports a ring that is already connected', async () => {
    nativeModule.connectedDevices.mockResolvedValue([
      { id: BLE_ID, name: 'R02_4C1A' },
    ]);
    const { onPeripheral } = await startScan();
    expect(onPeripheral).toHaveBeenCalledWith(
      expect.objectContaining({ bleId: BLE_ID, rssi: null }),
    );
  });

  test('reports disabled location services', async () => {
    const { onError } = await startScan();
    DeviceEventEmitter.emit('ScanEvent', [
      createNativeError(BleErrorCode.LocationServicesDisabled),
      null,
    ]);
    expect(onError.mock.lastCall[0].code).toBe('locationOff');
  });
});

describe('connect', () => {
  test('adopts a connection that iOS has restored', async () => {
    nativeModule.isDeviceConnected.mockResolvedValue(true);
    const connection = await transport.connect(BLE_ID);
    expect(nativeModule.connectToDevice).not.toHaveBeenCalled();
    expect(connection.hasCharacteristic(UUID)).toBe(true);
  });

  test('releases the connection after a timeout', async () => {
    nativeModule.connectToDevice.mockImplementation(
      rejectWith(BleErrorCode.OperationTimedOut),
    );
    await expect(transport.connect(BLE_ID)).rejects.toMatchObject({
      code: 'connectionFailed',
    });
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledWith(BLE_ID);
  });
});

describe('a connection', () => {
  test('writes base64 with the write type of the characteristic', async () => {
    const connection = await transport.connect(BLE_ID);
    await connection.write(UUID, Uint8Array.from([3, 255]));
    expect(nativeModule.writeCharacteristic).toHaveBeenCalledWith(
      2,
      'A/8=',
      false,
      expect.any(String),
    );
  });

  test('reads bytes', async () => {
    const connection = await transport.connect(BLE_ID);
    expect(await connection.read(UUID)).toEqual(Uint8Array.from([85]));
  });

  test('delivers notifications as bytes', async () => {
    const listener = jest.fn();
    const { emitRead } = await subscribeToRing(listener);
    emitRead(null, { value: 'cwE=' });
    expect(listener).toHaveBeenCalledWith(Uint8Array.from([0x73, 1]));
  });

  test('that leaves range while monitoring reports one disconnection', async () => {
    const { connection, emitRead } = await subscribeToRing(jest.fn());
    const onDisconnect = jest.fn();
    connection.onDisconnect(onDisconnect);
    emitRead(createNativeError(BleErrorCode.DeviceDisconnected), null);
    DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
    await flushPromises();
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });
});

describe('watchPeripheral', () => {
  test('leaves a connection pending without a timeout', async () => {
    const onInRange = jest.fn();
    transport.watchPeripheral(BLE_ID, onInRange);
    await flushPromises();
    expect(nativeModule.connectToDevice).toHaveBeenCalledWith(BLE_ID, {
      autoConnect: true,
    });
    expect(onInRange).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['cancels a pending connection', remainPending, 1],
    ['keeps an established connection', async () => DEVICE, 0],
  ])('cancelling %s', async (name, connectToDevice, expectedCount) => {
    nativeModule.connectToDevice.mockImplementation(connectToDevice);
    const cancelWatch = transport.watchPeripheral(BLE_ID, () => {});
    await flushPromises();
    cancelWatch();
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(
      expectedCount,
    );
  });
});
