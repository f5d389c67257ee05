import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { createFakePhoto } from '../../dev/fakes/fakePickers';
import { createTestServices } from '../../test/createTestServices';
import { storeManagerMessage } from '../../test/fakes/api/care';
import { abort } from '../../test/fakes/createFakeApi';
import { selectOutboxMessages } from '../store/outboxSlice';

const PATH = '/manager-messages';
const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';

const listDeliveredTexts = api =>
  api.state.managerMessages.map(message => message.text).reverse();
const listUnsent = services => selectOutboxMessages(services.store.getState());

/** Makes the next POST run `handler` instead of the ordinary route. */
const overrideNextPost = (api, handler) => {
  const storeMessage = ({ body }) => storeManagerMessage(api.state, body);
  api.post(PATH, request => {
    api.post(PATH, storeMessage);
    return handler(() => storeMessage(request));
  });
};

const loseNextResponse = api =>
  overrideNextPost(api, storeMessage => {
    storeMessage();
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  });

const queueOffline = async ({ outbox }, ...texts) => {
  onlineManager.setOnline(false);
  for (const text of texts) {
    await outbox.sendMessage(PATH, { text });
  }
};

afterEach(() => jest.useRealTimers());

test('a message sent on reconnection does not overtake the queue when a response is lost', async () => {
  const { services, api } = await createTestServices();
  await queueOffline(services, 'A', 'B');
  loseNextResponse(api);

  onlineManager.setOnline(true);
  await services.outbox.sendMessage(PATH, { text: 'C' });
  await services.outbox.flush();

  expect(listDeliveredTexts(api)).toEqual(['A', 'B', 'C']);
  expect(api.findRequests('POST', PATH).map(({ body }) => body.text)).toEqual([
    'A',
    'A',
    'B',
    'C',
  ]);
  expect(listUnsent(services)).toEqual([]);
});

test('a message keeps its position when its delayed photo is removed', async () => {
  const { services, api } = await createTestServices();
  api.post('/images', () => abort(503, 'unavailable', 'Please try again.'));
  await services.outbox.sendMessage(PATH, {
    text: 'A',
    photoUri: createFakePhoto().uri,
  });
  await services.outbox.sendMessage(PATH, { text: 'B' });

  await services.outbox.removePhoto(listUnsent(services)[0].id);

  expect(listDeliveredTexts(api)).toEqual(['A', 'B']);
});

test('the order and the ids survive a restart after a lost response', async () => {
  const first = await createTestServices();
  await queueOffline(first.services, 'A', 'B');
  loseNextResponse(first.api);
  onlineManager.setOnline(true);
  await first.services.outbox.flush();
  first.services.dispose();

  const { services, api } = await createTestServices(first);
  await services.outbox.sendMessage(PATH, { text: 'C' });
  await services.outbox.flush();

  expect(listDeliveredTexts(api)).toEqual(['A', 'B', 'C']);
});

test.each([429, 500])('a %i is retried by the timer', async status => {
  const { services, api } = await createTestServices();
  await queueOffline(services, 'A', 'B');
  overrideNextPost(api, () => abort(status, 'unavailable', 'Try later.'));
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  await services.outbox.flush();
  expect(listDeliveredTexts(api)).toEqual([]);

  await jest.advanceTimersByTimeAsync(2000);

  expect(listDeliveredTexts(api)).toEqual(['A', 'B']);
});

test('a refused message is kept with its reason and does not block the next one', async () => {
  const { services, api } = await createTestServices();
  await queueOffline(services, 'A', 'chest pain');
  overrideNextPost(api, () => abort(422, 'invalid_input', 'Too long.'));

  onlineManager.setOnline(true);
  await services.outbox.flush();

  expect(listDeliveredTexts(api)).toEqual(['chest pain']);
  expect(listUnsent(services)).toMatchObject([
    { body: { text: 'A' }, refusal: 'Too long.' },
  ]);
});

test('a photo is uploaded once although its message is resent', async () => {
  const { services, api } = await createTestServices();
  loseNextResponse(api);

  await services.outbox.sendMessage(PATH, {
    text: '',
    photoUri: createFakePhoto().uri,
  });
  await services.outbox.flush();

  expect(api.state.images).toHaveLength(1);
  expect(api.state.managerMessages).toMatchObject([
    { image: api.state.images[0] },
  ]);
});

test('after a 401 a message waits for its own account', async () => {
  const { services, api } = await createTestServices();
  const { outbox, session } = services;
  await queueOffline(services, 'A');
  await session.expire();
  onlineManager.setOnline(true);

  await session.signIn({ token: 'other-token', userId: OTHER_USER_ID });
  await outbox.flush();
  expect(listDeliveredTexts(api)).toEqual([]);

  await session.signIn({ token: 'test-token', userId: api.state.profile.id });
  await outbox.flush();
  expect(listDeliveredTexts(api)).toEqual(['A']);
});

test('unsent messages count toward the sign-out warning', async () => {
  const { services } = await createTestServices();

  await queueOffline(services, 'A', 'B');

  expect(await services.session.countUnsentItems()).toBe(2);
});
