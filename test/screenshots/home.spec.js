import { expect, test } from '../playwright/fixtures';

const DAY_MS = 24 * 60 * 60_000;

test('home with readings and an alert', async ({ app, page, server }) => {
  await app.open(await server.createPatient({ seeds: 'all' }));
  await app.callService('ring', 'sync');
  await expect(page.getByText(/^Low blood oxygen/)).toBeVisible();
  await app.captureScene('home');

  await app.setOffline(true);
  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await app.captureScene('home-offline');
});

test('home with readings from an earlier day', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  const ring = { bleId: 'another-phone', model: 'Colmi R02' };
  const { id: deviceId } = await server.post('/devices', ring, ruth);
  const at = new Date(Date.now() - 2 * DAY_MS).toISOString();
  const readings = [{ kind: 'hr', value: 68, startAt: at, endAt: at }];
  await server.post('/readings', { deviceId, readings }, ruth);
  await server.post('/dev/ring-outage', { userId: ruth.profile.id });

  await app.open(ruth);
  await expect(page.getByText('No readings from the ring')).toBeVisible();
  await app.captureScene('home-stale');
});

test('home with an alert that has no tile', async ({ app, page, server }) => {
  const patient = await server.createPatient({
    name: 'Margarethe Featherstone-Villanueva',
    seeds: ['vitals'],
  });
  const reading = { kind: 'blood_pressure', systolic: 186, diastolic: 112 };
  await server.post('/measurements', reading, patient);
  await app.open(patient);
  await expect(page.getByText('Very high blood pressure')).toBeVisible();
  await app.captureScene('home-blood-pressure-alert');
});

test('home without a ring', async ({ app, page, server }) => {
  await app.open(await server.createPatient());
  await expect(page.getByText('Let your ring do the work')).toBeVisible();
  await app.captureScene('home-empty');
});

test('home while loading', async ({ app, page, server }) => {
  await app.stallRequests('/home');
  await app.open(await server.createPatient());
  await expect(page.getByLabel('Loading')).toBeVisible();
  await app.captureScene('home-loading');
});

test('home after an error', async ({ app, page, server }) => {
  await app.failRequests('/home');
  await app.open(await server.createPatient());
  await expect(page.getByText('We couldn’t load your readings')).toBeVisible();
  await app.captureScene('home-error');
});
