import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { findButton } from '../../../../test/buttons';
import { buildAlert } from '../../../../test/fakes/api/vitals';
import { abort } from '../../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import AlertDetailScreen from '../AlertDetailScreen';
import AlertsScreen from '../AlertsScreen';

const OWNER_ID = '7c2f1d64-5a0b-4e39-8c17-b3d9e6a45f01';
const ALERT = buildAlert({ at: '2020-03-10T03:00:00Z' });

const renderDetail = ({ ownerId, setUp, ...options } = {}) =>
  renderScreen(AlertDetailScreen, {
    params: { alertId: ALERT.id, ownerId },
    setUp: context => {
      context.api.state.alerts = [{ ...ALERT }];
      setUp?.(context);
    },
    ...options,
  });

describe('the patient', () => {
  test('acknowledges an alert', async () => {
    const { user } = await renderDetail();

    await user.press(await findButton('Acknowledge'));

    expect(await screen.findByText('You acknowledged this')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });

  test('is told when acknowledging fails', async () => {
    const { user } = await renderDetail({
      setUp: ({ api }) =>
        api.post('/alerts/<alertId>/acknowledge', () =>
          abort(503, 'unavailable', 'Ringwell is busy right now.'),
        ),
    });

    await user.press(await findButton('Acknowledge'));

    expect(await screen.findByText(/Ringwell is busy/)).toBeOnTheScreen();
  });

  test('hears the advice read aloud with the alert', async () => {
    const { user, adapters } = await renderDetail();
    await screen.findByText('Check again');

    await user.press(await findButton('Read aloud'));

    expect(adapters.speech.getState().spokenTexts[0]).toMatch(
      /^Your blood oxygen was low\..*87 percent.*Sit still/,
    );
  });

  test('asks the manager about an alert', async () => {
    const { user, getOpenedRoute } = await renderDetail();

    await user.press(await findButton('Ask manager'));

    expect(getOpenedRoute()).toEqual({
      name: 'Care',
      params: { section: 'chat', alertId: ALERT.id },
    });
  });

  test('reads an alert cached by Home and calls the emergency number while offline', async () => {
    const { user } = await renderDetail({
      isOnline: false,
      setUp: ({ services }) =>
        services.queryClient.setQueryData(['home'], { openAlerts: [ALERT] }),
    });

    await user.press(await findButton(/Call 911$/));

    expect(screen.getByText('Your blood oxygen was low')).toBeOnTheScreen();
    expect(Linking.openURL).toHaveBeenCalledWith('tel:911');
  });

  test('sees her limits and who set them', async () => {
    await renderScreen(AlertsScreen, {
      setUp: ({ api }) =>
        Object.assign(api.state.alertLimits, {
          spo2Low: 88,
          setByName: 'Dr. Ada Okafor',
          setAt: ALERT.at,
        }),
    });

    expect(await screen.findByText(/^Under 88%/)).toBeOnTheScreen();
    expect(screen.getByText(/by Dr. Ada Okafor/)).toBeOnTheScreen();
  });
});

describe('a withdrawn alert', () => {
  const WITHDRAWN_ALERT = {
    ...ALERT,
    kind: 'bp_high',
    state: 'acknowledged',
    value: 231,
    secondaryValue: 85,
    withdrawnAt: ALERT.at,
  };

  test('is listed without its value', async () => {
    await renderScreen(AlertsScreen, {
      setUp: ({ api }) => api.state.alerts.push(WITHDRAWN_ALERT),
    });

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
    expect(screen.queryByText(/231|Very high/)).toBeNull();
  });

  test.each([
    [{ value: 131, secondaryValue: 85 }, /^231\/85 mmHg was corrected to 131/],
    [{}, /^231\/85 mmHg was corrected on/],
    [{ isDeletion: true }, /^231\/85 mmHg was deleted on/],
  ])('shows the correction %j to a viewer', async (fields, expectedText) => {
    const correction = {
      correctedAt: ALERT.at,
      isDeletion: false,
      previousValue: 231,
      previousSecondaryValue: 85,
      value: null,
      secondaryValue: null,
      ...fields,
    };
    await renderDetail({
      ownerId: OWNER_ID,
      setUp: ({ api }) => {
        api.state.alerts = [WITHDRAWN_ALERT];
        api.state.alertContext = { corrections: [correction] };
      },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText(/no longer applies/)).toBeOnTheScreen();
    expect(screen.queryByText(/has not acknowledged/)).toBeNull();
  });
});

describe('a family viewer', () => {
  test('can only call the patient', async () => {
    const { user } = await renderDetail({ ownerId: OWNER_ID });
    await screen.findByText('Ruth’s blood oxygen was low');

    await user.press(await findButton('Call Ruth'));

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550101');
    expect(
      screen.queryByRole('button', { name: /Acknowledge|Ask manager|911/ }),
    ).toBeNull();
  });

  test('reads the time in the patient’s zone', async () => {
    await renderDetail({
      ownerId: OWNER_ID,
      setUp: ({ api }) => {
        api.state.sharedPatient.timeZone = 'Asia/Kathmandu';
      },
    });

    expect(await screen.findByText(/at 8:45 am, and went/)).toBeOnTheScreen();
  });

  test('is recorded as having seen the alert', async () => {
    const { api } = await renderDetail({ ownerId: OWNER_ID });
    const path = `/shared-patients/${OWNER_ID}/alerts/${ALERT.id}/seen`;

    await waitFor(() => expect(api.findRequests('POST', path)).toHaveLength(1));
  });

  test('opens an alert from the patient’s list', async () => {
    const { user, getOpenedRoute } = await renderScreen(AlertsScreen, {
      params: { ownerId: OWNER_ID },
      setUp: ({ api }) => api.state.alerts.push(ALERT),
    });

    await user.press(await screen.findByText('Low blood oxygen'));

    expect(getOpenedRoute().params).toEqual({
      alertId: ALERT.id,
      ownerId: OWNER_ID,
    });
  });
});
