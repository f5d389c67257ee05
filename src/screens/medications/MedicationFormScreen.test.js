import { screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../../test/buttons';
import {
  buildMedication,
  buildSchedule,
} from '../../../test/fakes/api/medications';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { parseAmount } from '../../components/medications/medicationForm';
import MedicationFormScreen from './MedicationFormScreen';

const { id: MEDICATION_ID, drugId: DRUG_ID } = buildMedication();
const PRESCRIPTION_ID = '00000000-0000-4000-8000-0000000000d4';

const requireDeliveryAnswer = ({ body }) =>
  body.includesDelivery === undefined
    ? abort(409, 'delivery_in_transit', 'On its way.')
    : buildMedication();

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 8, 5) }));

describe('adding a prescribed medicine', () => {
  const renderFormWithTime = async () => {
    const context = await renderScreen(MedicationFormScreen, {
      params: { prescriptionId: PRESCRIPTION_ID, drugId: DRUG_ID },
      setUp: ({ api }) => {
        const { name, instructions, doctorName, unit } = buildMedication();
        api.state.medicationDrafts = [
          {
            drugId: DRUG_ID,
            prescriptionId: PRESCRIPTION_ID,
            name,
            instructions,
            doctorName,
            unit,
            supplyUnits: null,
            isListed: false,
          },
        ];
      },
    });
    await context.user.press(
      await screen.findByRole('radio', { name: 'Every day' }),
    );
    await context.user.press(await findButton('Morning'));
    return context;
  };

  test('the amount is never taken from the dose text', async () => {
    const { api, user } = await renderFormWithTime();

    await user.press(await findButton('Add to my medicines'));

    expect(
      await screen.findByText('Please enter how much you take.'),
    ).toBeOnTheScreen();
    expect(api.findRequests('POST', '/medications')).toEqual([]);
  });

  test('the same ingredient is saved only with an answer', async () => {
    const { api, user, hasGoneBack } = await renderFormWithTime();
    api.post('/medications', ({ body }) =>
      body.sameIngredientAction
        ? buildMedication()
        : abort(409, 'same_ingredient', 'Listed.', {
            medicationNames: ['Norvasc'],
          }),
    );
    await user.type(screen.getByLabelText('Amount at 8:00 am'), '0,5');
    await user.press(await findButton('Add to my medicines'));

    await user.press(await findButton('Yes, replace it'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.findRequests('POST', '/medications')[1].body).toMatchObject({
      sameIngredientAction: 'replace',
      prescriptionId: PRESCRIPTION_ID,
      doseTimes: [{ time: '08:00', units: 0.5 }],
    });
  });

  test('the answers to two questions are sent together', async () => {
    const { api, user, hasGoneBack } = await renderFormWithTime();
    api.post('/medications', ({ body }) =>
      body.sameIngredientAction
        ? requireDeliveryAnswer({ body })
        : abort(409, 'same_ingredient', 'Listed.', {
            medicationNames: ['Norvasc'],
          }),
    );
    await user.type(screen.getByLabelText('Amount at 8:00 am'), '1');
    await user.press(await findButton('Add to my medicines'));

    await user.press(await findButton('Yes, replace it'));
    await user.press(await findButton('No, add it when it comes'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(api.findRequests('POST', '/medications')[2].body).toMatchObject({
      sameIngredientAction: 'replace',
      includesDelivery: false,
    });
  });
});

test('editing an every-few-days plan keeps its days', async () => {
  const recurrence = { intervalDays: 3, startDate: '2027-02-24' };
  const schedules = [buildSchedule(['08:00'], { recurrence })];
  const { api, user, hasGoneBack } = await renderScreen(MedicationFormScreen, {
    params: { medicationId: MEDICATION_ID },
    setUp: context =>
      context.api.state.medications.push(buildMedication({ schedules })),
  });

  await user.press(await findButton('Save changes'));

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(
    api.findRequests('PUT', `/medications/${MEDICATION_ID}`)[0].body.recurrence,
  ).toEqual({
    intervalDays: 3,
    startDate: '2027-03-02',
  });
});

test.each([
  [' 1,5 ', 1.5],
  ['.5', 0.5],
  ['', null],
  ['1,000', NaN],
  ['1e2', NaN],
])('parseAmount reads %j as %p', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});
