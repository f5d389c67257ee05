import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { createTestServices } from '../../test/createTestServices';
import { abort } from '../../test/fakes/createFakeApi';
import { HOUR_MS } from '../utils/timeUnits';

const NOTIFICATION = {
  id: '00000000-0000-4000-8000-0000000000a1',
  kind: 'alert',
  channel: 'alerts',
  title: 'New alert',
  body: 'Open Ringwell.',
  data: { alertId: 'a1' },
  createdAt: '2027-01-12T08:00:00Z',
};

const getDisplayCount = ({ notifications }) =>
  notifications.getState().displayCount;

describe('push', () => {
  test('a socket notification is displayed with its kind', async () => {
    const { services, socket } = await createTestServices();

    socket.emit('notification:new', NOTIFICATION);

    expect(services.notifications.getState().displayed).toMatchObject([
      { channel: 'alerts', data: { kind: 'alert', alertId: 'a1' } },
    ]);
  });

  test('a notification that arrives live and by catch-up is displayed once', async () => {
    const { services, api, socket } = await createTestServices();
    api.state.notifications = [NOTIFICATION];

    await Promise.all([
      services.push.catchUp(),
      services.push.catchUp(),
      socket.emit('notification:new', NOTIFICATION),
    ]);

    expect(getDisplayCount(services)).toBe(1);
  });

  test('a displayed notification is not repeated after a restart', async () => {
    const { services, api, adapters } = await createTestServices();
    api.state.notifications = [NOTIFICATION];
    await services.push.catchUp();

    const restarted = await createTestServices({ api, adapters });
    await restarted.services.push.catchUp();

    expect(getDisplayCount(services)).toBe(1);
  });
});

describe('socket', () => {
  test('a reconnect displays missed notifications', async () => {
    const { services, api, socket } = await createTestServices();
    api.state.notifications = [NOTIFICATION];

    socket.emit('connect');

    await waitFor(() => expect(getDisplayCount(services)).toBe(1));
  });

  test('a reconnect invalidates cached queries', async () => {
    const { services, socket } = await createTestServices();
    services.queryClient.setQueryData(['home'], {});

    socket.emit('connect');

    expect(services.queryClient.getQueryState(['home']).isInvalidated).toBe(
      true,
    );
  });

  test('a connection closed for a revoked session signs the app out', async () => {
    const { services, api, socket } = await createTestServices();
    api.get('/me', () => abort(401, 'unauthorized', 'Please sign in again.'));

    socket.active = false;
    socket.emit('disconnect');

    await waitFor(() =>
      expect(services.session.getState().status).toBe('signedOut'),
    );
  });
});

describe('connectivity', () => {
  afterEach(() => {
    AppState.currentState = 'active';
    jest.useRealTimers();
  });

  test('an unreachable server counts as offline', async () => {
    const { services, api } = await createTestServices();
    api.isReachable = false;

    await expect(services.http.get('/me')).rejects.toMatchObject({
      code: 'network_error',
    });

    await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
  });

  test('in the background, failed requests do not repeat the health check', async () => {
    const { services, api } = await createTestServices();
    const failRequest = () => Promise.reject(new AxiosError('Network Error'));
    api.get('/me', failRequest);
    api.get('/health', failRequest);
    AppState.currentState = 'background';
    jest.useFakeTimers();

    for (let hourIndex = 0; hourIndex < 8; hourIndex += 1) {
      await services.http.get('/me').catch(() => {});
      await jest.advanceTimersByTimeAsync(HOUR_MS);
    }

    expect(api.findRequests('GET', '/health')).toHaveLength(1);
  });

  test('a socket connection ends the offline state', async () => {
    const { socket } = await createTestServices();
    onlineManager.setOnline(false);

    socket.emit('connect');

    await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
  });

  test('one timeout on a healthy server does not count as offline', async () => {
    const { services, api } = await createTestServices();
    api.get('/me', () =>
      Promise.reject(new AxiosError('timeout', 'ECONNABORTED')),
    );

    await expect(services.http.get('/me')).rejects.toMatchObject({
      code: 'timeout',
    });

    await waitFor(() =>
      expect(api.findRequests('GET', '/health')).toHaveLength(1),
    );
    expect(onlineManager.isOnline()).toBe(true);
  });
});
