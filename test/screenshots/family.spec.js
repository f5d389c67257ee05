import { expect, test } from '../playwright/fixtures';

const LONG_NAME = 'Margarethe Wolfeschlegel-Oyelaran';

const createFamily = async (server, fields) => {
  const patient = await server.createPatient({
    seeds: ['family', 'vitals', 'alert'],
    ...fields,
  });
  const { items: grants } = await server.get('/share-grants', patient);
  const grant = grants.find(({ state }) => state === 'accepted');
  return { patient, grant, viewer: await server.signIn(grant.viewerPhone) };
};

test('owner', async ({ page, app, server }) => {
  const { patient } = await createFamily(server);
  await app.open(patient, 'Family');
  await expect(page.getByText('Invite expired')).toBeVisible();
  await app.captureScene('family');

  await page.getByRole('button', { name: /Anna Adler/ }).click();
  await expect(page.getByText('What can they see?')).toBeVisible();
  await app.captureScene('family-grant');

  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScene('family-revoke');
});

test('messages', async ({ page, app, server }) => {
  const { patient } = await createFamily(server);
  await app.open(patient, 'Encouragements');
  await expect(page.getByText('“Call me when you can”')).toBeVisible();
  await app.captureScene('family-messages');
});

test('first invite', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'Encouragements');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await app.captureScene('family-messages-empty');

  await app.navigate('Family');
  await expect(page.getByText('Keep your family close')).toBeVisible();
  await app.captureScene('family-empty');

  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page
    .getByRole('textbox', { name: 'Their phone number' })
    .fill('202 555 0147');
  await app.captureScene('family-invite');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScene('family-invite-confirm');

  await app.failRequests('/share-grants');
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.captureScene('family-invite-error');
});

test('viewer without an invite', async ({ page, app, server }) => {
  await app.open(
    await server.createPatient({ name: 'Anna Adler', isViewerOnly: true }),
  );
  await expect(page.getByText('Waiting for an invitation')).toBeVisible();
  await app.captureScene('family-viewer-waiting');

  await app.navigate('Tour');
  await expect(page.getByText('See how they’re doing')).toBeVisible();
  await app.captureScene('tour-viewer');
});

test('viewer', async ({ page, app, server }) => {
  const { patient, viewer, grant } = await createFamily(server, {
    name: LONG_NAME,
    timeZone: 'America/New_York',
  });
  await app.open(viewer);
  await expect(page.getByText('People you follow')).toBeVisible();
  await app.captureScene('family-viewer-home');

  await app.navigate('Vitals');
  await expect(page.getByText('Your own readings')).toBeVisible();
  await app.captureScene('family-viewer-vitals');

  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(page.getByText(/Ring synced/)).toBeVisible();
  await app.captureScene('family-dashboard');

  await page.getByRole('button', { name: /^Stop following/ }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScene('family-stop-following');
  await page.getByRole('button', { name: 'Keep following' }).click();

  await app.setOffline(true);
  await expect(page.getByText('You can send a message when')).toBeVisible();
  await app.captureScene('family-dashboard-offline');
  await app.setOffline(false);
  await app.waitUntilSignedIn();

  await page.getByRole('button', { name: 'Write my own…' }).click();
  await expect(
    page.getByRole('textbox', { name: 'Your message' }),
  ).toBeVisible();
  await app.captureScene('family-write');

  await server.send('DELETE', `/share-grants/${grant.id}`, {
    account: patient,
  });
  await expect(page.getByText('Access ended')).toBeVisible();
  await app.captureScene('family-access-ended');
});
