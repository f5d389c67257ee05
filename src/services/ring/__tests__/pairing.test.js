import { NETWORK_ERROR } from '../../../../test/ring/createRecordingHttp';
import {
  USER_ID,
  createRingFixture,
  createTestRing,
  runUntilSettled,
} from '../../../../test/ring/createRingFixture';
import { SCAN_DURATION_MS } from '../scanForRings';
import { PULSE_OXIMETER_SERVICE_UUID } from '../standard/profiles';

const createPeripheral = (name, serviceUuids = []) => ({
  advertisement: { bleId: `ble-${name}`, name, rssi: -60, serviceUuids },
  characteristicUuids: [],
});

const runScan = service =>
  runUntilSettled(
    service.scan({ onRings: () => {}, signal: new AbortController().signal }),
  );

describe('scan', () => {
  test('lists rings and standard devices, and nothing else', async () => {
    const { service, bluetooth } = createRingFixture();
    const names = ['R02_341C', 'COLMI R10_F300', 'Sennheiser', null];
    bluetooth.setEnvironment({
      peripherals: [
        ...names.map(name => createPeripheral(name)),
        createPeripheral('Oximeter', [PULSE_OXIMETER_SERVICE_UUID]),
      ],
    });
    const rings = await runScan(service);
    expect(rings.map(ring => ring.name)).toEqual([
      'R02_341C',
      'COLMI R10_F300',
      'Oximeter',
    ]);
  });

  test('ends after 15 seconds', async () => {
    const { service } = createRingFixture();
    const startedAt = Date.now();
    await runScan(service);
    expect(Date.now() - startedAt).toBe(SCAN_DURATION_MS);
  });

  test('fails when Bluetooth is off', async () => {
    const { service, bluetooth } = createRingFixture();
    bluetooth.setEnvironment({ bluetoothState: 'off' });
    await expect(runScan(service)).rejects.toMatchObject({
      code: 'bluetoothOff',
    });
  });
});

describe('pair', () => {
  test('saves the Device', async () => {
    const { pair, http } = createRingFixture();
    await pair();
    expect(http.device).toMatchObject({
      bleId: 'ble-R02_4C1A',
      name: 'R02_4C1A',
      model: 'Colmi R02',
    });
  });

  test('a ring with a matching name and another protocol creates no Device', async () => {
    const { pair, bluetooth, http } = createRingFixture();
    const otherRing = createPeripheral('R11_7B20');
    bluetooth.setEnvironment({ peripherals: [otherRing] });
    await expect(pair(otherRing)).rejects.toMatchObject({
      code: 'unsupportedRing',
    });
    expect(http.device).toBeNull();
  });

  test('a connection timeout keeps the existing pairing', async () => {
    const { pair, sync, service, logs } = createRingFixture();
    await pair();
    await expect(pair(createTestRing(logs, 'R09_9D07'))).rejects.toMatchObject({
      code: 'connectionFailed',
    });
    await sync();
    expect(service.getState()).toMatchObject({
      status: 'synced',
      device: { name: 'R02_4C1A' },
    });
  });

  test('a server failure releases the connection', async () => {
    const { pair, http, bluetooth, ring } = createRingFixture();
    http.error = NETWORK_ERROR;
    await expect(pair()).rejects.toBe(NETWORK_ERROR);
    expect(bluetooth.isConnected(ring.advertisement.bleId)).toBe(false);
  });
});

describe('unpair', () => {
  test('removes the Device and disconnects', async () => {
    const { pair, service, http, bluetooth, ring } = createRingFixture();
    await pair();
    await runUntilSettled(service.unpair());
    expect(http.device).toBeNull();
    expect(service.getState()).toMatchObject({
      status: 'unpaired',
      device: null,
    });
    expect(bluetooth.isConnected(ring.advertisement.bleId)).toBe(false);
  });

  test('keeps the pairing when the server cannot be reached', async () => {
    const { pair, service, http } = createRingFixture();
    await pair();
    http.error = NETWORK_ERROR;
    await expect(runUntilSettled(service.unpair())).rejects.toBe(NETWORK_ERROR);
    expect(service.getState().status).toBe('synced');
  });

  test('on another phone takes effect at the next sync', async () => {
    const { pair, sync, service, http } = createRingFixture();
    await pair();
    http.device = null;
    await sync();
    expect(service.getState().status).toBe('unpaired');
  });
});

describe('a Device on the server without a pairing on this phone', () => {
  const signInWithDevice = async bleId => {
    const fixture = createRingFixture();
    fixture.http.device = {
      id: 'device-R02_4C1A',
      bleId,
      name: 'R02_4C1A',
      model: 'Colmi R02',
      lastSyncAt: null,
    };
    await fixture.sync();
    return fixture;
  };

  test('reconnects by itself when its bleId works here', async () => {
    const { service } = await signInWithDevice('ble-R02_4C1A');
    expect(service.getState().status).toBe('synced');
  });

  test('needs reconnecting when its bleId belongs to another iPhone', async () => {
    const { service } = await signInWithDevice('other-phone');
    expect(service.getState()).toMatchObject({
      status: 'needsReconnect',
      device: { name: 'R02_4C1A' },
    });
  });

  test('is not reported as unpaired while the server is unreachable', async () => {
    const { service, http, sync } = createRingFixture();
    http.error = NETWORK_ERROR;
    await sync();
    expect(service.getState().status).toBe('loadFailed');
  });
});

test('a stored pairing syncs without the server', async () => {
  const { pair, sync, service, http } = createRingFixture();
  await pair();
  service.setAccount(null);
  http.error = NETWORK_ERROR;
  service.setAccount(USER_ID);
  await sync();
  expect(service.getState().status).toBe('synced');
});
