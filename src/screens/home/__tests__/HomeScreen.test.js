import { act, screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import { findButton } from '../../../../test/buttons';
import { buildAlert, EMPTY_VITALS } from '../../../../test/fakes/api/vitals';
import { renderScreen } from '../../../../test/renderScreen';
import { DAY_MS } from '../../../utils/timeUnits';
import HomeScreen from '../HomeScreen';

const buildVitals = (ageMs = 0) => {
  const at = new Date(Date.now() - ageMs).toISOString();
  const latest = { at, status: 'in_range', sparkline: [70, null, 72] };
  return {
    ...EMPTY_VITALS,
    ring: { lastSyncAt: at, battery: 82 },
    hr: { ...latest, value: 72 },
    spo2: { ...latest, value: 96 },
    lastNight: {
      startAt: new Date(Date.parse(at) - DAY_MS / 3).toISOString(),
      endAt: at,
      minutesAsleep: 422,
      stageMinutes: { awake: 26, light: 233, deep: 88, rem: 101 },
    },
  };
};

const ALERTED_RELATIVE = {
  ownerId: '7c9e6679-7425-40de-944b-e07fc1f90ae7',
  name: 'Edith Baum',
  timeZone: 'UTC',
  scopes: ['alerts'],
  lastReadingAt: null,
  openAlertCount: 1,
  acknowledgedAlertCount: 0,
};

const buildAlerts = kinds =>
  kinds.map(kind => buildAlert({ kind, id: createUuid() }));

const renderHome = ({
  vitals = buildVitals(),
  alerts = [],
  sharedPatients = [],
  ...options
} = {}) =>
  renderScreen(HomeScreen, {
    setUp: ({ api }) =>
      Object.assign(api.state, { vitals, alerts, sharedPatients }),
    ...options,
  });

test('a patient without a ring is offered pairing', async () => {
  const { user, getOpenedRoute } = await renderHome({ vitals: EMPTY_VITALS });

  await user.press(await findButton('Pair your ring'));

  expect(getOpenedRoute().name).toBe('RingPairing');
});

test('a card opens its trend', async () => {
  const { user, getOpenedRoute } = await renderHome();

  await user.press(await findButton(/^Blood oxygen: 96 percent/));

  expect(getOpenedRoute()).toEqual({
    name: 'Vitals',
    params: { kind: 'spo2' },
  });
});

test('values from an earlier day are not shown as normal or as last night', async () => {
  await renderHome({ vitals: buildVitals(2 * DAY_MS) });

  expect(await screen.findAllByText(/^Old reading.*days ago$/)).toHaveLength(2);
  expect(screen.queryByText(/In range/)).toBeNull();
  expect(screen.getByText('No sleep recorded')).toBeOnTheScreen();
});

test('an unsent reading replaces the server value while offline', async () => {
  const { services, setOnline } = await renderHome({
    vitals: buildVitals(1000),
  });
  await findButton(/^Blood oxygen: 96/);
  await setOnline(false);

  act(() => services.ring.emitLowSpo2());

  expect(await findButton(/^Blood oxygen: 88 .* Low\.$/)).toBeOnTheScreen();
  expect(await findButton(/^Heart rate: 72/)).toBeOnTheScreen();
});

test('an open alert is counted on the bell and opens from its banner', async () => {
  const alert = buildAlert();
  const { user, getOpenedRoute } = await renderHome({ alerts: [alert] });

  await user.press(await screen.findByText(/^Down to 87%/));

  expect(await findButton('Alerts, 1')).toBeOnTheScreen();
  expect(getOpenedRoute().params).toEqual({ alertId: alert.id });
});

test('large mode keeps three tiles and shows an alert on its tile', async () => {
  await renderHome({ displayMode: 'large', alerts: [buildAlert()] });

  expect(await findButton(/^Blood oxygen: 96 .* Was low/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('home-tile')).toHaveLength(3);
  expect(screen.queryByText(/^Down to/)).toBeNull();
});

test.each([
  [['no_data'], 'No readings from the ring', 'AlertDetail'],
  [['hr_high', 'hr_low'], 'Low heart rate', 'AlertDetail'],
  [['spo2_low', 'glucose_low', 'no_data'], '3 alerts need attention', 'Alerts'],
])(
  'in large mode, alerts %j show the line "%s"',
  async (kinds, title, routeName) => {
    const { user, getOpenedRoute } = await renderHome({
      displayMode: 'large',
      alerts: buildAlerts(kinds),
    });

    await user.press(await findButton(title));

    expect(getOpenedRoute().name).toBe(routeName);
  },
);

test('large mode shows a ring problem as one line', async () => {
  const { services } = await renderHome({ displayMode: 'large' });

  act(() =>
    services.ring.setState({ battery: { percent: 9, isCharging: false } }),
  );

  expect(await findButton('Charge your ring')).toBeOnTheScreen();
  expect(screen.queryByText(/Its battery/)).toBeNull();
});

test('large mode shows the alert of a followed relative', async () => {
  await renderHome({
    displayMode: 'large',
    sharedPatients: [ALERTED_RELATIVE],
  });

  expect(await findButton('Edith has 1 new alert')).toBeOnTheScreen();
});

test('a follower’s bell opens the alerts of her relative', async () => {
  const { user, getOpenedRoute } = await renderHome({
    vitals: EMPTY_VITALS,
    sharedPatients: [ALERTED_RELATIVE],
  });

  await user.press(await findButton('Alerts, 1'));

  expect(getOpenedRoute()).toEqual({
    name: 'Alerts',
    params: { ownerId: ALERTED_RELATIVE.ownerId },
  });
});

test('a follower without an invitation shares a request with her number', async () => {
  const { user, services } = await renderHome({
    vitals: EMPTY_VITALS,
    profile: { isViewerOnly: true, phone: '+12025550102' },
  });

  await user.press(await findButton('Ask my relative'));

  expect(services.share.getState().sharedItems).toMatchObject([
    { message: expect.stringContaining('+1 202 555 0102') },
  ]);
});

test('read-aloud speaks the alert first and then each value', async () => {
  const { user, services } = await renderHome({ alerts: [buildAlert()] });
  const speak = jest.spyOn(services.speech, 'speak');

  await user.press(await findButton('Read aloud'));

  expect(speak).toHaveBeenCalledWith(
    expect.stringMatching(
      /^Alert: Low blood oxygen.*72 beats per minute.*96 percent.*7 hours 2 minutes\.$/,
    ),
  );
});
