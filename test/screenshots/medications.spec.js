import { transformResponses } from '../playwright/consultations';
import { expect, test } from '../playwright/fixtures';
import { waitForText } from '../playwright/locators';
import { setClock } from '../playwright/medications';
import { findDrug } from '../playwright/pharmacy';
import { pressButton } from '../playwright/signUp';

test('My medicines, the week and one medicine', async ({
  app,
  page,
  server,
}) => {
  await setClock(page, '12:05');
  await app.open(
    await server.createPatient({ seeds: ['medications'] }),
    'Medications',
  );
  await waitForText(page, 'Renew with Dr. Okafor');
  await app.captureScene('medicines');

  await page.getByRole('button', { name: /^This week/ }).click();
  await waitForText(page, 'Yesterday');
  await app.captureScene('medicines-week');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /Every day at 8:00 am/ }).click();
  await waitForText(page, 'Dr. Ada Okafor wrote');
  await app.captureScene('medicine-detail');

  await pressButton(page, 'Correct the count');
  await waitForText(page, 'Save count');
  await app.captureScene('medicine-count');

  await pressButton(page, 'Close');
  await pressButton(page, 'Stop this medicine');
  await waitForText(page, 'Yes, stop it');
  await app.captureScene('medicine-stop');
});

test('A withdrawn prescription', async ({ app, page, server }) => {
  await transformResponses(page, '/medications', list => ({
    ...list,
    items: list.items.map((item, index) => ({
      ...item,
      isPrescriptionRevoked: index === 0,
    })),
  }));
  await app.open(
    await server.createPatient({ seeds: ['medications'] }),
    'Medications',
  );
  await waitForText(page, 'has withdrawn the prescription');
  await app.captureScene('medicines-withdrawn');
});

test('Adding a medicine by hand', async ({ app, page, server }) => {
  await app.open(
    await server.createPatient({ seeds: ['medications'] }),
    'MedicationForm',
  );
  await page.getByLabel('Name and strength').fill('amlodipine 10');
  await pressButton(page, 'Add to my medicines');
  await waitForText(page, 'Amlodipine 10 mg');
  await app.captureScene('medicine-form-errors');

  await page
    .getByRole('button', { name: /^Choose Amlodipine 10 mg/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Every day' }).click();
  await pressButton(page, 'Morning');
  await page.getByLabel('Amount at 8:00 am').fill('1');
  await app.captureScene('medicine-form');

  await pressButton(page, 'Add to my medicines');
  await waitForText(page, 'Does this replace one you take?');
  await app.captureScene('medicine-same-ingredient');

  await app.failRequests('/medications');
  await pressButton(page, 'Yes, replace it');
  await waitForText(page, 'Something went wrong');
  await app.captureScene('medicine-form-failed');

  await app.stallRequests('/medications');
  await pressButton(page, 'Add to my medicines');
  await app.captureScene('medicine-form-submitting');
});

test('Adding from an order', async ({ app, page, server }) => {
  const ruth = await server.createPatient({ seeds: ['orders'] });
  const { items } = await server.get('/orders', ruth);
  await app.open(ruth, 'Medications', {
    orderId: items.find(({ state }) => state === 'delivered').id,
  });
  await waitForText(page, 'One tablet each morning');
  await app.captureScene('medicines-from-order');

  await pressButton(page, 'Add Metformin 500 mg');
  await page.getByRole('radio', { name: 'On certain days' }).click();
  await app.captureScene('medicine-form-prescribed');

  await page.getByRole('radio', { name: 'Every few days' }).click();
  await page.getByLabel('Every how many days?').fill('2');
  await page.getByRole('button', { name: /^When is your next dose/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Morning');
  await page.getByLabel('Amount at 8:00 am').fill('1');
  await app.captureScene('medicine-form-every-few-days');

  await pressButton(page, 'Add to my medicines');
  await page
    .getByRole('button', { name: /Every other day at 8:00 am/ })
    .click();
  await waitForText(page, 'Pause reminders');
  await expect(page.getByText('Added to your medicines')).toBeHidden();
  await app.captureScene('medicine-detail-every-other-day');
});

test('Counting a medicine that is on its way', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient({ seeds: ['orders'] });
  const { id: medicationId } = await server.post(
    '/medications',
    {
      drugId: (await findDrug(server, ruth, 'aspirin 81')).id,
      unit: 'tablet',
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      doseTimes: [],
    },
    ruth,
  );
  await app.open(ruth, 'MedicationDetail', { medicationId });
  await pressButton(page, 'Count what I have');
  await page.getByLabel('How much do you have now?').fill('30');
  await pressButton(page, 'Save count');
  await waitForText(page, 'Did you count your new order?');
  await app.captureScene('medicine-count-delivery');

  await pressButton(page, 'Yes, it has arrived');
  await waitForText(page, 'Your count is saved');
  await expect(page.getByText('Your count is saved')).toBeHidden();
  await app.setOffline(true);
  await waitForText(page, 'You can make changes');
  await app.captureScene('medicine-detail-offline');
});

test('A dose soon after the last, which the server refuses', async ({
  app,
  page,
  server,
}) => {
  await setClock(page, '12:05');
  const takenAt = await page.evaluate(() =>
    new Date(Date.now() - 3_600_000).toISOString(),
  );
  await transformResponses(page, '/medications', ({ items, doseRecords }) => ({
    items,
    doseRecords: doseRecords
      .filter(({ date }) => date < takenAt.slice(0, 10))
      .map(record => ({ ...record, takenAt })),
  }));
  await app.failRequests('/medications/*/dose-record', { status: 422 });
  await app.open(
    await server.createPatient({ seeds: ['medications'] }),
    'Medications',
  );
  await pressButton(page, 'Take: Metformin 500 mg, 12:00 pm');
  await waitForText(page, 'This is soon after your last dose');
  await app.captureScene('dose-too-soon');

  await pressButton(page, 'I have taken it');
  await waitForText(page, 'We couldn’t save 1 dose');
  await app.captureScene('dose-refused');
});

test('Running low, late reminders and offline', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createPatient({ seeds: ['medications'] }));
  await waitForText(page, '1 medicine running low');
  await app.captureScene('medicines-on-home');

  await app.navigate('Pharmacy');
  await waitForText(page, '1 medicine running low');
  await app.captureScene('medicines-running-low');

  await app.setFakeState('notifications', { isExactAlarmGranted: false });
  await app.navigate('Medications');
  await waitForText(page, 'Reminders may come late');
  await app.setOffline(true);
  await waitForText(page, 'Reminders still work');
  await app.captureScene('medicines-offline');
});

test('A long medicine name', async ({ app, page, server }) => {
  const ruth = await server.createPatient({ seeds: ['medications'] });
  await setClock(page, '12:05');
  await transformResponses(page, '/medications', list => ({
    ...list,
    items: list.items.map(item => ({
      ...item,
      name: 'Valsartan / Hydrochlorothiazide 320 mg / 25 mg',
    })),
  }));
  await app.open(ruth, 'Medications');
  await waitForText(page, 'Renew with Dr. Okafor');
  await app.captureScene('medicines-long-name');

  await page.getByRole('button', { name: /Every day at 8:00 am/ }).click();
  await waitForText(page, 'Dr. Ada Okafor wrote');
  await app.captureScene('medicine-detail-long-name');
});

test('No medicines', async ({ app, page, server }) => {
  await app.open(await server.createPatient(), 'Medications');
  await waitForText(page, 'Never miss a dose');
  await app.captureScene('medicines-empty');
});
