import { randomUUID } from 'node:crypto';
import {
  choosePhotos,
  PHOTO_FILE,
  sendMessage,
  TEXT_FILE,
} from '../playwright/care';
import { transformResponses } from '../playwright/consultations';
import { expect, test } from '../playwright/fixtures';
import { pressButton } from '../playwright/signUp';

const LONG_TITLE =
  'Echocardiogram and cardiology letter from Springfield Presbyterian Hospital';

const SECTIONS = [
  {
    section: 'chat',
    path: '/manager-messages',
    emptyText: 'Your health manager',
  },
  { section: 'records', path: '/records', emptyText: 'No records yet' },
  { section: 'followUps', path: '/follow-ups*', emptyText: 'Nothing planned' },
];

test('chat', async ({ page, app, server }) => {
  const patient = await server.createPatient({
    seeds: ['vitals', 'alert', 'chat'],
  });
  await app.open(patient, 'Care');
  await expect(page.getByText('Did you wake up')).toBeVisible();
  await app.captureScene('care-chat');

  const { items } = await server.get('/alerts', patient);
  await app.navigate('Care', { section: 'chat', alertId: items[0].id });
  await expect(
    page.getByRole('button', { name: 'Remove alert' }),
  ).toBeVisible();
  await app.captureScene('care-chat-alert-attached');

  await pressButton(page, 'Send');
  await expect(
    page.getByText('passed this to your health manager'),
  ).toBeVisible();
  await app.captureScene('care-chat-alert-answered');

  await sendMessage(page, 'my chest feels tight');
  await expect(page.getByRole('button', { name: 'Call 911' })).toBeVisible();
  await app.captureScene('care-chat-emergency');
});

test('a complaint without a red flag', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'Care');
  await sendMessage(page, 'My knee is stiff');
  await expect(page.getByText('a drooping face')).toBeVisible();
  await app.captureScene('care-chat-warning-signs');
});

test('chat photos and unsent messages', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'Care');
  await pressButton(page, 'Add a photo');
  await app.captureScene('care-chat-photo-sheet');

  await choosePhotos(page, TEXT_FILE);
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await app.captureScene('care-chat-photo-attached');

  await sendMessage(page, 'Here is my rash');
  await expect(page.getByText('not a photo we can read')).toBeVisible();
  await app.captureScene('care-chat-failed');

  await pressButton(page, 'Delete');
  await app.captureScene('care-chat-delete');
  await pressButton(page, 'Delete message');

  await app.setOffline(true);
  await sendMessage(page, 'No, I slept through.');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await app.captureScene('care-chat-offline');
});

test('a photo on a slow connection', async ({ page, app, server }) => {
  const stalledRoutes = [];
  await page.route('/api/images', route => stalledRoutes.push(route));
  await app.open(await server.createPatient(), 'Care');
  await pressButton(page, 'Add a photo');
  await choosePhotos(page, PHOTO_FILE);
  await sendMessage(page, 'Here is my rash');
  await expect(page.getByText('Sending…')).toBeVisible();
  await app.captureScene('care-chat-sending');

  await stalledRoutes[0].abort();
  await expect(
    page.getByRole('button', { name: 'Send text only' }),
  ).toBeVisible();
  await app.captureScene('care-chat-delayed');
});

test('records', async ({ page, app, server }) => {
  const patient = await server.createPatient({ seeds: ['records'] });
  await app.open(patient, 'Care', { section: 'records' });
  await expect(page.getByText('Heart scan')).toBeVisible();
  await app.captureScene('care-records');

  await page.getByText('Heart scan').click();
  await expect(page.getByText('We will let you know')).toBeVisible();
  await app.captureScene('care-record-waiting');
  await pressButton(page, 'Back');

  await page.getByText('Three-month blood test').click();
  await expect(page.getByText('Your HbA1c')).toBeVisible();
  await app.captureScene('care-record');

  await pressButton(page, 'Open photo 1 of 2');
  await expect(page.getByText('Photo 1 of 2')).toBeVisible();
  await app.captureScene('care-gallery');
  await pressButton(page, 'Close');

  await pressButton(page, 'Delete record');
  await app.captureScene('care-record-delete');

  await app.stallRequests('/records/*');
  await pressButton(page, 'Delete');
  await app.captureScene('care-record-deleting');
});

test('records with a long name, filtered and offline', async ({
  page,
  app,
  server,
}) => {
  await transformResponses(page, '/records', ({ items, ...fields }) => ({
    ...fields,
    items: [{ ...items[0], title: LONG_TITLE }],
  }));
  const patient = await server.createPatient({ seeds: ['records'] });
  await app.open(patient, 'Care', { section: 'records' });
  await page.getByRole('radio', { name: 'Other record' }).click();
  await expect(page.getByText('No records of this kind')).toBeVisible();
  await app.captureScene('care-records-filtered');

  await pressButton(page, 'Show all records');
  await expect(page.getByText(LONG_TITLE)).toBeVisible();
  await app.setOffline(true);
  await expect(page.getByText('Last updated').last()).toBeVisible();
  await app.captureScene('care-records-offline');
});

test('a record or follow-up that no longer exists', async ({
  page,
  app,
  server,
}) => {
  await app.open(await server.createPatient(), 'RecordDetail', {
    recordId: randomUUID(),
  });
  await expect(page.getByText('This record was deleted')).toBeVisible();
  await app.captureScene('care-record-missing');

  await app.navigate('FollowUpDetail', { followUpId: randomUUID() });
  await expect(page.getByText('This follow-up was cancelled')).toBeVisible();
  await app.captureScene('care-follow-up-missing');
});

test('adding a record', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'AddRecord');
  await app.captureScene('care-add-record');

  await choosePhotos(page, [PHOTO_FILE, TEXT_FILE]);
  await expect(page.getByText('not a photo we can read')).toBeVisible();
  await app.stallRequests('/images');
  await choosePhotos(page, PHOTO_FILE);
  await expect(page.getByText('Uploading')).toBeVisible();
  await app.captureScene('care-add-record-uploads');
});

test('saving a record without a response', async ({ page, app, server }) => {
  const stalledRoutes = [];
  await page.route('/api/records', route => stalledRoutes.push(route), {
    times: 1,
  });
  await app.open(await server.createPatient(), 'AddRecord');
  await choosePhotos(page, PHOTO_FILE);
  await page.getByLabel('Name (optional)').fill(LONG_TITLE);
  await pressButton(page, 'Save record');
  await expect(page.getByText('Please choose what kind').first()).toBeVisible();
  await app.captureScene('care-add-record-invalid');

  await page.getByRole('radio', { name: 'Scan or X-ray' }).click();
  await pressButton(page, 'Save record');
  await expect.poll(() => stalledRoutes.length).toBe(1);
  await app.captureScene('care-add-record-saving');

  await stalledRoutes[0].abort();
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await app.captureScene('care-add-record-unconfirmed');
});

test('adding a record offline', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'AddRecord');
  await app.setOffline(true);
  await choosePhotos(page, PHOTO_FILE);
  await expect(page.getByText('It will upload when')).toBeVisible();
  await app.captureScene('care-add-record-offline');
});

test('follow-ups', async ({ page, app, server }) => {
  const patient = await server.createPatient({ seeds: ['follow-ups'] });
  await app.open(patient, 'Care', { section: 'followUps' });
  await expect(page.getByText('Medicine review')).toBeVisible();
  await app.captureScene('care-follow-ups');

  await page.getByText('Measuring your blood pressure').click();
  await expect(page.getByText('Before you start')).toBeVisible();
  await app.captureScene('care-article');
  await pressButton(page, 'Back');

  await page.getByText('Medicine review').click();
  await expect(page.getByText('Ask for another time')).toBeVisible();
  await app.captureScene('care-follow-up-missed');
  await pressButton(page, 'Back');

  await page.getByText('Welcome call').click();
  await expect(page.getByText('Note from your health manager')).toBeVisible();
  await app.captureScene('care-follow-up-done');
});

for (const { section, path, emptyText } of SECTIONS) {
  test(`${section}: loading, error and empty`, async ({
    page,
    app,
    server,
  }) => {
    const patient = await server.createPatient();
    await app.stallRequests(path);
    await app.open(patient, 'Care', { section });
    await expect(
      page.getByRole('progressbar', { name: 'Loading' }),
    ).toBeVisible();
    await app.captureScene(`care-${section}-loading`);

    await app.failRequests(path);
    await app.restart();
    await app.navigate('Care', { section });
    await expect(page.getByText('We couldn’t load your')).toBeVisible();
    await app.captureScene(`care-${section}-error`);

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.getByRole('button', { name: /Retry|Try again/ }).click();
    await expect(page.getByRole('heading', { name: emptyText })).toBeVisible();
    await app.captureScene(`care-${section}-empty`);
  });
}
