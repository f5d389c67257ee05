import { test } from '../playwright/fixtures';
import { pressButton } from '../playwright/signUp';

const LONG_NAME = 'Margarethe Featherstone-Villanueva';

test('me', async ({ app, page, server }) => {
  await app.open(
    await server.createPatient({ name: LONG_NAME, allergies: ['Penicillin'] }),
    'Me',
  );
  await app.captureScene('me');

  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').waitFor();
  await app.captureScene('me-sign-out');
  await pressButton(page, 'Stay signed in');

  await app.navigate('EditProfile');
  await app.failRequests('/me');
  await page.getByLabel('Year of birth').fill('1950');
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await app.captureScene('edit-profile-error');
  await app.stallRequests('/me');
  await pressButton(page, 'Save');
  await app.captureScene('edit-profile-submitting');
  await app.navigate('PrivacyNotice');
  await app.captureScene('privacy-notice');
});

test('credits', async ({ app, page, server }) => {
  await app.open(await server.createPatient({ seeds: 'all' }), 'Credits');
  await page.getByText('+100').waitFor();
  await app.captureScene('credits');

  await app.setOffline(true);
  await app.captureScene('credits-offline');
});

test('access log', async ({ app, page, secondApp, server }) => {
  await app.open(await server.createPatient(), 'AccessLog');
  await page.getByText('Nobody has looked yet').waitFor();
  await app.captureScene('access-log-empty');

  await secondApp.open(
    await server.createPatient({ seeds: 'all' }),
    'AccessLog',
  );
  await secondApp.page.getByText('Repeats within an hour').waitFor();
  await secondApp.captureScene('access-log');
});

test('phones, export and deletion', async ({ app, page, server }) => {
  const account = await server.createPatient();
  await server.signIn(account.profile.phone);
  await app.open(account, 'SignedInPhones');
  await page.getByText('This phone', { exact: true }).waitFor();
  await app.captureScene('signed-in-phones');
  await page.getByRole('button', { name: /^Sign out / }).click();
  await page.getByRole('dialog').waitFor();
  await app.captureScene('signed-in-phones-confirm');
  await pressButton(page, 'Cancel');

  await app.navigate('Export');
  await app.captureScene('export');
  await app.setOffline(true);
  await app.captureScene('export-offline');
  await app.setOffline(false);
  await app.navigate('DeleteAccount');
  await app.captureScene('delete-account');
  await app.failRequests('/me/deletion-code', {
    status: 409,
    code: 'order_in_transit',
    message:
      'An order is on its way to you. You can delete your account once it has arrived.',
  });
  await pressButton(page, 'Text me a code to confirm');
  await page.getByText('An order is on its way').waitFor();
  await app.captureScene('delete-account-blocked');
  await page.unrouteAll();
  await pressButton(page, 'Text me a code to confirm');
  await page.getByLabel('Six-digit code').waitFor();
  await app.captureScene('delete-account-code');
});
