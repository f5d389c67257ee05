import { screen } from '@testing-library/react-native';
import { findButton } from '../../../test/buttons';
import { DOCTOR } from '../../../test/fakes/api/consult';
import { renderScreen } from '../../../test/renderScreen';
import ConsultScreen from './ConsultScreen';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the Consult tab', () => {
  const profile = { conditions: ['High blood pressure'] };

  test('starts on the area of the patient’s condition', async () => {
    const { getOpenedRoute, user } = await renderScreen(ConsultScreen, {
      profile,
    });

    await user.press(await findButton(/Dr. Ada Okafor/));

    expect(screen.getByRole('radio', { name: 'Blood pressure' })).toBeChecked();
    expect(getOpenedRoute()).toEqual({
      name: 'NewConsultation',
      params: { doctorId: DOCTOR.id },
    });
  });

  test('in large mode the area is chosen in a sheet', async () => {
    const { user } = await renderScreen(ConsultScreen, {
      profile,
      displayMode: 'large',
    });

    await user.press(await findButton(/Change subject/));
    await user.press(await screen.findByRole('radio', { name: 'Heart' }));

    expect(await screen.findByText('Heart doctors')).toBeVisible();
  });

  test('offline, a consultation cannot be started and the banner says so', async () => {
    const { setOnline } = await renderScreen(ConsultScreen, { profile });
    await findButton(/Dr. Ada Okafor/);

    await setOnline(false);

    expect(await findButton(/Dr. Ada Okafor/)).toBeDisabled();
    expect(screen.getByText(/You can start a consultation when/)).toBeVisible();
  });
});
