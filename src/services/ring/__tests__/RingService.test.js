import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { NETWORK_ERROR } from '../../../../test/ring/createRecordingHttp';
import {
  USER_ID,
  createLog,
  createRingFixture,
} from '../../../../test/ring/createRingFixture';
import { SYNC_INTERVAL_MS } from '../ringLink';

const SYNC_DURATION_MS = 10_000;
const NEW_READING = ['2027-01-10T12:00Z', 72];

// The ring is paired, and then logs one slot that has not been read.
const createPairedFixture = async () => {
  const slots = {};
  const fixture = createRingFixture({
    logs: { getHeartRate: createLog(slots) },
  });
  await fixture.pair();
  slots['2027-01-10T12:00'] = 72;
  return fixture;
};

describe('a sync starts by itself', () => {
  test('when the ring announces new data', async () => {
    const { ring, listUploaded } = await createPairedFixture();
    ring.announceData('hr');
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    expect(listUploaded()).toEqual([NEW_READING]);
  });

  test('when the app enters the foreground', async () => {
    const subscribe = jest
      .spyOn(AppState, 'addEventListener')
      .mockReturnValue({ remove: () => {} });
    const { listUploaded } = await createPairedFixture();
    const [, handleChange] = subscribe.mock.lastCall;
    handleChange('active');
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    expect(listUploaded()).toEqual([NEW_READING]);
  });

  test('every five minutes', async () => {
    const { listUploaded } = await createPairedFixture();
    await jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS + SYNC_DURATION_MS);
    expect(listUploaded()).toEqual([NEW_READING]);
  });

  test('when the ring comes back in range', async () => {
    const { bluetooth, ring, service, listUploaded } =
      await createPairedFixture();
    bluetooth.setEnvironment({ peripherals: [] });
    expect(service.getState().status).toBe('outOfRange');
    bluetooth.setEnvironment({ peripherals: [ring] });
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    expect(listUploaded()).toEqual([NEW_READING]);
  });

  test('when Bluetooth is turned back on', async () => {
    const { bluetooth, service, listUploaded } = await createPairedFixture();
    bluetooth.setEnvironment({ bluetoothState: 'off' });
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    expect(service.getState().status).toBe('bluetoothOff');
    bluetooth.setEnvironment({ bluetoothState: 'on' });
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    expect(listUploaded()).toEqual([NEW_READING]);
  });
});

test('a revoked permission is reported', async () => {
  const { adapters, service, sync } = await createPairedFixture();
  adapters.permissions.setState({ bluetooth: 'blocked' });
  await sync();
  expect(service.getState().status).toBe('permissionDenied');
});

test('a battery level above 100 is not uploaded', async () => {
  const { ring, sync, http } = await createPairedFixture();
  ring.setBattery({ percent: 255, isCharging: false });
  await sync();
  expect(http.batches.at(-1).battery).toBe(82);
});

describe('a low battery', () => {
  const countNotifications = async levels => {
    const { ring, adapters } = await createPairedFixture();
    for (const [percent, isCharging = false] of levels) {
      ring.setBattery({ percent, isCharging });
      await jest.advanceTimersByTimeAsync(1000);
    }
    return adapters.notifications.getState().displayCount;
  };

  test('notifies once while it falls or fluctuates', async () => {
    expect(await countNotifications([[20], [22], [19], [12]])).toBe(1);
  });

  test('notifies again after a charge', async () => {
    expect(await countNotifications([[15], [15, true], [90], [20]])).toBe(2);
  });

  test('does not notify on the charger', async () => {
    expect(await countNotifications([[5, true]])).toBe(0);
  });
});

describe('unsent readings', () => {
  const createOfflineFixture = async () => {
    const fixture = await createPairedFixture();
    fixture.http.error = NETWORK_ERROR;
    await fixture.sync();
    fixture.http.error = null;
    return fixture;
  };

  test('are counted and available to show', async () => {
    const { service } = await createOfflineFixture();
    expect(service.getState()).toMatchObject({
      unsentCount: 1,
      latestReadings: { hr: { value: 72 } },
    });
  });

  test('are neither sent nor shown under another account', async () => {
    const { service, http, listUploaded } = await createOfflineFixture();
    http.device = null;
    service.setAccount('patient-2');
    await jest.advanceTimersByTimeAsync(2 * SYNC_INTERVAL_MS);
    expect(listUploaded()).toEqual([]);
    expect(service.getState()).toMatchObject({
      unsentCount: 0,
      latestReadings: { hr: null },
    });
  });

  test('are sent when the same account signs in again', async () => {
    const { service, sync, listUploaded } = await createOfflineFixture();
    service.setAccount(null);
    service.setAccount(USER_ID);
    await sync();
    expect(listUploaded()).toEqual([NEW_READING]);
  });

  test('are erased with the pairing on sign-out, also during a sync', async () => {
    const { service, ring } = await createOfflineFixture();
    ring.announceData('hr');
    await jest.advanceTimersByTimeAsync(200);
    await service.clearAccountData();
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
