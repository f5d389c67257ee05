import {
  createConsultation,
  payConsultation,
  runDoctorAction,
} from '../playwright/consultations';
import { expect, test } from '../playwright/fixtures';
import { waitForText } from '../playwright/locators';
import { deliverOrders, listDoseReminders } from '../playwright/medications';
import { pressButton } from '../playwright/signUp';

const pressMatchingButton = (page, name) =>
  page.getByRole('button', { name }).click();

/** Returns the id of the closed consultation. */
const createPrescription = async (server, patient) => {
  const consultationId = await createConsultation(server, patient);
  await payConsultation(server, patient, consultationId);
  await runDoctorAction(server, patient, 'reply_as_doctor');
  await runDoctorAction(server, patient, 'prescribe_and_close');
  return consultationId;
};

test('a prescription becomes an order, reminders, a low supply and a renewal', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient({ seeds: ['address'] });
  const consultationId = await createPrescription(server, ruth);
  await app.open(ruth, 'Consultation', { consultationId });

  await test.step('order the prescription', async () => {
    await pressButton(page, 'Order these medicines');
    await pressButton(page, 'Go to checkout');
    await pressMatchingButton(page, /^Pay/);
    await waitForText(page, 'Set dose reminders');
    await deliverOrders(server, ruth);
  });

  await test.step('set reminders from the delivered order', async () => {
    await pressButton(page, 'Set dose reminders');
    await pressButton(page, 'Add Amlodipine 5 mg');
    await waitForText(page, 'Dr. Ada Okafor wrote');
    await page.getByRole('radio', { name: 'Every day' }).click();
    await pressButton(page, 'Morning');
    await page.getByLabel('Amount at 8:00 am').fill('1');
    await pressButton(page, 'Add to my medicines');
    await waitForText(page, 'On your list');
    await expect.poll(() => listDoseReminders(app)).toHaveLength(50);
  });

  await test.step('run low', async () => {
    await pressMatchingButton(page, /Every day at 8:00 am/);
    await pressButton(page, 'Correct the count');
    await page.getByLabel('How much do you have now?').fill('4');
    await pressButton(page, 'Save count');
    await waitForText(page, 'About 4 tablets');
    await server.runJob(
      'notify_low_supplies',
      `${new Date().toISOString().slice(0, 10)}T12:00:00Z`,
    );
    await expect
      .poll(async () =>
        (await app.getFakeState('notifications')).displayed.map(
          ({ title }) => title,
        ),
      )
      .toContain('A medicine is running low');
  });

  await test.step('renew from Home in two taps', async () => {
    await app.navigate('Home');
    await pressButton(page, 'Renew: Amlodipine 5 mg');
    await expect(page.getByLabel('What do you need help with?')).toHaveValue(
      /renew my prescription for Amlodipine 5 mg/,
    );
    await pressMatchingButton(page, /^Pay/);
    await waitForText(page, 'Waiting for Dr. Ada Okafor');
  });

  const { sections } = await server.get('/health-summary', ruth);
  expect(sections.find(({ key }) => key === 'medicines').entries).toMatchObject(
    [{ label: 'Amlodipine 5 mg', value: 'One tablet each morning' }],
  );
});

test('large mode renews in three taps from Home', async ({
  app,
  page,
  server,
}) => {
  await app.open(
    await server.createPatient({
      seeds: ['medications'],
      displayMode: 'large',
    }),
  );

  await page.getByRole('tab', { name: 'Pharmacy' }).click();
  await pressButton(page, 'Renew: Amlodipine 5 mg');
  await pressMatchingButton(page, /^Pay/);

  await waitForText(page, 'Waiting for Dr. Ada Okafor');
});

test('large mode renews through the cart in three taps from Home', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient({
    seeds: ['address', 'medications'],
    displayMode: 'large',
  });
  await createPrescription(server, ruth);
  await app.open(ruth);

  await page.getByRole('tab', { name: 'Pharmacy' }).click();
  await pressButton(page, 'Renew: Amlodipine 5 mg');
  await pressMatchingButton(page, /^Pay/);

  await waitForText(page, 'Set dose reminders');
});

test('a dose answered offline reaches the server once', async ({
  app,
  page,
  server,
}) => {
  const ruth = await server.createPatient({ seeds: ['medications'] });
  const countSkipped = async () =>
    (await server.get('/medications', ruth)).doseRecords.filter(
      ({ status }) => status === 'skipped',
    ).length;
  const previousCount = await countSkipped();
  await app.open(ruth, 'DoseHistory');
  await waitForText(page, 'Yesterday');
  await app.setOffline(true);

  await page
    .getByRole('button', { name: /Taken\. Undo/ })
    .last()
    .click();
  await pressButton(page, 'Yes, undo');
  await page
    .getByRole('button', { name: /^Missed/ })
    .last()
    .click();
  expect(await app.callService('session', 'countUnsentItems')).toBe(1);
  await app.setOffline(false);

  await expect.poll(countSkipped).toBe(previousCount + 1);
});
