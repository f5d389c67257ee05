import { act, screen } from '@testing-library/react-native';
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

const renderHome = ({ vitals = buildVitals(), alerts = [], ...options } = {}) =>
  renderScreen(HomeScreen, {
    setUp: ({ api }) => Object.assign(api.state, { vitals, alerts }),
    ...options,
  });

const findButton = name => screen.findByRole('button', { name });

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
