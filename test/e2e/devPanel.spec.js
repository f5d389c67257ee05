import { expect, test } from '../playwright/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

const getPanel = page =>
  page.getByRole('complementary', { name: 'Development panel' });

test('the panel signs in as the demo patient and as her daughter', async ({
  app,
  page,
}) => {
  await app.openSignedOut();

  await getPanel(page)
    .getByRole('button', { name: 'Ruth Adler, patient' })
    .click();
  await expect(page.getByRole('heading', { name: /, Ruth$/ })).toBeVisible();

  await getPanel(page)
    .getByRole('button', { name: 'Anna Adler, her daughter' })
    .click();
  await expect(page.getByText('People you follow')).toBeVisible();
});

test('the panel takes the app offline and back online', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createPatient());
  const offlineToggle = getPanel(page).getByRole('checkbox', {
    name: 'Offline',
  });

  await offlineToggle.check();
  await expect(page.getByText('You’re offline.')).toBeVisible();

  await offlineToggle.uncheck();
  await expect(page.getByText('You’re offline.')).toBeHidden();
});
