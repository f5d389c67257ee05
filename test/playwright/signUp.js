import { randomInt } from 'node:crypto';

/** Returns an unused, possible US number in E.164. */
export const createPhoneNumber = () =>
  `+1415${randomInt(2_000_000, 9_999_999)}`;

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

/** Submits `typedPhone` on the sign-in screen, and returns the code texted to `phone`. */
export const requestCode = ({ page, server, phone, typedPhone = phone }) =>
  server.waitForCode(phone, async () => {
    await page.getByLabel('Phone number').fill(typedPhone);
    await pressButton(page, 'Send code');
  });

export const enterCode = (page, code) =>
  page.getByLabel('Six-digit code').fill(code);

export const acceptConsent = async page => {
  await page
    .getByRole('checkbox', { name: /accept the privacy notice/ })
    .click();
  await page.getByRole('checkbox', { name: /may use my health data/ }).click();
  await pressButton(page, 'Agree and continue');
};

/** Presses Continue, and waits for the onboarding step that asks `nextQuestion`. */
export const continueTo = async (page, nextQuestion) => {
  await pressButton(page, 'Continue');
  await page.getByRole('heading', { name: nextQuestion }).waitFor();
};
