import { expect, test } from '../playwright/fixtures';

const createViewer = server =>
  server.createPatient({ name: 'Anna Adler', isViewerOnly: true });

const shareWithViewer = async (server, patient, viewer, scopes) => {
  const viewerPhone = viewer.profile.phone;
  const grant = await server.post(
    '/share-grants',
    { viewerPhone, scopes },
    patient,
  );
  await server.get('/shared-patients', viewer);
  return grant;
};

test('acceptance check 7: family sharing and revocation', async ({
  page,
  app,
  secondApp,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['vitals', 'alert'] });
  const { phone } = (await createViewer(server)).profile;
  const viewerPage = secondApp.page;

  await app.open(patient, 'Family');
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('textbox', { name: 'Their phone number' }).fill(phone);
  await page.getByRole('checkbox', { name: /^Alerts/ }).click();
  await page.getByRole('checkbox', { name: /^Reports/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Invited', { exact: true })).toBeVisible();

  await secondApp.open(await server.signInWithCode(phone));
  await viewerPage.getByRole('button', { name: /Ruth Adler/ }).click();
  await expect(
    viewerPage.getByRole('button', { name: /^Heart rate/ }),
  ).toBeVisible();
  await expect(viewerPage.getByText(/alert|low blood oxygen/i)).toHaveCount(0);

  await page.getByRole('button', { name: /Anna Adler/ }).click();
  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Stop sharing' })
    .click();

  await expect(viewerPage.getByText('Access ended')).toBeVisible();
  await expect(viewerPage.getByText('Heart rate', { exact: true })).toHaveCount(
    0,
  );
  await expect(page.getByText('Keep your family close')).toBeVisible();
});

test('revocation closes a chart that the viewer has open', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['vitals'] });
  const viewer = await createViewer(server);
  const grant = await shareWithViewer(server, patient, viewer, ['vitals']);
  await app.open(viewer, 'SharedVitals', {
    ownerId: patient.profile.id,
    kind: 'hr',
  });
  await expect(page.getByRole('tab', { name: 'Sleep' })).toBeVisible();

  await server.send('DELETE', `/share-grants/${grant.id}`, {
    account: patient,
  });

  await expect(page.getByText('Access ended')).toBeVisible();
});

test('encouragement appears on the patient’s open Home', async ({
  page,
  app,
  secondApp,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['vitals'] });
  const viewer = await createViewer(server);
  await shareWithViewer(server, patient, viewer, ['reports']);
  await app.open(patient);
  await secondApp.open(viewer, 'SharedPatient', {
    ownerId: patient.profile.id,
  });

  await secondApp.page.getByRole('button', { name: 'Proud of you!' }).click();

  await expect(page.getByText('Anna: “Proud of you!”')).toBeVisible();
});

test('a viewer’s phone stores nothing about the patient', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['vitals'] });
  const viewer = await createViewer(server);
  await shareWithViewer(server, patient, viewer, ['vitals']);
  await app.open(viewer, 'SharedPatient', { ownerId: patient.profile.id });
  await expect(page.getByText(/Ring synced/)).toBeVisible();
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));

  // The viewer's own profile is persisted, so a change to it shows that the cache was written.
  await page.evaluate(() =>
    window.ringwell.services.queryClient.setQueryData(['me'], profile => ({
      ...profile,
      name: 'Anna Renamed',
    })),
  );
  await expect.poll(readStorage).toContain('Anna Renamed');

  expect(await readStorage()).not.toContain(patient.profile.id);
});
