import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import openApi from '../server/openapi.json';
import { createTestServices } from '../test/createTestServices';
import { buildAlert } from '../test/fakes/api/vitals';
import { renderSettled } from '../test/renderSettled';
import App from './App';
import { notificationTargets, stackScreens } from './navigation/areas';
import { navigationRef } from './navigation/navigationRef';
import { TAB_NAMES } from './utils/routes';

const SERVER_KINDS =
  openApi.components.schemas.Notification.properties.kind.enum;
const LOCAL_KINDS = ['dose', 'follow_up', 'ring_battery_low'];

const getRoute = () => navigationRef.getCurrentRoute();

const pressNotification = ({ notifications }, data) =>
  act(async () => {
    await notifications.display({ id: 'pressed', data });
    notifications.pressNotification('pressed');
  });

const launchApp = async prepare => {
  const context = await createTestServices();
  const { queryClient } = context.services;
  queryClient.setQueryData(['config'], context.api.state.config);
  queryClient.setQueryData(['me'], context.api.state.profile);
  await prepare?.(context);
  // The navigators update their state on timers, which would fire outside act().
  jest.useFakeTimers();
  await renderSettled(<App services={context.services} />);
  return context;
};

afterEach(() => {
  jest.useRealTimers();
});

describe('a notification tap', () => {
  test.each([...new Set([...SERVER_KINDS, ...LOCAL_KINDS])])(
    'has an existing route for the kind %s',
    kind => {
      expect([...TAB_NAMES, ...Object.keys(stackScreens)]).toContain(
        notificationTargets[kind]({}).name,
      );
    },
  );

  test('that launches the app opens its screen above Home', async () => {
    await launchApp(({ services }) =>
      pressNotification(services, { kind: 'grant_accepted' }),
    );

    expect(
      navigationRef.getRootState().routes.map(route => route.name),
    ).toEqual(['Tabs', 'Family']);
  });

  test('passes its data to the screen', async () => {
    const alert = buildAlert();
    const { services } = await launchApp(({ api }) =>
      api.state.alerts.push(alert),
    );

    await pressNotification(services, { kind: 'alert', alertId: alert.id });

    expect(getRoute()).toMatchObject({
      name: 'AlertDetail',
      params: { alertId: alert.id },
    });
  });

  test('returns to a tab from a stack screen', async () => {
    const { services } = await launchApp();
    await pressNotification(services, { kind: 'grant_accepted' });

    await pressNotification(services, { kind: 'manager_message' });

    expect(navigationRef.getRootState().routes).toHaveLength(1);
    expect(getRoute().name).toBe('Care');
  });

  test('of an unknown kind stays on the current screen', async () => {
    const { services } = await launchApp();

    await pressNotification(services, { kind: 'from_a_newer_server' });

    expect(getRoute().name).toBe('Home');
  });
});

describe('a render error', () => {
  const launchWithMalformedProfile = () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    return launchApp(({ services, api }) =>
      services.queryClient.setQueryData(['me'], {
        ...api.state.profile,
        name: 42,
      }),
    );
  };

  afterEach(() => console.error.mockRestore());

  test('is reported', async () => {
    const { services } = await launchWithMalformedProfile();

    expect(services.crashReporter.getState().errors).toEqual([
      expect.any(TypeError),
    ]);
  });

  test('shows "Try again", which restarts the app', async () => {
    const { services, api } = await launchWithMalformedProfile();
    services.queryClient.setQueryData(['me'], api.state.profile);

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

test('going offline is announced once', async () => {
  await launchApp();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await act(async () => onlineManager.setOnline(false));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['You’re offline.'],
  ]);
});
