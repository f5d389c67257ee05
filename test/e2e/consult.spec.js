import { readFile } from 'node:fs/promises';
import {
  createConsultation,
  findDoctor,
  payConsultation,
  runDoctorAction,
  setPaymentMode,
} from '../playwright/consultations';
import { expect, test } from '../playwright/fixtures';
import { pressButton } from '../playwright/locators';

const COMPLAINT = 'I need my amlodipine again.';

const getCreditBalance = async (server, account) =>
  (await server.get('/me', account)).creditBalance;

/** Opens the filled-in form for Dr. Okafor as a new patient, and returns that patient. */
const openFilledForm = async ({ app, server }, paymentMode = 'approve') => {
  const ruth = await server.createPatient();
  await setPaymentMode(server, ruth, paymentMode);
  const doctor = await findDoctor(server, ruth, 'Okafor');
  await app.open(ruth, 'NewConsultation', {
    doctorId: doctor.id,
    complaint: COMPLAINT,
  });
  return ruth;
};

test('acceptance check 8: credits cover half of a 1.00 fee', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  await app.open(ruth, 'Consult');
  await page.getByRole('radio', { name: 'General' }).click();
  await pressButton(page, /Dr. Hannah Brooks/);
  await page.getByLabel('What do you need help with?').fill(COMPLAINT);
  await expect(
    page.getByRole('switch', { name: /Use 50 credits/ }),
  ).toBeChecked();

  await pressButton(page, 'Pay $0.50');

  await expect(page.getByText('You paid $0.50 and 50 credits.')).toBeVisible();
  const [{ paymentId }] = (await server.get('/consultations', ruth)).items;
  expect(await server.get(`/payments/${paymentId}`, ruth)).toMatchObject({
    amount: 50,
    creditsUsed: 50,
  });
  expect(await getCreditBalance(server, ruth)).toBe(50);
});

test('acceptance check 11: a consultation without a reply for 24 hours is refunded', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient();
  const consultationId = await createConsultation(server, ruth);
  await payConsultation(server, ruth, consultationId);
  await app.open(ruth, 'Consultation', { consultationId });
  await expect(page.getByText('Waiting for Dr. Ada Okafor')).toBeVisible();
  expect(await getCreditBalance(server, ruth)).toBe(0);

  // Running the job a day ahead instead would refund the consultations of parallel tests too.
  await server.post(`/dev/consultations/${consultationId}/backdate`, {
    hours: 24,
  });
  await server.runJob('refund_unanswered_consultations');

  await expect(
    page.getByText('We put 100 credits back in your balance.'),
  ).toBeVisible();
  expect(await getCreditBalance(server, ruth)).toBe(100);
});

test('a full consultation ends with a prescription that fills the cart', async ({
  app,
  page,
  server,
}) => {
  const ruth = await openFilledForm({ app, server });
  await pressButton(page, 'Pay $17.00');
  await expect(page.getByText('Waiting for Dr. Ada Okafor')).toBeVisible();

  await runDoctorAction(server, ruth, 'advance_consultations');
  await expect(page.getByText('any side effects?')).toBeVisible();
  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.fill('None, I feel well.');
  const delivery = page.waitForResponse(
    response =>
      response.request().method() === 'POST' &&
      response.url().endsWith('/messages'),
  );
  await pressButton(page, 'Send');
  await delivery;
  await runDoctorAction(server, ruth, 'advance_consultations');

  await expect(page.getByText('One tablet each morning')).toBeVisible();
  await expect(composer).toBeHidden();
  await pressButton(page, 'Order these medicines');
  await expect(page.getByRole('heading', { name: /cart/i })).toBeVisible();
  await expect(page.getByText('Amlodipine 5 mg').last()).toBeVisible();
});

test('a lost payment response opens the paid consultation, and a repeat after a restart charges once', async ({
  app,
  page,
  server,
}) => {
  const ruth = await openFilledForm({ app, server });
  await page.route(
    '**/api/payments',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await pressButton(page, 'Pay $17.00');
  await expect(page.getByText('Waiting for Dr. Ada Okafor')).toBeVisible();

  await app.restart();
  const doctor = await findDoctor(server, ruth, 'Okafor');
  await app.navigate('NewConsultation', {
    doctorId: doctor.id,
    complaint: COMPLAINT,
  });
  await pressButton(page, /^Pay/);

  await expect(
    page.getByText('You paid $17.00 and 100 credits.'),
  ).toBeVisible();
  expect((await server.get('/consultations', ruth)).items).toHaveLength(1);
  expect((await server.get('/credits', ruth)).items).toHaveLength(2);
});

test('a payment completed on the checkout page opens the chat', async ({
  app,
  page,
  server,
}) => {
  await openFilledForm({ app, server }, 'pending');
  const checkoutPage = page.context().waitForEvent('page');
  await pressButton(page, 'Pay $17.00');
  await expect(page.getByText('Waiting for your payment')).toBeVisible();

  await pressButton(await checkoutPage, 'Approve');

  await expect(page.getByText('Waiting for Dr. Ada Okafor')).toBeVisible();
});

test('the health summary is shared as a PDF', async ({ app, page, server }) => {
  await app.open(
    await server.createPatient({ name: 'Ольга 王' }),
    'HealthSummary',
  );
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share as PDF');

  const content = await readFile(await (await download).path(), 'latin1');
  expect(content).toMatch(/^%PDF-[^]*%%EOF\s*$/);
});
