import { createTestServices } from '../../test/createTestServices';
import { abort } from '../../test/fakes/createFakeApi';

const listDisplayedIds = ({ notifications }) =>
  notifications.getState().displayed.map(({ id }) => id);

const sendUnauthorizedRequests = async ({ api, services }) => {
  api.get('/credits', () => abort(401, 'unauthorized', 'Please sign in.'));
  await Promise.allSettled([
    services.http.get('/credits'),
    services.http.get('/credits'),
  ]);
  await services.session.waitForTransitions();
};

test('two concurrent 401 responses display one notification', async () => {
  const context = await createTestServices();

  await sendUnauthorizedRequests(context);

  expect(listDisplayedIds(context.services)).toEqual(['signed-out']);
  expect(context.services.notifications.getState().displayCount).toBe(1);
});

test('the next sign-in removes the notification', async () => {
  const context = await createTestServices();
  await sendUnauthorizedRequests(context);

  await context.services.session.signIn({
    token: 'new-token',
    userId: context.api.state.profile.id,
  });

  expect(listDisplayedIds(context.services)).toEqual([]);
});

test.each([
  ['sign-out', ({ services }) => services.session.signOut()],
  [
    'account deletion',
    ({ services }) =>
      services.session.deleteAccount(async () => {
        // A concurrent request receives a 401 as soon as the account is deleted.
        services.session.expire();
      }),
  ],
])('%s displays no notification', async (_, endSession) => {
  const context = await createTestServices();

  await endSession(context);
  await context.services.session.waitForTransitions();

  expect(context.services.notifications.getState().displayCount).toBe(0);
});
