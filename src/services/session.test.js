import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { abort } from '../../test/fakes/createFakeApi';
import { notificationShown } from '../store/notificationsSlice';

const DAY_MS = 24 * 60 * 60_000;
const OTHER_ACCOUNT = { token: 'other-token', userId: 'other-user' };

const getShownIds = ({ store }) =>
  store.getState().account.notifications.shownIds;
const getLastAuthorization = api =>
  api.findRequests('GET', '/me').at(-1).headers.Authorization;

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

  expect(
    api.findRequests('POST', '/auth/sign-out')[0].headers.Authorization,
  ).toBe('Bearer test-token');
});

test.each([
  [DAY_MS / 2, 'test-token'],
  [DAY_MS * 2, 'renewed-token'],
])('after %d ms the token in use is %s', async (ageMs, expected) => {
  const { services } = await createTestServices();

  await services.session.renewTokenIfDue(Date.now() + ageMs);

  expect(await services.session.getToken()).toBe(expected);
});
