import { expect, test } from '../playwright/fixtures';

test('each of the five tabs opens', async ({ app, page, server }) => {
  await app.open(await server.createPatient());

  for (const name of ['Vitals', 'Care', 'Consult', 'Pharmacy', 'Home']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(
      page.getByRole('tab', { name, exact: true, selected: true }),
    ).toBeVisible();
  }
});

test('the offline banner follows the network', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createPatient());

  await app.setOffline(true);
  await expect(
    page.getByText('You’re offline.', { exact: true }),
  ).toBeVisible();

  await app.setOffline(false);
  await expect(page.getByText('You’re offline.', { exact: true })).toBeHidden();
});
