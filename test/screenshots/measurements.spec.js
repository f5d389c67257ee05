import { expect, test } from '../playwright/fixtures';
import { pressButton } from '../playwright/signUp';

const pressKeys = async (page, digits) => {
  for (const digit of digits) {
    await pressButton(page, digit);
  }
};

test('measurement trends', async ({ page, app, server }) => {
  const patient = await server.createPatient({ seeds: ['measurements'] });
  await app.open(patient, 'MeasurementTrend', { kind: 'blood_pressure' });
  await page.getByRole('img', { name: /^Blood pressure/ }).click();
  await app.captureScene('blood-pressure-trend');

  await app.navigate('MeasurementTrend', { kind: 'glucose' });
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(page.getByRole('img', { name: /^Blood glucose/ })).toBeVisible();
  await app.captureScene('glucose-trend');

  await page
    .getByRole('button', { name: /mg\/dL/ })
    .first()
    .click();
  await pressButton(page, 'Change the date and time');
  await app.captureScene('measurement-edit');

  await pressButton(page, 'Delete this reading');
  await app.captureScene('measurement-delete');
});

test('adding a measurement', async ({ page, app, server }) => {
  const patient = await server.createPatient();
  await app.open(patient, 'MeasurementTrend', { kind: 'blood_pressure' });
  await expect(page.getByText('No readings yet')).toBeVisible();
  await app.captureScene('measurements-empty');

  await pressButton(page, 'Add a reading');
  await pressKeys(page, '98');
  await app.captureScene('measurement-add');

  await pressButton(page, 'Save reading');
  await app.captureScene('measurement-invalid');

  await pressKeys(page, '186');
  await pressButton(page, 'Save reading');
  await expect(page.getByText('Please check this reading')).toBeVisible();
  await app.captureScene('measurement-question');

  await pressButton(page, 'Yes, save 186/98 mmHg');
  await expect(page.getByText('Sent as an alert')).toBeVisible();
  await app.captureScene('measurement-advice');
});

test('a dangerous measurement while offline', async ({ page, app, server }) => {
  const patient = await server.createPatient();
  await app.open(patient, 'AddMeasurement', { kind: 'glucose' });
  await pressKeys(page, '48');
  await app.captureScene('measurement-add-glucose');

  await app.setOffline(true);
  await pressButton(page, 'Save reading');
  await expect(page.getByText('Nobody has been told yet')).toBeVisible();
  await app.captureScene('measurement-advice-offline');

  await pressButton(page, 'Done');
  await app.navigate('Vitals');
  await expect(page.getByText('Only on this phone')).toBeVisible();
  await app.captureScene('vitals-unsent-reading');

  await app.failRequests('/measurements', {
    status: 422,
    code: 'invalid_input',
    message: 'Please check the number on your meter.',
  });
  await app.setOffline(false);
  await page.getByRole('button', { name: /^48.*Couldn’t be sent/ }).click();
  await expect(page.getByText('This reading couldn’t be sent')).toBeVisible();
  await app.captureScene('measurement-refused');
});
