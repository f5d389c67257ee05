import { expect, test } from '../playwright/fixtures';
import { SYNC_TIMEOUT, pairRing } from '../ring/pairRing';

const HOUR_MS = 60 * 60_000;

// The ring's SpO2 log is not read around midnight, so the phone is in a zone where it is daytime.
const hoursAfterNoon = new Date().getUTCHours() - 12;
test.use({
  timezoneId: `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`,
});

test('acceptance check 2: denying Bluetooth shows the explanation and creates no Device', async ({
  app,
  page,
  server,
}) => {
  const patient = await server.createPatient();
  await app.open(patient);
  await app.setFakeState('permissions', { bluetooth: 'denied' });

  await page.getByRole('button', { name: 'Pair your ring' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(
    page.getByText(/Your ring sends its readings over Bluetooth/),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open Settings' }),
  ).toBeVisible();
  expect((await server.get('/devices', patient)).items).toEqual([]);
});

test('acceptance check 3: pairing a ring shows HR 72 on Home and updates lastSyncAt', async ({
  app,
  page,
  server,
}) => {
  const patient = await server.createPatient();
  await app.open(patient);

  await page.getByRole('button', { name: 'Pair your ring' }).click();
  await pairRing(page);
  await page.getByRole('button', { name: 'See my readings' }).click();

  await expect(
    page.getByRole('button', { name: /Heart rate.*72/ }),
  ).toBeVisible();
  const [device] = (await server.get('/devices', patient)).items;
  expect(device).toMatchObject({
    name: 'R02_4C1A',
    battery: 82,
    lastSyncAt: expect.any(String),
  });
});

test('acceptance check 4: three SpO2 readings of 88 raise one alert and one notification, and a fourth adds none', async ({
  app,
  page,
  server,
}) => {
  const patient = await server.createPatient();
  const uploadedLowReadings = [];
  page.on('requestfinished', request => {
    if (request.url().endsWith('/api/readings')) {
      uploadedLowReadings.push(
        ...request
          .postDataJSON()
          .readings.filter(
            ({ kind, value }) => kind === 'spo2' && value === 88,
          ),
      );
    }
  });
  const expectOneAlert = async () => {
    await app.callService('push', 'catchUp');
    const { items } = await server.get('/alerts', patient);
    expect(items).toMatchObject([
      { kind: 'spo2_low', state: 'open', value: 88 },
    ]);
    expect((await app.getFakeState('notifications')).displayCount).toBe(1);
  };
  // The ring logs SpO2 hourly, so the phone starts an hour back to make room for the fourth reading.
  await page.clock.setSystemTime(Date.now() - HOUR_MS);
  await app.open(patient, 'RingPairing');
  await pairRing(page);

  await app.callService('bluetooth', 'setScenario', 'lowSpo2');
  await expect.poll(() => uploadedLowReadings.length, SYNC_TIMEOUT).toBe(3);
  await expectOneAlert();

  await page.clock.setSystemTime(Date.now() + 60_000);
  await app.callService('ring', 'sync');
  await expect
    .poll(() => uploadedLowReadings.length, SYNC_TIMEOUT)
    .toBeGreaterThan(3);
  await expectOneAlert();
});

test('readings taken while the server is down survive a restart and are uploaded', async ({
  app,
  page,
  server,
}) => {
  const patient = await server.createPatient();
  await app.open(patient, 'RingPairing');
  await app.failRequests('/readings');
  await pairRing(page);
  await page.getByRole('button', { name: 'See my readings' }).click();
  await expect(
    page.getByRole('button', { name: /Heart rate.*72/ }),
  ).toBeVisible();

  const { unsentCount } = await app.callService('ring', 'getState');
  let storedCount = 0;
  page.on('response', async response => {
    if (response.url().endsWith('/api/readings') && response.ok()) {
      const result = await response.json();
      storedCount += result.storedCount;
    }
  });
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  expect(unsentCount).toBeGreaterThan(500);
  await expect
    .poll(() => storedCount, SYNC_TIMEOUT)
    .toBeGreaterThanOrEqual(unsentCount);
});
