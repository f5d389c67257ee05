import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { abort } from '../../test/fakes/createFakeApi';
import { notificationShown } from '../store/notificationsSlice';
import { DAY_MS } from '../utils/timeUnits';

const OTHER_ACCOUNT = { token: 'other-token', userId: 'other-user' };

const getShownIds = ({ store }) =>
  store.getState().account.notifications.shownIds;
const getLastAuthorization = api =>
  api.findRequests('GET', '/me').at(-1).headers.Authorization;

const listRevokedTokens = api =>
  api
    .findRequests('POST', '/auth/sign-out')
    .map(request => request.headers.Authorization);

const restartApp = async ({ services, api, adapters }) => {
  await services.persistor.flush();
  services.dispose();
  return createTestServices({ api, adapters, isSignedIn: false });
};

const expireSession = async ({ api, services }) => {
  api.get('/credits', () =>
    abort(401, 'unauthorized', 'Please sign in again.'),
  );
  await services.http.get('/credits').catch(() => {});
  await waitFor(() => expect(services.session.getUserId()).toBeNull());
};

const cacheQueries = async ({ queryClient, session }) => {
  await queryClient.fetchQuery({
    queryKey: ['kept'],
    queryFn: () => 'kept',
    meta: { persist: true },
  });
  await queryClient.fetchQuery({
    queryKey: ['shared'],
    queryFn: () => 'shared',
  });
  await waitFor(
    async () =>
      expect(
        await AsyncStorage.getItem(`queryCache:${session.getUserId()}`),
      ).toContain('kept'),
    { timeout: 5000 },
  );
};

test('the session survives a restart', async () => {
  const { services, api } = await restartApp(await createTestServices());

  await services.http.get('/me');

  expect(getLastAuthorization(api)).toBe('Bearer test-token');
});

test('an unreadable token fails the request without signing out', async () => {
  const context = await createTestServices();
  context.adapters.secureStorage.setState({ isLocked: true });
  const { services, api } = await restartApp(context);

  await expect(services.http.get('/me')).rejects.toMatchObject({
    code: 'token_unreadable',
    isRetryable: true,
  });
  services.secureStorage.setState({ isLocked: false });
  await services.http.get('/me');

  expect(getLastAuthorization(api)).toBe('Bearer test-token');
});

test('a 401 removes the token', async () => {
  const context = await createTestServices();

  await expireSession(context);

  await waitFor(() =>
    expect(context.adapters.secureStorage.getState().items).toEqual({}),
  );
});

test('after a 401, account state returns when the same account signs in', async () => {
  const context = await createTestServices();
  context.services.store.dispatch(notificationShown('first'));
  await expireSession(context);
  const { services, api } = await restartApp(context);

  await services.session.signIn({
    token: 'new-token',
    userId: api.state.profile.id,
  });

  expect(getShownIds(services)).toEqual(['first']);
});

test('after a 401, another account starts with empty account state', async () => {
  const context = await createTestServices();
  context.services.store.dispatch(notificationShown('first'));
  await expireSession(context);

  await context.services.session.signIn(OTHER_ACCOUNT);

  expect(getShownIds(context.services)).toEqual([]);
});

test('a 401 stops account handlers without clearing them', async () => {
  const context = await createTestServices();
  const handler = { clear: jest.fn(), stop: jest.fn() };
  context.services.session.addAccountHandler(handler);

  await expireSession(context);

  await waitFor(() => expect(handler.stop).toHaveBeenCalled());
  expect(handler.clear).not.toHaveBeenCalled();
});

test('a response that arrives after the account changed is rejected', async () => {
  const { services, api } = await createTestServices();
  api.get('/me', async () => {
    await services.session.signIn(OTHER_ACCOUNT);
    return api.state.profile;
  });

  await expect(services.http.get('/me')).rejects.toMatchObject({
    code: 'session_ended',
  });
});

test('only queries that opt in are restored after a restart', async () => {
  const context = await createTestServices();
  await cacheQueries(context.services);

  const { queryClient } = (await restartApp(context)).services;

  expect(queryClient.getQueryData(['kept'])).toBe('kept');
  expect(queryClient.getQueryData(['shared'])).toBeUndefined();
});

test('a query older than 30 days is not restored from a recently written cache', async () => {
  const context = await createTestServices();
  const { queryClient } = context.services;
  queryClient.setQueryDefaults(['old'], { meta: { persist: true } });
  queryClient.setQueryData(['old'], 'old', {
    updatedAt: Date.now() - 29 * DAY_MS,
  });
  await cacheQueries(context.services);
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 2 * DAY_MS);

  const { services } = await restartApp(context);
  clock.mockRestore();

  expect(services.queryClient.getQueryData(['old'])).toBeUndefined();
  expect(services.queryClient.getQueryData(['kept'])).toBe('kept');
});

describe('a cache over the size limit', () => {
  /** Caches each `[name, length, dayCount]`, and returns the names that a restart restores. */
  const listRestoredNames = async entries => {
    const context = await createTestServices();
    const { queryClient } = context.services;
    entries.forEach(([name, length, dayCount]) => {
      queryClient.setQueryDefaults([name], { meta: { persist: true } });
      queryClient.setQueryData([name], 'x'.repeat(length), {
        updatedAt: Date.now() - dayCount * DAY_MS,
      });
    });
    await cacheQueries(context.services);
    const { services } = await restartApp(context);
    return entries
      .map(([name]) => name)
      .filter(name => services.queryClient.getQueryData([name]));
  };

  test('keeps the newest queries that fit', async () => {
    const restoredNames = await listRestoredNames([
      ['small', 100, 3],
      ['older', 600_000, 2],
      ['newer', 600_000, 1],
      ['oversized', 3_000_000, 0],
    ]);

    expect(restoredNames).toEqual(['small', 'newer']);
  });

  test('keeps the medicines, which reminders need, before newer queries', async () => {
    const restoredNames = await listRestoredNames([
      ['medications', 30_000, 2],
      ['trends', 980_000, 1],
    ]);

    expect(restoredNames).toEqual(['medications']);
  });
});

test('sign-out erases the account from storage, offline too', async () => {
  const { services, api } = await createTestServices();
  services.store.dispatch(notificationShown('private-id'));
  await cacheQueries(services);
  api.isReachable = false;

  await services.session.signOut();

  const storedItems = await AsyncStorage.getMany(
    await AsyncStorage.getAllKeys(),
  );
  expect(JSON.stringify(storedItems)).not.toMatch(
    new RegExp(`${api.state.profile.id}|private-id|kept`),
  );
});

test('sign-out revokes the token on the server', async () => {
  const { services, api } = await createTestServices();

  await services.session.signOut();

  expect(listRevokedTokens(api)).toEqual(['Bearer test-token']);
});

test('a token that is signed out offline is revoked when the app is next online', async () => {
  const { services, api, adapters } = await createTestServices();
  api.isReachable = false;
  await services.session.signOut();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));

  api.isReachable = true;
  await services.connectivity.probeIfOffline();

  await waitFor(() =>
    expect(adapters.secureStorage.getState().items).toEqual({}),
  );
  expect(listRevokedTokens(api)).toEqual(['Bearer test-token']);
});

test('a token that is signed out offline is revoked at the next launch', async () => {
  const context = await createTestServices();
  context.api.isReachable = false;
  await context.services.session.signOut();
  context.services.dispose();
  context.api.isReachable = true;

  const { api } = await restartApp(context);

  await waitFor(() =>
    expect(listRevokedTokens(api)).toEqual(['Bearer test-token']),
  );
});

test.each([
  [DAY_MS / 2, 'test-token'],
  [DAY_MS * 2, 'renewed-token'],
])('after %d ms the token in use is %s', async (ageMs, expected) => {
  const { services } = await createTestServices();

  await services.session.renewTokenIfDue(Date.now() + ageMs);

  expect(await services.session.getToken()).toBe(expected);
});
