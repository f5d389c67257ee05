import { screen } from '@testing-library/react-native';
import { findButton } from '../../../test/buttons';
import {
  buildMedication,
  buildSchedule,
} from '../../../test/fakes/api/medications';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { listDoses } from '../../utils/doses';
import MedicationDetailScreen from './MedicationDetailScreen';

const { id: MEDICATION_ID } = buildMedication();
const requireDeliveryAnswer = ({ body }) =>
  body.includesDelivery === undefined
    ? abort(409, 'delivery_in_transit', 'On its way.')
    : buildMedication();

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 8, 5) }));

test('the next dose of an every-other-day plan is never one that was taken', async () => {
  const recurrence = { intervalDays: 2, startDate: '2027-03-01' };
  const medication = buildMedication({
    schedules: [buildSchedule(['08:00'], { recurrence })],
  });
  const [dose] = listDoses(
    { medications: [medication], records: [] },
    '2027-03-01',
    '2027-03-01',
  );

  await renderScreen(MedicationDetailScreen, {
    params: { medicationId: MEDICATION_ID },
    setUp: ({ api, services }) => {
      api.state.medications = [medication];
      return services.doseLog.recordDose(dose, 'taken');
    },
  });

  expect(await screen.findByText('Wednesday')).toBeOnTheScreen();
});

test('a count during shipping is saved with the answer about the delivery', async () => {
  const { api, user } = await renderScreen(MedicationDetailScreen, {
    params: { medicationId: MEDICATION_ID },
    setUp: context => context.api.state.medications.push(buildMedication()),
  });
  api.put('/medications/<medicationId>/supply', requireDeliveryAnswer);
  await user.press(await findButton('Count what I have'));
  await user.type(
    await screen.findByLabelText(/^How much do you have now/),
    '33',
  );
  await user.press(await findButton('Save count'));

  await user.press(await findButton('Yes, it has arrived'));

  await screen.findByText('Your count is saved');
  expect(
    api.findRequests('PUT', `/medications/${MEDICATION_ID}/supply`)[1].body,
  ).toEqual({ supplyUnits: 33, includesDelivery: true });
});
