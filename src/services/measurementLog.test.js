import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { createTestServices } from '../../test/createTestServices';
import { buildMeasurement } from '../../test/fakes/api/reports';
import { abort } from '../../test/fakes/createFakeApi';
import { selectMeasurementChanges } from '../store/measurementChangesSlice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/timeUnits';
import { backgroundSteps } from './background/backgroundSteps';
import { getMeasurementsKey } from './measurementCache';

const PATH = '/measurements';
const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';
const MEASUREMENT = buildMeasurement({ systolic: 190, diastolic: 100 });

const listPostedBodies = api =>
  api.findRequests('POST', PATH).map(({ body }) => body);
const listChanges = ({ store }) => selectMeasurementChanges(store.getState());

const setUpWithUnsentReading = async () => {
  const context = await createTestServices();
  onlineManager.setOnline(false);
  await context.services.measurementLog.saveMeasurement(MEASUREMENT);
  return context;
};

const restoreConnection = ({ measurementLog }) => {
  onlineManager.setOnline(true);
  return measurementLog.flush();
};

test('a reading saved offline survives a restart and is sent once, with its own time', async () => {
  const first = await setUpWithUnsentReading();
  first.services.dispose();

  const { services, api } = await createTestServices(first);
  await services.measurementLog.flush();

  expect(listPostedBodies(api)).toEqual([MEASUREMENT]);
  expect(listChanges(services)).toEqual([]);
});

test('after a 401 a reading waits for its own account', async () => {
  const { services, api } = await setUpWithUnsentReading();
  const { measurementLog, session } = services;
  await session.expire();

  await session.signIn({ token: 'other-token', userId: OTHER_USER_ID });
  await restoreConnection(services);
  expect([listPostedBodies(api), listChanges(services)]).toEqual([[], []]);

  await session.signIn({ token: 'test-token', userId: api.state.profile.id });
  await measurementLog.flush();
  expect(api.state.measurements).toEqual([MEASUREMENT]);
});

test('an unsent reading counts toward the sign-out warning', async () => {
  const { services } = await setUpWithUnsentReading();

  expect(await services.session.countUnsentItems()).toBe(1);
});

test('a background run sends a delayed reading', async () => {
  const { services, api } = await setUpWithUnsentReading();
  api.isReachable = false;
  await restoreConnection(services);
  api.isReachable = true;

  await Promise.all(backgroundSteps.map(runStep => runStep(services)));

  expect(api.state.measurements).toEqual([MEASUREMENT]);
});

test('a reading corrected offline is sent with the correction only', async () => {
  const { services, api } = await setUpWithUnsentReading();
  const corrected = { ...MEASUREMENT, systolic: 130 };

  await services.measurementLog.saveMeasurement(corrected);
  await restoreConnection(services);

  expect(listPostedBodies(api)).toEqual([corrected]);
});

test('a correction made while the reading is in flight is sent after it', async () => {
  const { services, api } = await setUpWithUnsentReading();
  const corrected = { ...MEASUREMENT, systolic: 130 };

  const sending = restoreConnection(services);
  await services.measurementLog.saveMeasurement(corrected);
  await sending;

  expect(listPostedBodies(api)).toEqual([MEASUREMENT, corrected]);
});

test('deleting a reading whose response was lost deletes it on the server', async () => {
  const { services, api } = await setUpWithUnsentReading();
  api.post(PATH, ({ body }) => {
    api.state.measurements.push(body);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });
  await restoreConnection(services);

  await services.measurementLog.deleteMeasurement(MEASUREMENT);
  await services.measurementLog.flush();

  expect([api.state.measurements, listChanges(services)]).toEqual([[], []]);
});

test('a sent reading is in the cached list before the list is refetched', async () => {
  const { services } = await setUpWithUnsentReading();
  const queryKey = getMeasurementsKey(MEASUREMENT.kind);
  services.queryClient.setQueryData(queryKey, { pages: [{ items: [] }] });

  await restoreConnection(services);

  expect(services.queryClient.getQueryData(queryKey).pages).toEqual([
    { items: [MEASUREMENT] },
  ]);
});

test('a refused reading is kept with its reason', async () => {
  const { services, api } = await setUpWithUnsentReading();
  api.post(PATH, () => abort(422, 'invalid_input', 'Please check it.'));

  await restoreConnection(services);

  expect(listChanges(services)).toMatchObject([
    { measurement: MEASUREMENT, refusal: 'Please check it.' },
  ]);
});

describe('a time that the server refuses', () => {
  const sendWithRefusedTime = async ({ measuredAt, clockOffsetMs }) => {
    const { services, api } = await createTestServices();
    const details = { fields: { measuredAt: ['That time is in the future.'] } };
    api.clockOffsetMs = clockOffsetMs;
    api.post(PATH, ({ body }) =>
      body.measuredAt === measuredAt
        ? abort(422, 'invalid_input', 'Please check it.', details)
        : MEASUREMENT,
    );
    await services.measurementLog.saveMeasurement({
      ...MEASUREMENT,
      measuredAt,
    });
    await services.measurementLog.flush();
    return listPostedBodies(api).at(-1);
  };

  test('keeps its age when the phone’s clock is ahead', async () => {
    const phoneTime = Date.now() - 10 * HOUR_MS;

    const { measuredAt } = await sendWithRefusedTime({
      measuredAt: new Date(phoneTime).toISOString(),
      clockOffsetMs: -DAY_MS,
    });

    const errorMs = Date.parse(measuredAt) - (phoneTime - DAY_MS);
    expect(Math.abs(errorMs)).toBeLessThan(MINUTE_MS);
  });

  test('is left to the server when the phone’s clock has been corrected since', async () => {
    const body = await sendWithRefusedTime({
      measuredAt: new Date(Date.now() + DAY_MS).toISOString(),
      clockOffsetMs: 0,
    });

    expect(body).not.toHaveProperty('measuredAt');
  });
});
