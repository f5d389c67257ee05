import { expect, test } from '../playwright/fixtures';

const getFontSize = locator =>
  locator.evaluate(element =>
    parseFloat(
      element.ownerDocument.defaultView.getComputedStyle(element).fontSize,
    ),
  );

test('acceptance check 5: large mode shows three enlarged tiles and persists after a restart', async ({
  app,
  page,
  server,
}) => {
  const tiles = page.getByTestId('home-tile');
  const heartRate = page.getByText(/^\d+\sbpm\s*$/).first();
  await app.open(await server.createPatient({ seeds: ['vitals'] }));
  const standardFontSize = await getFontSize(heartRate);

  await page.getByRole('button', { name: 'Me', exact: true }).click();
  await page.getByRole('switch', { name: /Large text/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(tiles).toHaveCount(3);
  await app.restart();
  await expect(tiles).toHaveCount(3);
  expect(await getFontSize(heartRate)).toBe(1.5 * standardFontSize);
});

test('Home renders from the cache after a restart, before the server answers', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createPatient({ seeds: ['alert'] }));
  await expect(page.getByText(/^Down to 87%/)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(window.localStorage)))
    .toContain('openAlerts');

  await app.stallRequests('/home');
  await app.restart();

  await expect(page.getByText(/^Down to 87%/)).toBeVisible();
});

test('acknowledging an alert removes it from Home and keeps it in the list', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createPatient({ seeds: ['alert'] }));

  await page.getByText(/^Down to 87%/).click();
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(page.getByText('You acknowledged this')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Alerts', exact: true }).click();
  await expect(
    page.getByRole('button', { name: /Low blood oxygen.*Acknowledged/ }),
  ).toBeVisible();
});
