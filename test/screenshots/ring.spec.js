import { expect, test } from '../playwright/fixtures';
import { pressButton } from '../playwright/locators';
import { SYNC_TIMEOUT, pairRing } from '../ring/pairRing';

const captureWhenVisible = async (app, text, sceneName) => {
  await expect(
    app.page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible(SYNC_TIMEOUT);
  await app.captureScene(sceneName);
};

const setScenario = (app, name) =>
  app.callService('bluetooth', 'setScenario', name);

test('pairing permissions', async ({ app, page, server }) => {
  await app.open(await server.createPatient());
  await app.setFakeState('permissions', { bluetooth: 'denied' });
  await app.navigate('RingPairing');
  await captureWhenVisible(
    app,
    'Your ring uses Bluetooth',
    'pairing-explanation',
  );
  await pressButton(page, 'Continue');
  await captureWhenVisible(app, 'Ringwell needs Bluetooth', 'pairing-denied');
  await app.setFakeState('permissions', { bluetooth: 'granted' });
  await setScenario(app, 'bluetoothOff');
  await pressButton(page, 'Retry');
  await captureWhenVisible(app, 'Bluetooth is off', 'pairing-bluetooth-off');
});

test('pairing problems', async ({ app, page, server }) => {
  await app.open(await server.createPatient());
  await setScenario(app, 'noRingFound');
  await app.navigate('RingPairing');
  await captureWhenVisible(app, 'No ring found', 'pairing-none-found');
  await setScenario(app, 'unsupportedRing');
  await pressButton(page, 'Retry');
  await pressButton(page, /R11_7B20/);
  await captureWhenVisible(
    app,
    'This ring isn’t supported',
    'pairing-unsupported',
  );
  await pressButton(page, 'Choose another ring');
  await expect(page.getByText('1 ring found')).toBeVisible();
  await setScenario(app, 'outOfRange');
  await pressButton(page, /R11_7B20/);
  await captureWhenVisible(
    app,
    'We couldn’t connect',
    'pairing-connection-failed',
  );
});

test('pairing scan and connection', async ({ app, page, server }) => {
  await app.open(await server.createPatient());
  await app.stallRequests('/devices');
  await app.navigate('RingPairing');
  await captureWhenVisible(app, '2 rings found', 'pairing-scan');
  await pressButton(page, 'I can’t see my ring');
  await captureWhenVisible(app, 'Wake it up', 'pairing-help');
  await pressButton(page, /^Close$/);
  await pressButton(page, /R02_4C1A/);
  await captureWhenVisible(app, /Connecting to/, 'pairing-connecting');
});

test('pairing first sync', async ({ app, page, server }) => {
  await app.open(await server.createPatient(), 'RingPairing');
  await app.stallRequests('/readings');
  await pressButton(page, /R02_4C1A/);
  await captureWhenVisible(app, /Fetching your readings/, 'pairing-first-sync');
});

test('pairing done', async ({ app, page, server }) => {
  await app.open(await server.createPatient());
  await app.setFakeState('notifications', { permission: 'undetermined' });
  await app.navigate('RingPairing');
  await pairRing(page);
  await app.captureScene('pairing-done');
  await pressButton(page, 'Continue');
  await captureWhenVisible(app, /Know when a reading/, 'pairing-notifications');
});

test('devices', async ({ app, page, server }) => {
  await app.open(await server.createPatient(), 'Devices');
  await captureWhenVisible(app, 'No ring paired', 'devices-empty');
  await app.navigate('RingPairing');
  await pairRing(page);
  await pressButton(page, 'See my readings');
  await app.navigate('Devices');
  await captureWhenVisible(app, 'Last sync', 'devices');
  await app.setOffline(true);
  await captureWhenVisible(app, 'You’re offline', 'devices-offline');
  await app.setOffline(false);
  await pressButton(page, 'Unpair this ring');
  await captureWhenVisible(app, 'Unpair this ring?', 'devices-unpair');
});

test('ring problems', async ({ app, page, server }) => {
  await app.open(await server.createPatient(), 'RingPairing');
  await app.setFakeState('notifications', { permission: 'denied' });
  await app.failRequests('/readings');
  await pairRing(page);
  await pressButton(page, 'See my readings');
  await setScenario(app, 'lowBattery');
  await captureWhenVisible(app, 'Charge your ring', 'home-ring-notices');
  await app.navigate('Devices');
  await captureWhenVisible(app, /readings waiting/, 'devices-low-battery');
  await setScenario(app, 'outOfRange');
  await captureWhenVisible(app, 'Out of range', 'devices-out-of-range');
});

test('devices on a new phone', async ({ app, server }) => {
  const patient = await server.createPatient();
  await server.post(
    '/devices',
    { bleId: 'previous-phone', name: 'R02_4C1A', model: 'Colmi R02' },
    patient,
  );
  await app.open(patient, 'Devices');
  await captureWhenVisible(app, 'Not connected', 'devices-reconnect');
});

test('devices while loading', async ({ app, page, server }) => {
  await app.stallRequests('/devices');
  await app.open(await server.createPatient(), 'Devices');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await app.captureScene('devices-loading');
});

test('devices when the server fails', async ({ app, server }) => {
  await app.failRequests('/devices');
  await app.open(await server.createPatient(), 'Devices');
  await captureWhenVisible(
    app,
    'We couldn’t check for your ring',
    'devices-error',
  );
});
