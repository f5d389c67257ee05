import {
  choosePhotos,
  PHOTO_FILE,
  sendMessage,
  TEXT_FILE,
} from '../playwright/care';
import { expect, test } from '../playwright/fixtures';
import { pressButton } from '../playwright/signUp';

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

test('chat photos and unsent messages', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'Care');
  await pressButton(page, 'Add a photo');
  await app.captureScene('care-chat-photo-sheet');

  await choosePhotos(page, TEXT_FILE);
  await sendMessage(page, 'Here is my rash');
  await expect(page.getByText('not a photo we can read')).toBeVisible();
  await app.captureScene('care-chat-failed');

  await app.setOffline(true);
  await sendMessage(page, 'No, I slept through.');
  await expect(page.getByText('Not sent yet')).toBeVisible();
  await app.captureScene('care-chat-offline');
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
