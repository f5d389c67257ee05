import { expect, test } from '../playwright/fixtures';
import {
  acceptConsent,
  continueTo,
  createPhoneNumber,
  enterCode,
  pressButton,
  requestCode,
} from '../playwright/signUp';

const getSignInHeading = page =>
  page.getByRole('heading', { name: 'Sign in with your phone' });

test('acceptance check 1: signing up grants 100 credits with one signup entry', async ({
  app,
  page,
  server,
}) => {
  const phone = createPhoneNumber();
  await app.openSignedOut();
  await enterCode(
    page,
    await requestCode({ page, server, phone, typedPhone: phone.slice(2) }),
  );
  await acceptConsent(page);
  await continueTo(page, 'What is your name?');
  await page.getByLabel('Your name').fill('Ruth Adler');
  await continueTo(page, 'What year were you born?');
  await page.getByLabel('Year of birth').fill('1951');
  await continueTo(page, 'What is your sex?');
  await page.getByRole('radio', { name: 'Female' }).click();
  await continueTo(page, 'any of these conditions');
  await page.getByRole('checkbox', { name: 'Asthma' }).click();
  await continueTo(page, 'Which text size');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Skip');
  await app.waitUntilSignedIn();

  await app.navigate('Me');
  await page
    .getByRole('button', { name: /100 credits For consultations/ })
    .click();

  await expect(page.getByText('+100')).toHaveCount(1);
  const account = await server.signIn(phone);
  expect(account.profile).toMatchObject({
    creditBalance: 100,
    birthYear: 1951,
    sex: 'female',
    conditions: ['Asthma'],
  });
  expect((await server.get('/credits', account)).items).toMatchObject([
    { reason: 'signup', delta: 100 },
  ]);
});

test('someone who only follows a relative gives only a name', async ({
  app,
  page,
  server,
}) => {
  const phone = createPhoneNumber();
  await app.openSignedOut();
  await enterCode(page, await requestCode({ page, server, phone }));
  await acceptConsent(page);
  await page.getByRole('radio', { name: /Following a relative/ }).click();
  await continueTo(page, 'What is your name?');
  await page.getByLabel('Your name').fill('Anna Adler');

  await pressButton(page, 'Finish');

  await expect(
    page.getByRole('heading', { name: 'See how they’re doing' }),
  ).toBeVisible();
  expect((await server.signIn(phone)).profile).toMatchObject({
    name: 'Anna Adler',
    isViewerOnly: true,
    birthYear: null,
  });
});

test('the profile takes the time zone of the phone', async ({
  app,
  server,
}) => {
  const account = await server.createPatient({ timeZone: 'Asia/Tokyo' });

  await app.open(account);

  await expect
    .poll(async () => (await server.get('/me', account)).timeZone)
    .toBe('UTC');
});

test('a phone that is signed out remotely returns to sign-in by itself', async ({
  app,
  page,
  secondApp,
  server,
}) => {
  const account = await server.createPatient();
  await secondApp.open(await server.signIn(account.profile.phone));
  await app.open(account, 'SignedInPhones');

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await pressButton(page, 'Sign it out');

  await expect(getSignInHeading(secondApp.page)).toBeVisible();
});

test('the export downloads a ZIP file', async ({
  app,
  context,
  page,
  server,
}) => {
  await app.open(await server.createPatient(), 'Export');
  const download = context.waitForEvent('response', response =>
    response.url().includes('/exports/'),
  );

  await pressButton(page, 'Download');

  expect((await download).headers()['content-type']).toBe('application/zip');
});

test('deleting the account leaves no data on the phone', async ({
  app,
  page,
  server,
}) => {
  const { token, profile } = await server.createPatient({
    seeds: ['vitals', 'family', 'records', 'chat'],
  });
  await app.open({ token, profile }, 'DeleteAccount');

  await enterCode(
    page,
    await server.waitForCode(profile.phone, () =>
      pressButton(page, 'Text me a code to confirm'),
    ),
  );
  await pressButton(page, 'Delete my account');

  await expect(getSignInHeading(page)).toBeVisible();
  const readStorage = () =>
    page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`${profile.id}|${profile.name}|sessionToken`));
  await expect(server.get('/me', { token })).rejects.toThrow('401');
});
