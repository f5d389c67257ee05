import { setPaymentMode } from '../playwright/consultations';
import { expect, test } from '../playwright/fixtures';
import { getPayButton } from '../playwright/locators';
import {
  createOrder,
  fillCart,
  findDrug,
  prescribeLines,
  runPharmacist,
} from '../playwright/pharmacy';

/** Returns a patient with an address, and the lines of a cart that her prescription covers. */
const createShopper = async server => {
  const patient = await server.createPatient({ seeds: ['address'] });
  const lines = [
    { drug: await findDrug(server, patient, 'metformin 500'), qty: 2 },
    { drug: await findDrug(server, patient, 'aspirin 81'), qty: 1 },
  ];
  await prescribeLines(server, patient, [lines[0]]);
  return { patient, lines };
};

test('cart', async ({ page, app, server }) => {
  const { patient, lines } = await createShopper(server);
  await app.open(patient, 'Cart');
  await expect(page.getByText('Your cart is empty')).toBeVisible();
  await app.captureScene('cart-empty');

  await fillCart(app, lines);
  await expect(page.getByText('Prescribed')).toBeVisible();
  await app.captureScene('cart');
});

test('checkout', async ({ page, app, server }) => {
  const { patient, lines } = await createShopper(server);
  await app.open(patient);
  await fillCart(app, lines);
  await app.navigate('Checkout');
  await expect(getPayButton(page)).toBeEnabled();
  await app.captureScene('checkout');

  await page.getByRole('button', { name: /14 Maple Court/ }).click();
  await app.captureScene('checkout-address-sheet');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await app.setOffline(true);
  await expect(getPayButton(page)).toBeDisabled();
  await app.captureScene('checkout-offline');
});

test('checkout of a renewal with an allergy match', async ({
  page,
  app,
  server,
}) => {
  const patient = await server.createPatient({
    seeds: ['address'],
    allergies: ['Ibuprofen'],
  });
  const [aspirin, tylenol] = await Promise.all(
    ['aspirin 81', 'tylenol 500'].map(query =>
      findDrug(server, patient, query),
    ),
  );
  await app.open(patient);
  await fillCart(
    app,
    [aspirin, tylenol].map(drug => ({ drug, qty: 1 })),
  );
  await app.navigate('Checkout', { excludedDrugIds: [tylenol.id] });
  await expect(page.getByText('Check your allergy')).toBeVisible();
  await app.captureScene('checkout-renewal-allergy');
});

test('checkout that fails', async ({ page, app, server }) => {
  const { patient, lines } = await createShopper(server);
  await setPaymentMode(server, patient, 'decline');
  await app.failRequests('/checkout-previews');
  await app.open(patient);
  await fillCart(app, lines);
  await app.navigate('Checkout');
  await expect(page.getByText('We couldn’t check your order')).toBeVisible();
  await app.captureScene('checkout-error');

  await page.unroute('/api/checkout-previews');
  await page.getByRole('button', { name: 'Try again' }).click();
  await getPayButton(page).click();
  await expect(page.getByText('Your payment was declined')).toBeVisible();
  await app.captureScene('checkout-declined');

  await app.stallRequests('/payments');
  await getPayButton(page).click();
  await app.captureScene('checkout-submitting');
});

test('checkout with blocks and warnings', async ({ page, app, server }) => {
  const patient = await server.createPatient();
  const [longNamed, tylenol, excedrin] = await Promise.all(
    ['amlodipine valsartan hydrochlorothiazide', 'tylenol 500', 'excedrin'].map(
      query => findDrug(server, patient, query),
    ),
  );
  await app.open(patient);
  await fillCart(app, [
    { drug: longNamed, qty: 1 },
    { drug: { ...tylenol, price: tylenol.price - 50 }, qty: 1 },
    { drug: excedrin, qty: excedrin.stock + 1 },
  ]);
  await app.navigate('Checkout');
  await expect(page.getByText('Risk of a double dose')).toBeVisible();
  await app.captureScene('checkout-blocked');

  await page.getByRole('button', { name: 'Save for later' }).click();
  await app.navigate('Cart');
  await expect(page.getByText('Saved for later')).toBeVisible();
  await app.captureScene('cart-saved-for-later');
});

test('order from unpaid to refunded', async ({ page, app, server }) => {
  const { patient, lines } = await createShopper(server);
  const order = await createOrder(server, patient, lines);
  await app.open(patient, 'OrderStatus', { orderId: order.id });
  await expect(getPayButton(page)).toBeEnabled();
  await app.captureScene('order-unpaid');

  await getPayButton(page).click();
  await expect(
    page.getByRole('heading', { name: 'Being prepared' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Cancel this order' }).click();
  await app.captureScene('order-cancel');

  await page.getByRole('button', { name: 'Keep it' }).click();
  await runPharmacist(server, patient, 'cancel_orders');
  await expect(page.getByText('From the pharmacist')).toBeVisible();
  await app.captureScene('order-refunded');
});

test('order with a pending payment', async ({ page, app, server }) => {
  const { patient, lines } = await createShopper(server);
  const { id: orderId } = await createOrder(server, patient, lines);
  await setPaymentMode(server, patient, 'pending');
  await server.post('/payments', { orderId, applyCredits: true }, patient);
  await app.open(patient, 'OrderStatus', { orderId });
  await expect(page.getByText('Waiting for your payment')).toBeVisible();
  await app.captureScene('order-pending');
});

test('orders', async ({ page, app, server }) => {
  const patient = await server.createPatient({ seeds: ['orders'] });
  await app.open(patient, 'Orders');
  await expect(page.getByRole('button', { name: /Delivered/ })).toBeVisible();
  await app.captureScene('orders');

  await page.getByRole('button', { name: /On its way/ }).click();
  await expect(page.getByText('Not yet')).toBeVisible();
  await app.captureScene('order-shipped');

  await runPharmacist(server, patient);
  await expect(page.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  await app.captureScene('order-delivered');

  await app.setOffline(true);
  await expect(page.getByText('the last news')).toBeVisible();
  await app.captureScene('order-offline');
});

test('no orders', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'Orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await app.captureScene('orders-empty');
});
