import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { createFakeSecureStorage } from '../dev/fakes/fakeSecureStorage';
import { createTestServices } from '../test/createTestServices';
import { buildAlert } from '../test/fakes/api/vitals';
import { createFakeApi } from '../test/fakes/createFakeApi';
import { renderSettled } from '../test/renderSettled';
import savedItems from '../test/unversionedStorage.json';
import { MANAGER_THREAD_PATH } from './api/managerChat';
import App from './App';
import { navigationRef } from './navigation/navigationRef';
import { createReadingQueue } from './services/readings/readingQueue';
import { selectDraft } from './store/outboxSlice';
import { openRoute } from './utils/routes';

// `savedItems` is the AsyncStorage that the app wrote at this time, before its store had a version.
const SAVED_AT = new Date('2025-01-13T09:00:00Z');
const SUSPENDED_USER_ID = '00000000-0000-4000-8000-000000000002';

const restoreOffline = async () => {
  jest.useFakeTimers({ now: SAVED_AT, advanceTimers: true });
  await AsyncStorage.setMany(savedItems);
  const secureStorage = createFakeSecureStorage();
  await secureStorage.setItem('sessionToken', 'test-token');
  const api = Object.assign(createFakeApi(), { isReachable: false });
  const context = await createTestServices({
    api,
    adapters: { secureStorage },
    isSignedIn: false,
  });
  onlineManager.setOnline(false);
  return context;
};

afterEach(() => {
  jest.useRealTimers();
});

describe('the storage of an earlier version', () => {
  test.each([
    ['Home', undefined, /Low blood oxygen/],
    ['AlertDetail', { alertId: buildAlert().id }, /87/],
    ['Medications', undefined, /^Taken$/],
    ['MeasurementTrend', { kind: 'blood_pressure' }, /132\/84/],
    ['Encouragements', undefined, /Well done, Mum/],
    ['Cart', undefined, /Aspirin/],
  ])('opens %s offline', async (routeName, params, expectedText) => {
    const { services } = await restoreOffline();
    // The navigators update their state on timers, which would fire outside act().
    jest.useFakeTimers({ now: SAVED_AT });
    await renderSettled(<App services={services} />);

    await act(async () => openRoute(navigationRef, routeName, params));

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(services.crashReporter.getState().errors).toEqual([]);
  });

  test('keeps the unsent message and dose', async () => {
    const { services } = await restoreOffline();

    expect(await services.session.countUnsentItems()).toBe(2);
  });

  test('keeps the queued ring readings', async () => {
    const { api } = await restoreOffline();

    const { body } = await createReadingQueue(api.state.profile.id).peekBatch();

    expect(body.readings).toMatchObject([{ kind: 'hr', value: 72 }]);
  });

  test('keeps the draft of each account apart', async () => {
    const { store, session } = (await restoreOffline()).services;
    const getDraftText = () =>
      selectDraft(store.getState(), MANAGER_THREAD_PATH).text;
    expect(getDraftText()).toBe('My ankles');

    await session.expire();
    await session.signIn({ token: 'other-token', userId: SUSPENDED_USER_ID });

    expect(getDraftText()).toBe('A draft of the other account');
  });
});
