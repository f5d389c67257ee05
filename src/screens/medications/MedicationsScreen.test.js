import { screen, waitFor } from '@testing-library/react-native';
import { findButton } from '../../../test/buttons';
import { buildMedication } from '../../../test/fakes/api/medications';
import { abort } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import MedicationsScreen from './MedicationsScreen';

const { id: MEDICATION_ID } = buildMedication();
const listSentStatuses = api =>
  api
    .findRequests('PUT', `/medications/${MEDICATION_ID}/dose-record`)
    .map(({ body }) => body.status);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 8, 5) }));

describe('My medicines', () => {
  const renderList = (fields, notificationState) =>
    renderScreen(MedicationsScreen, {
      setUp: ({ api, services }) => {
        api.state.medications = [buildMedication(fields)];
        services.notifications.setState(notificationState);
      },
    });

  test('a due dose is taken in one tap and can be undone', async () => {
    const { api, user } = await renderList();

    await user.press(await findButton('Take: Amlodipine 5 mg, 8:00 am'));
    await user.press(await findButton(/Taken\. Undo/));
    await user.press(await findButton('Yes, undo'));

    await waitFor(() =>
      expect(listSentStatuses(api)).toEqual(['taken', 'undone']),
    );
    expect(screen.getByText('1 tablet · due now')).toBeOnTheScreen();
  });

  test('taking a dose hours early asks first', async () => {
    const { api, user } = await renderList({ times: ['20:00'] });

    await user.press(await findButton(/^Take:/));
    expect(listSentStatuses(api)).toEqual([]);
    await user.press(await findButton('I have taken it'));

    await waitFor(() => expect(listSentStatuses(api)).toEqual(['taken']));
  });

  const renderDoseMovedPastMidnight = () => {
    jest.setSystemTime(new Date(2027, 2, 2, 0, 30));
    const medication = buildMedication({ times: ['00:30'] });
    const takenAt = new Date(2027, 2, 1, 23, 30).toISOString();
    return renderScreen(MedicationsScreen, {
      setUp: ({ api: { state } }) => {
        state.medications = [medication];
        state.doseRecords = [
          {
            medicationId: medication.id,
            doseTimeId: medication.schedules[0].doseTimes[0].id,
            date: '2027-03-01',
            time: '23:30',
            units: 1,
            status: 'taken',
            recordedAt: takenAt,
            takenAt,
          },
        ];
      },
    });
  };

  test('read-aloud warns of a dose soon after the last', async () => {
    const { adapters, user } = await renderDoseMovedPastMidnight();

    await user.press(await findButton('Read aloud'));

    expect(adapters.speech.getState().spokenTexts[0]).toContain(
      'Last taken only 1 hour ago',
    );
  });

  test('a dose moved from 23:30 to 00:30 asks first that night', async () => {
    const { api, user } = await renderDoseMovedPastMidnight();

    await user.press(await findButton(/^Take:/));

    expect(
      await screen.findByText(
        /about 1 hour ago, and your plan leaves 24 hours/,
      ),
    ).toBeOnTheScreen();
    expect(listSentStatuses(api)).toEqual([]);
  });

  test('logging a missed dose does not delay the next one', async () => {
    const { api, user } = await renderList({ times: ['01:00', '08:00'] });

    await user.press(await findButton(/^Took it:/));
    await user.press(await findButton(/^Take:/));

    await waitFor(() =>
      expect(listSentStatuses(api)).toEqual(['taken', 'taken']),
    );
  });

  const takeRefusedDose = async () => {
    const context = await renderList();
    context.api.put('/medications/<medicationId>/dose-record', () =>
      abort(422, 'invalid_input', 'There is no dose on that day.'),
    );
    await context.user.press(await findButton(/^Take:/));
    await screen.findByText('We couldn’t save 1 dose to your account');
    return context;
  };

  test('a refused dose stays taken after its notice is hidden', async () => {
    const { user } = await takeRefusedDose();

    await user.press(await findButton('Hide this'));

    expect(screen.queryByText(/^We couldn’t save/)).toBeNull();
    expect(await findButton(/Taken\. Undo/)).toBeOnTheScreen();
  });

  test('a refused dose can be sent again', async () => {
    const { api, user } = await takeRefusedDose();

    await user.press(await findButton('Try again'));

    await waitFor(() =>
      expect(listSentStatuses(api)).toEqual(['taken', 'taken']),
    );
  });

  test('a missed dose is only logged once the next one is nearer', async () => {
    await renderList({ times: ['01:00', '09:00'] });

    expect(
      await findButton('Took it: Amlodipine 5 mg, 1:00 am'),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Take:/ })).toHaveLength(1);
  });

  test('an answer after midnight is recorded for last night', async () => {
    jest.setSystemTime(new Date(2027, 2, 2, 0, 10));
    const { api, user } = await renderList({ times: ['23:30'] });

    await user.press(await findButton('Took it: Amlodipine 5 mg, 11:30 pm'));

    await waitFor(() => expect(listSentStatuses(api)).toEqual(['taken']));
    expect(api.requests.find(({ body }) => body?.date).body.date).toBe(
      '2027-03-01',
    );
  });

  test('a revoked prescription shows a warning and keeps its doses', async () => {
    await renderList({ isPrescriptionRevoked: true });

    expect(
      await screen.findByText(
        'Dr. Ada Okafor has withdrawn the prescription for Amlodipine 5 mg',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Please ask the doctor/)).toBeOnTheScreen();
    expect(await findButton(/^Take:/)).toBeEnabled();
  });

  test('seven days left offers a filled-in consultation', async () => {
    const { api, user, getOpenedRoute } = await renderList({
      runsOutOn: '2027-03-08',
    });
    const { doctorId, complaint } = api.state.renewal;

    await user.press(await findButton(/^Renew with Dr. Okafor/));

    await waitFor(() =>
      expect(getOpenedRoute()).toEqual({
        name: 'NewConsultation',
        params: { doctorId, complaint },
      }),
    );
  });

  test('eight days left is not running low', async () => {
    await renderList({ runsOutOn: '2027-03-09' });

    await screen.findByText('8 days left');

    expect(screen.queryByText('Running low')).toBeNull();
  });

  test.each([
    [{ permission: 'denied' }, 'Notifications are off'],
    [{ isExactAlarmGranted: false }, 'Reminders may come late'],
  ])('%j shows a notice', async (notificationState, expectedTitle) => {
    await renderList({}, notificationState);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
