import { choosePhotos, PHOTO_FILE, sendMessage } from '../playwright/care';
import { expect, test } from '../playwright/fixtures';
import { pressButton } from '../playwright/signUp';

const runManagerAction = (server, action, patient) =>
  server.post(`/dev/care-team/${action}`, { userId: patient.profile.id });

const listOwnMessages = async (server, patient) =>
  (await server.get('/manager-messages', patient)).items
    .filter(message => message.sender === 'patient')
    .reverse();

test('an alert leads to an AI reply, a live staff reply and a summarised record', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['vitals', 'alert'] });
  const { items: alerts } = await server.get('/alerts', patient);
  await app.open(patient, 'AlertDetail', { alertId: alerts[0].id });

  await pressButton(page, 'Ask manager');
  await expect(
    page.getByRole('button', { name: 'Remove alert' }),
  ).toBeVisible();
  // The reply is taller than this screen, and must open at its start.
  await page.setViewportSize({ width: 320, height: 568 });
  await pressButton(page, 'Send');
  await expect(page.getByText('AI', { exact: true })).toBeInViewport();
  await expect(
    page.getByText('read your blood oxygen under 90%'),
  ).toBeVisible();

  await runManagerAction(server, 'reply_to_chats', patient);
  await expect(
    page.getByText(/Health manager\s*Grace Whitfield/),
  ).toBeVisible();

  await page.getByRole('tab', { name: 'Records' }).click();
  await pressButton(page, 'Add a record');
  await choosePhotos(page, [PHOTO_FILE, PHOTO_FILE]);
  await page.getByRole('radio', { name: 'Lab result' }).click();
  await pressButton(page, 'Save record');
  await page
    .getByRole('button', { name: /2\sphotos.*Summary to come/ })
    .click();

  await runManagerAction(server, 'summarize_records', patient);
  await expect(page.getByText('I have filed your lab results')).toBeVisible();

  await pressButton(page, 'Open photo 1 of 2');
  await pressButton(page, 'Next photo');
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
});

test('queued messages arrive once and in order after a restart and a lost response', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient();
  await app.open(patient, 'Care');
  await expect(
    page.getByText('This chat is not for emergencies'),
  ).toBeVisible();

  await app.setOffline(true);
  await sendMessage(page, 'chest pain');
  await pressButton(page, 'Add a photo');
  await choosePhotos(page, PHOTO_FILE);
  await expect(page.getByText('Photo ready to send')).toBeVisible();
  await sendMessage(page, 'second');
  await expect(page.getByText('Not sent yet')).toHaveCount(2);

  // The server stores every message, but its responses are lost until the third is queued.
  await page.route('**/api/manager-messages', async route => {
    if (route.request().method() !== 'POST') {
      return route.continue();
    }
    await route.fetch();
    return route.abort();
  });
  await app.setOffline(false);
  await app.restart();
  await app.navigate('Care');
  await sendMessage(page, 'third');
  await expect.poll(() => listOwnMessages(server, patient)).toHaveLength(1);
  await page.unrouteAll({ behavior: 'wait' });
  await app.callService('outbox', 'flush');

  await expect(page.getByText(/Sent \d/)).toHaveCount(3);
  const messages = await listOwnMessages(server, patient);
  expect(messages.map(({ text, image }) => [text, Boolean(image)])).toEqual([
    ['chest pain', false],
    ['second', true],
    ['third', false],
  ]);
});

test('a planned call reaches Home and schedules a reminder', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient();
  await app.open(patient);

  await runManagerAction(server, 'plan_call', patient);

  await expect(
    page.getByRole('button', { name: 'Check-in call' }),
  ).toBeVisible();
  await expect
    .poll(() => app.callService('notifications', 'listScheduled'))
    .toMatchObject([{ id: expect.stringMatching(/^follow-up:/) }]);
});

test('the tab badge clears when the chat is read, and older pages load', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['chat'] });
  await server.post('/dev/manager-messages', {
    userId: patient.profile.id,
    count: 30,
  });
  await app.open(patient);

  await page.getByRole('tab', { name: 'Care, 1 new' }).click();
  await expect(
    page.getByRole('tab', { name: 'Care', exact: true }),
  ).toBeVisible();

  await expect(async () => {
    await page
      .getByText(/^Earlier message/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(
      page.getByText('Earlier message 1', { exact: true }),
    ).toBeVisible({ timeout: 1000 });
  }).toPass();
});
