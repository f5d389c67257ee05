import { expect, test } from '../playwright/fixtures';
import {
  createViewerOf,
  findReport,
  withFailingExplanations,
} from '../playwright/reports';
import { pressButton } from '../playwright/signUp';

test('acceptance check 6: report without AI', async ({ page, app, server }) => {
  await withFailingExplanations(server, async () => {
    const patient = await server.createPatient({ seeds: ['vitals'] });
    await server.runJob('generate_reports');
    const { stats } = await findReport(server, patient, 'week');

    await app.open(patient, 'Vitals');
    await page.getByRole('button', { name: /^Week of/ }).click();

    await expect(page.getByText('Explanation unavailable')).toBeVisible();
    await expect(
      page.getByText(`${stats.hr.min} to ${stats.hr.max} bpm`, { exact: true }),
    ).toBeVisible();
  });
});

test('a shared report opens from the relative’s notification', async ({
  page,
  app,
  secondApp,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['vitals', 'reports'] });
  const report = await findReport(server, patient, 'week');
  await secondApp.open(await createViewerOf(server, patient, ['reports']));
  await app.open(patient, 'ReportDetail', { reportId: report.id });

  await pressButton(page, 'Share with family');

  await expect(page.getByText('Shared with Anna Adler')).toBeVisible();
  const listDisplayed = async () =>
    (await secondApp.getFakeState('notifications')).displayed;
  await expect.poll(listDisplayed).toHaveLength(1);
  const [{ id }] = await listDisplayed();
  await secondApp.callService('notifications', 'pressNotification', id);
  await expect(secondApp.page.getByText('What Ruth was told')).toBeVisible();
});

test('a viewed trend survives a restart without the server', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['vitals'] });
  const chart = page.getByRole('img', { name: /^Sleep, \w{3} \d+ to/ });
  await app.open(patient, 'Vitals', { kind: 'sleep' });
  await pressButton(page, 'Previous night');
  await expect(chart).toBeVisible();
  await page.waitForFunction(
    key => localStorage.getItem(key)?.split('"segments"').length > 2,
    `queryCache:${patient.profile.id}`,
  );

  await app.failRequests('/trends*');
  await app.restart();
  await app.setOffline(true);
  await app.navigate('Vitals', { kind: 'sleep' });
  await pressButton(page, 'Previous night');

  await expect(chart).toBeVisible();
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
});

test('swapped blood pressure is corrected, alerts, and can be edited', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient();
  const topNumber = page.getByRole('textbox', { name: 'Top number' });
  await app.open(patient, 'Vitals');
  await pressButton(page, 'Add a reading');
  await topNumber.fill('98');
  await page.getByRole('textbox', { name: 'Bottom number' }).fill('186');
  await pressButton(page, 'Save reading');

  await pressButton(page, 'Yes, save 186/98 mmHg');
  await expect(page.getByText(/sit quietly for five minutes/)).toBeVisible();
  await expect(page.getByText('Sent as an alert')).toBeVisible();
  expect((await server.get('/alerts', patient)).items).toMatchObject([
    { kind: 'bp_high', value: 186, secondaryValue: 98 },
  ]);

  await pressButton(page, 'Done');
  await page.getByRole('button', { name: /^Blood pressure 186\/98/ }).click();
  await page.getByRole('button', { name: /^186\/98/ }).click();
  await topNumber.fill('136');
  await pressButton(page, 'Save reading');
  await expect(page.getByRole('button', { name: /^136\/98/ })).toBeVisible();

  await app.navigate('Alerts');
  await expect(page.getByText('Withdrawn')).toBeVisible();
});
