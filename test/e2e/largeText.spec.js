import {
  applyVariant,
  findProblems,
  LARGEST_VARIANT,
} from '../playwright/captureScene';
import { expect, test } from '../playwright/fixtures';
import { fillCart, findDrug } from '../playwright/pharmacy';
import { TAB_NAMES } from '../../src/utils/routes';

const openAtLargestScale = async (app, patient) => {
  await app.open(patient);
  await applyVariant(app.page, LARGEST_VARIANT);
};

test('at 320 pt, 200% system font and large mode, Home wraps its values and keeps five tab labels', async ({
  page,
  app,
  server,
}) => {
  await openAtLargestScale(
    app,
    await server.createPatient({ seeds: ['vitals'] }),
  );
  await expect(page.getByRole('button', { name: /Heart rate/ })).toBeVisible();

  expect(await findProblems(page, LARGEST_VARIANT)).toEqual([]);
  for (const name of TAB_NAMES) {
    await expect(page.getByRole('tab').getByText(name)).toBeInViewport({
      ratio: 1,
    });
  }
});

test('at 320 pt, 200% system font and large mode, Checkout wraps its prices and Pay is reachable', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient({ seeds: ['address'] });
  const drug = await findDrug(server, patient, 'aspirin 81');
  await openAtLargestScale(app, patient);
  await fillCart(app, [{ drug, qty: 1 }]);
  await app.navigate('Checkout');
  const payButton = page.getByRole('button', { name: /^Pay / });
  await expect(payButton).toBeEnabled();

  expect(await findProblems(page, LARGEST_VARIANT)).toEqual([]);
  await payButton.scrollIntoViewIfNeeded();
  await expect(payButton).toBeInViewport({ ratio: 1 });
});
