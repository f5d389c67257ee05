import {
  createConsultation,
  payConsultation,
  runDoctorAction,
  setPaymentMode,
} from '../playwright/consultations';
import { expect, test } from '../playwright/fixtures';
import { getPayButton } from '../playwright/locators';
import {
  fillCart,
  findDrug,
  prescribeLines,
  runPharmacist,
  searchMedicines,
} from '../playwright/pharmacy';
import { pressButton } from '../playwright/signUp';

const expectHeading = (page, name) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

/** Opens Checkout with one pack of the drug that `query` finds, and returns `{ruth, drug}`. */
const openCheckout = async ({ app, server }, query, seeds = ['address']) => {
  const ruth = await server.createPatient({ seeds });
  const drug = await findDrug(server, ruth, query);
  await app.open(ruth);
  await fillCart(app, [{ drug, qty: 1 }]);
  await app.navigate('Checkout');
  return { ruth, drug };
};

test('acceptance check 9: a prescription-only drug is blocked until there is a prescription', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient({ seeds: ['address'] });
  await app.open(ruth, 'Pharmacy');
  await searchMedicines(page, 'amlodapine 5');
  await pressButton(page, 'Add Amlodipine 5 mg to cart');
  await pressButton(page, 'Cart, 1');
  await pressButton(page, 'Go to checkout');
  await expect(
    page.getByText('Amlodipine 5 mg needs a prescription.'),
  ).toBeVisible();
  await expect(getPayButton(page)).toBeDisabled();

  const drug = await findDrug(server, ruth, 'amlodipine 5');
  await prescribeLines(server, ruth, [{ drug, qty: 1 }]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Go to checkout');
  await getPayButton(page).click();

  await expectHeading(page, 'Being prepared');
});

test('acceptance check 10: offline, Pay is disabled and cached vitals still show', async ({
  app,
  page,
  server,
}) => {
  const heartRateTile = page.getByRole('button', { name: /^Heart rate.*\d+/ });
  const ruth = await server.createPatient({ seeds: ['vitals', 'address'] });
  const drug = await findDrug(server, ruth, 'aspirin 81');
  await app.open(ruth);
  await expect(heartRateTile).toBeVisible();
  await fillCart(app, [{ drug, qty: 1 }]);
  await app.navigate('Cart');

  await app.setOffline(true);
  await pressButton(page, 'Go to checkout');

  await expect(
    page.getByText(/You’re offline.*You can pay when/),
  ).toBeVisible();
  await expect(getPayButton(page)).toBeDisabled();
  await app.navigate('Home');
  await expect(heartRateTile).toBeVisible();
});

test('a consultation leads to a prescription, an order and its delivery', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  const consultationId = await createConsultation(server, ruth);
  await payConsultation(server, ruth, consultationId);
  await app.open(ruth, 'Consultation', { consultationId });
  await runDoctorAction(server, ruth, 'prescribe_and_close');

  await pressButton(page, 'Order these medicines');
  await pressButton(page, 'Go to checkout');
  await pressButton(page, /Add a delivery address/);
  await page.getByLabel('Street address').fill('14 Maple Court');
  await page.getByLabel('Town or city').fill('Springfield');
  await pressButton(page, 'Save address');
  await getPayButton(page).click();
  await expectHeading(page, 'Being prepared');

  for (const heading of ['Packed and ready', 'On its way', 'Delivered']) {
    await runPharmacist(server, ruth);
    await expectHeading(page, heading);
  }
  await app.navigate('Pharmacy');
  await expectHeading(page, 'Buy again');
  await expect(
    page.getByRole('button', { name: 'Cart', exact: true }),
  ).toBeVisible();
});

test('a lost payment response ends on the one paid order', async ({
  app,
  page,
  server,
}) => {
  const { ruth } = await openCheckout({ app, server }, 'aspirin 81');
  await page.route('**/api/payments', async route => {
    await route.fetch();
    await route.abort();
  });

  await getPayButton(page).click();

  await expectHeading(page, 'Being prepared');
  expect((await server.get('/orders', ruth)).items).toHaveLength(1);
});

test('paying again after a decline pays the same order', async ({
  app,
  page,
  server,
}) => {
  const { ruth } = await openCheckout({ app, server }, 'aspirin 81');
  await setPaymentMode(server, ruth, 'decline');
  await getPayButton(page).click();
  await expect(page.getByText('Your payment was declined.')).toBeVisible();

  await setPaymentMode(server, ruth, 'approve');
  await getPayButton(page).click();

  await expectHeading(page, 'Being prepared');
  expect((await server.get('/orders', ruth)).items).toHaveLength(1);
});

test('an order is paid on the payment page', async ({ app, page, server }) => {
  const { ruth } = await openCheckout({ app, server }, 'aspirin 81');
  await setPaymentMode(server, ruth, 'pending');
  const paymentPage = page.context().waitForEvent('page');
  await getPayButton(page).click();
  await expect(page.getByText('Waiting for your payment')).toBeVisible();

  await pressButton(await paymentPage, 'Approve');

  await expectHeading(page, 'Being prepared');
});

test('the cart survives a restart', async ({ app, page, server }) => {
  await openCheckout({ app, server }, 'aspirin 81');

  await app.restart();
  await app.navigate('Cart');

  await expect(
    page.getByRole('button', { name: /^Aspirin 81 mg/ }),
  ).toBeVisible();
});

test('scrolling the catalogue loads further pages', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  const [secondPageDrug] = (await server.get('/drugs?cursor=20', ruth)).items;
  await app.open(ruth, 'Pharmacy');
  await page.getByText('All medicines').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(
      page.getByText(secondPageDrug.displayName, { exact: true }),
    ).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
});
