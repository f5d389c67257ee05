import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from './createStore';
import { selectDraft, selectOutboxMessages } from './outboxSlice';

test('an unversioned state keeps its drafts and unsent messages', async () => {
  const messages = [{ id: 'message-1' }];
  const draftsByThreadPath = { '/manager-messages': 'My ankles' };
  await AsyncStorage.setItem(
    'persist:root',
    JSON.stringify({
      session: JSON.stringify({ userId: 'user-1' }),
      account: JSON.stringify({ outbox: { messages, draftsByThreadPath } }),
      suspendedAccounts: '{}',
      _persist: JSON.stringify({ version: -1, rehydrated: true }),
    }),
  );

  const { store, persistor, rehydrated } = createStore();
  await rehydrated;
  await persistor.flush();

  expect(selectDraft(store.getState(), '/manager-messages')).toEqual({
    text: 'My ankles',
  });
  expect(selectOutboxMessages(store.getState())).toEqual(messages);
});
