import { expect, test } from '../playwright/fixtures';

const MINUTE_MS = 60_000;
const HEART_RATES = [78, 82, 96, 124, 131, 136, 128, 122, 104, 88, 80];

const createAlertedPatient = async server => {
  const ruth = await server.createPatient({
    seeds: ['family', 'vitals', 'alert'],
  });
  const [alert] = (await server.get('/alerts', ruth)).items;
  return { ruth, alertId: alert.id };
};

const raiseHeartRateAlert = async (server, account) => {
  const [{ id: deviceId }] = (await server.get('/devices', account)).items;
  // The run predates the seeded history, whose normal readings would interrupt it.
  const startMs = Date.now() - 40 * 24 * 60 * MINUTE_MS;
  const readings = HEART_RATES.map((value, index) => {
    const at = new Date(startMs + index * 5 * MINUTE_MS).toISOString();
    return { kind: 'hr', value, startAt: at, endAt: at };
  });
  return (await server.post('/readings', { deviceId, readings }, account))
    .alerts[0];
};

test('an open alert', async ({ app, page, server }) => {
  const { ruth, alertId } = await createAlertedPatient(server);
  await app.open(ruth, 'AlertDetail', { alertId });
  await expect(page.getByText('Anna has been told')).toBeVisible();
  await app.captureScene('alert-detail');

  await app.setOffline(true);
  await expect(
    page.getByRole('button', { name: 'Acknowledge' }),
  ).toBeDisabled();
  await app.captureScene('alert-detail-offline');
});

test('the list and an acknowledged alert', async ({ app, page, server }) => {
  const { ruth } = await createAlertedPatient(server);
  const alert = await raiseHeartRateAlert(server, ruth);
  await server.post(`/alerts/${alert.id}/acknowledge`, {}, ruth);
  const reading = { kind: 'glucose', glucose: 410, glucoseUnit: 'mg/dL' };
  const { id } = await server.post('/measurements', reading, ruth);
  await server.post('/measurements', { ...reading, id, glucose: 140 }, ruth);

  await app.open(ruth, 'Alerts');
  await expect(page.getByText('When we alert you')).toBeVisible();
  await app.captureScene('alerts');

  await page.getByText('High heart rate').click();
  await expect(page.getByText('Anna has been told')).toBeVisible();
  await app.captureScene('alert-detail-acknowledged');
});

test('an alert as a family viewer sees it', async ({ app, page, server }) => {
  const { ruth, alertId } = await createAlertedPatient(server);
  const grants = (await server.get('/share-grants', ruth)).items;
  const grant = grants.find(({ state }) => state === 'accepted');
  const anna = await server.signIn(grant.viewerPhone);

  await app.open(anna, 'AlertDetail', { alertId, ownerId: ruth.profile.id });
  await expect(page.getByText('Ruth has not acknowledged this')).toBeVisible();
  await app.captureScene('alert-detail-viewer');
});

test('a blood pressure alert', async ({ app, page, server }) => {
  const ruth = await server.createPatient();
  const reading = { kind: 'blood_pressure', systolic: 186, diastolic: 112 };
  const { id } = await server.post('/measurements', reading, ruth);

  await app.open(ruth);
  await page.getByText('Very high blood pressure').click();
  await expect(page.getByText(/no newer reading/)).toBeVisible();
  await app.captureScene('alert-detail-blood-pressure');

  await app.stallRequests('/alerts/*/acknowledge');
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await app.captureScene('alert-detail-acknowledging');

  await server.post('/measurements', { ...reading, id, systolic: 168 }, ruth);
  await expect(page.getByText('What changed')).toBeVisible();
  await app.captureScene('alert-detail-withdrawn');
});

test('no alerts', async ({ app, page, server }) => {
  await app.open(await server.createPatient(), 'Alerts');
  await expect(page.getByText('When we alert you')).toBeVisible();
  await app.captureScene('alerts-empty');
});
