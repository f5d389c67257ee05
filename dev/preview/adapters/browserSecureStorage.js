import { createFakeSecureStorage } from '../../fakes/fakeSecureStorage';

/** @import {SecureStorage} from '../../../src/services/interfaces' */

const STORAGE_KEY = 'preview:secureStorage';

/** @returns {SecureStorage} The stand-in, persisted unencrypted in localStorage. */
export const createBrowserSecureStorage = () => {
  const storage = createFakeSecureStorage();
  const { localStorage } = window;
  storage.setState({
    items: JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  });
  storage.subscribe(() =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(storage.getState().items)),
  );
  return storage;
};
