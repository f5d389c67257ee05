import { test } from '../playwright/fixtures';
import {
  acceptConsent,
  continueTo,
  createPhoneNumber,
  enterCode,
  pressButton,
  requestCode,
} from '../playwright/signUp';

test('sign-in', async ({ app, page, server }) => {
  await app.openSignedOut();
  await app.captureScene('sign-in');

  await page.getByLabel('Phone number').fill('202 55');
  await pressButton(page, 'Send code');
  await page.getByRole('alert').waitFor();
  await app.captureScene('sign-in-error');

  await page.getByRole('button', { name: /Country code/ }).click();
  await page.getByRole('dialog').waitFor();
  await app.captureScene('sign-in-country');
  await pressButton(page, 'Close');

  await app.setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await app.captureScene('sign-in-offline');
  await app.setOffline(false);
  await page.getByText('You’re offline').waitFor({ state: 'hidden' });

  const code = await requestCode({ page, server, phone: createPhoneNumber() });
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await app.captureScene('sign-in-code-error');
  await enterCode(page, '482');
  await app.captureScene('sign-in-code');
});

test('expired session', async ({ app, page, server }) => {
  await app.open(await server.createPatient());
  await app.callService('session', 'expire');
  await page.getByText('You’ve been signed out').waitFor();
  await app.stallRequests('/auth/code');
  await page.getByLabel('Phone number').fill('202 555 0147');
  await pressButton(page, 'Send code');
  await app.captureScene('sign-in-expired-submitting');
});

test('launch after an error', async ({ app, page, server }) => {
  const { token, profile } = await server.createPatient();
  await app.failRequests('/me');
  await app.openSignedOut();
  await app.callService('session', 'signIn', { token, userId: profile.id });
  await page.getByText('We couldn’t open Ringwell').waitFor();
  await app.captureScene('launch-error');
});

test('identity check', async ({ app, page, server }) => {
  const { phone } = (await server.createPatient()).profile;
  await server.post('/dev/dormancy', { phone });
  await app.openSignedOut();
  await enterCode(page, await requestCode({ page, server, phone }));
  await page.getByLabel('Your first name').fill('Rose');
  await page.getByLabel('Year of birth').fill('1950');
  await pressButton(page, 'Sign in');
  await page.getByText('That does not match').waitFor();
  await app.captureScene('identity-check-error');

  await pressButton(page, 'I’ve never used Ringwell');
  await page.getByRole('dialog').waitFor();
  await app.captureScene('identity-check-new-account');
  await pressButton(page, 'Start a new account');
  await page.getByRole('heading', { name: 'Your health data' }).waitFor();
});

test('onboarding', async ({ app, page, server }) => {
  await app.openSignedOut();
  await enterCode(
    page,
    await requestCode({ page, server, phone: createPhoneNumber() }),
  );
  await page.getByRole('heading', { name: 'Your health data' }).waitFor();
  await app.captureScene('consent');

  await pressButton(page, 'I don’t agree');
  await page.getByRole('dialog').waitFor();
  await app.captureScene('consent-decline');
  await pressButton(page, 'Stay signed in');

  await acceptConsent(page);
  await page.getByRole('heading', { name: 'What brings you' }).waitFor();
  await app.captureScene('onboarding-purpose');
  await continueTo(page, 'What is your name?');
  await page.getByLabel('Your name').fill('Ruth Adler');
  await app.captureScene('onboarding-name');
  await continueTo(page, 'What year were you born?');
  await page.getByLabel('Year of birth').fill('1851');
  await pressButton(page, 'Continue');
  await app.captureScene('onboarding-birth-year-error');
  await page.getByLabel('Year of birth').fill('1951');
  await continueTo(page, 'What is your sex?');
  await app.captureScene('onboarding-sex');
  await continueTo(page, 'any of these conditions');
  await page.getByRole('checkbox', { name: 'High blood pressure' }).click();
  await app.captureScene('onboarding-conditions');
  await continueTo(page, 'Which text size');
  await app.failRequests('/me');
  await pressButton(page, 'Finish');
  await page.getByRole('alert').waitFor();
  await app.captureScene('onboarding-display-mode-error');
  await page.unrouteAll();

  await app.setFakeState('notifications', { permission: 'undetermined' });
  await pressButton(page, 'Finish');
  await page.getByRole('button', { name: 'Skip' }).waitFor();
  await app.captureScene('tour-ring');
  await pressButton(page, 'Next');
  await page.getByText('Notifications are off').waitFor();
  await app.captureScene('tour-alerts');
  await pressButton(page, 'Next');
  await app.captureScene('tour-care');
});
