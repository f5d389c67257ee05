// Runs the real services and ring driver with no UI and no socket connection.
import { v4 as createUuid } from 'uuid';
import { createFakeAdapters } from '../../../../dev/fakes/createFakeAdapters';
import { createRingSimulator } from '../../../../dev/fakes/ringSimulator';
import { abort, createFakeApi } from '../../../../test/fakes/createFakeApi';
import { createFakeSocket } from '../../../../test/fakes/createFakeSocket';
import { createServices } from '../../createServices';
import { startBackgroundSync } from '../backgroundSync';

const SYNC_DURATION_MS = 25_000;
const LOW_SPO2_PERCENT = 88;
const ALERT_NOTIFICATION = {
  id: createUuid(),
  kind: 'alert',
  channel: 'alerts',
  title: 'Health alert for Ruth',
  body: 'Open Ringwell to see it.',
  data: { alertId: createUuid() },
  createdAt: '2027-01-12T12:30:00Z',
};

let api;
let adapters;
let services;

const listLowReadings = () =>
  api
    .findRequests('POST', '/readings')
    .flatMap(({ body }) => body.readings)
    .filter(({ kind, value }) => kind === 'spo2' && value === LOW_SPO2_PERCENT);

const listDisplayedIds = () =>
  adapters.notifications.getState().displayed.map(({ id }) => id);

const registerAlertingUploadRoute = () => {
  api.post('/readings', ({ body }) => {
    if (listLowReadings().length >= 3) {
      api.state.notifications = [ALERT_NOTIFICATION];
    }
    const storedCount = body.readings.length;
    return { storedCount, duplicateCount: 0, droppedCount: 0, alerts: [] };
  });
};

const addPairedDevice = () =>
  api.state.devices.push({
    id: createUuid(),
    userId: api.state.profile.id,
    bleId: 'sim-r02-4c1a',
    name: 'R02_4C1A',
    model: 'R02',
    battery: null,
    pairedAt: '2027-01-01T09:00:00Z',
    lastSyncAt: null,
  });

const launchProcess = () => {
  services = createServices(
    adapters,
    { apiUrl: 'https://api.test' },
    { httpAdapter: api.adapter, openSocket: createFakeSocket },
  );
  startBackgroundSync(services);
};

const signIn = async () => {
  launchProcess();
  const userId = api.state.profile.id;
  services.session
    .signIn({ token: 'token', userId })
    .then(services.push.catchUp);
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
};

// Ends the process, as the system does, and launches a new one for one run.
const runHeadlessTask = async prepareEnvironment => {
  services.dispose();
  prepareEnvironment?.();
  launchProcess();
  const displayedIdsAtCompletion = adapters.backgroundTasks
    .runPeriodicTask()
    .then(listDisplayedIds);
  await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
  return displayedIdsAtCompletion;
};

const startLowSpo2 = () => adapters.bluetooth.setScenario('lowSpo2');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T12:30:00Z') });
  api = createFakeApi();
  adapters = createFakeAdapters({ bluetooth: createRingSimulator() });
  registerAlertingUploadRoute();
});

afterEach(() => {
  services.dispose();
  jest.useRealTimers();
  const { errors } = adapters.crashReporter.getState();
  expect([...api.contractErrors, ...errors]).toEqual([]);
});

describe('a patient with a ring', () => {
  beforeEach(async () => {
    addPairedDevice();
    await signIn();
    jest.setSystemTime(new Date('2027-01-12T14:30:00Z'));
  });

  it('is notified of low readings before the run completes', async () => {
    expect(await runHeadlessTask(startLowSpo2)).toEqual([
      ALERT_NOTIFICATION.id,
    ]);
  });

  it('is notified once across several runs', async () => {
    await runHeadlessTask(startLowSpo2);
    await runHeadlessTask();
    expect(adapters.notifications.getState().displayCount).toBe(1);
  });

  it('is notified when the ring, not the scheduler, wakes the app', async () => {
    startLowSpo2();
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
    expect(listDisplayedIds()).toEqual([ALERT_NOTIFICATION.id]);
  });

  describe('whose token is unreadable', () => {
    beforeEach(() =>
      runHeadlessTask(() => {
        startLowSpo2();
        adapters.secureStorage.setState({ isLocked: true });
        api.requests.length = 0;
      }),
    );

    it('stays signed in', () => {
      expect(services.session.getState().status).toBe('signedIn');
    });

    it('has the readings queued and no request sent', () => {
      expect(services.ring.getState().unsentCount).toBeGreaterThan(0);
      expect(api.requests).toEqual([]);
    });

    it('is notified by the first run after the unlock', async () => {
      const unlockPhone = () =>
        adapters.secureStorage.setState({ isLocked: false });
      expect(await runHeadlessTask(unlockPhone)).toEqual([
        ALERT_NOTIFICATION.id,
      ]);
    });
  });
});

it('notifies a family viewer, who has no ring', async () => {
  await signIn();
  api.state.notifications = [ALERT_NOTIFICATION];
  expect(await runHeadlessTask()).toEqual([ALERT_NOTIFICATION.id]);
});

it('completes while the server is unreachable', async () => {
  await signIn();
  api.isReachable = false;
  expect(await runHeadlessTask()).toEqual([]);
});

it('notifies of a 401 before the run completes', async () => {
  await signIn();
  api.get('/notifications', () =>
    abort(401, 'unauthorized', 'Please sign in.'),
  );
  expect(await runHeadlessTask()).toEqual(['signed-out']);
});

it('sends no request while signed out', async () => {
  launchProcess();
  await runHeadlessTask();
  expect(api.requests).toEqual([]);
});
