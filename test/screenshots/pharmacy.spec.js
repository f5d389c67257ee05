import { expect, test } from '../playwright/fixtures';
import {
  fillCart,
  findDrug,
  prescribeLines,
  searchMedicines,
} from '../playwright/pharmacy';

const LONG_NAME_QUERY = 'amlodipine valsartan hydrochlorothiazide';

test('pharmacy tab', async ({ page, app, server }) => {
  await app.open(
    await server.createPatient({ seeds: ['consultations', 'orders'] }),
    'Pharmacy',
  );
  await expect(page.getByText('Buy again')).toBeVisible();
  await app.captureScene('pharmacy');
});

test('pharmacy search', async ({ page, app, server }) => {
  const patient = await server.createPatient();
  const drug = await findDrug(server, patient, 'metformin 500');
  await prescribeLines(server, patient, [{ drug, qty: 2 }]);
  await app.open(patient, 'Pharmacy');
  await fillCart(app, [{ drug, qty: 2 }]);

  await searchMedicines(page, 'metforman');
  await expect(page.getByText('Showing results for')).toBeVisible();
  await app.captureScene('pharmacy-search');

  await searchMedicines(page, LONG_NAME_QUERY);
  await expect(page.getByText(/^Exforge HCT/).first()).toBeVisible();
  await app.captureScene('pharmacy-search-long-names');

  await searchMedicines(page, 'blood pressure');
  await expect(page.getByText('No medicine found')).toBeVisible();
  await app.captureScene('pharmacy-search-empty');
});

test('pharmacy without results from the server', async ({
  page,
  app,
  server,
}) => {
  await app.stallRequests('/drugs?*');
  await app.open(await server.createPatient(), 'Pharmacy');
  await expect(page.getByRole('radio', { name: 'Diabetes' })).toBeVisible();
  await app.captureScene('pharmacy-loading');

  await app.failRequests('/drugs?*');
  await searchMedicines(page, 'aspirin');
  await expect(page.getByText('We couldn’t load the medicines')).toBeVisible();
  await app.captureScene('pharmacy-error');

  await app.setOffline(true);
  await searchMedicines(page, 'metformin');
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await app.captureScene('pharmacy-offline');
});

const DETAIL_SCENES = {
  'drug-detail': 'aspirin 81',
  'drug-detail-prescribed': 'amlodipine 5',
  'drug-detail-long-name': LONG_NAME_QUERY,
  'drug-detail-controlled': 'tramadol',
};

Object.entries(DETAIL_SCENES).forEach(([sceneName, query]) => {
  test(sceneName, async ({ page, app, server }) => {
    const patient = await server.createPatient({ seeds: ['consultations'] });
    const drug = await findDrug(server, patient, query);
    await app.open(patient, 'DrugDetail', { drugId: drug.id });
    await fillCart(app, [
      { drug: await findDrug(server, patient, 'amlodipine 5'), qty: 2 },
    ]);
    await expect(page.getByText('About this medicine')).toBeVisible();
    await app.captureScene(sceneName);
  });
});

test('addresses', async ({ page, app, server }) => {
  await app.open(await server.createPatient(), 'Addresses');
  await expect(page.getByText('No address yet')).toBeVisible();
  await app.captureScene('addresses-empty');

  await page.getByRole('button', { name: 'Add an address' }).click();
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByText('Enter the town or city.')).toBeVisible();
  await app.captureScene('address-form-errors');

  await app.failRequests('/addresses');
  await page
    .getByLabel('Who receives it')
    .fill('Wilhelmina Featherstonehaugh-Adler');
  await page
    .getByLabel('Street address')
    .fill('Flat 12, 1400 Massachusetts Avenue');
  await page.getByLabel('Town or city').fill('Springfield');
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await app.captureScene('address-form-failed');
});

test('address book', async ({ page, app, server }) => {
  await app.open(
    await server.createPatient({ seeds: ['address'] }),
    'Addresses',
  );
  await expect(page.getByText('Usual address')).toBeVisible();
  await app.captureScene('addresses');

  await page.getByRole('button', { name: /14 Maple Court/ }).click();
  await page.getByRole('button', { name: 'Delete this address' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScene('address-delete');
});
