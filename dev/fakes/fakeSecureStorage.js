import { createObservable } from '../../src/services/createObservable';

/** @import {SecureStorage} from '../../src/services/interfaces' */

/**
 * With `isLocked` set, every call rejects, as on an iPhone before first unlock.
 * @returns {SecureStorage} The stand-in.
 */
export const createFakeSecureStorage = () => {
  const state = createObservable({ items: {}, isLocked: false });

  const readItems = () => {
    const { items, isLocked } = state.getState();
    if (isLocked) {
      throw new Error('Secure storage is unreadable: isLocked is true.');
    }
    return { ...items };
  };

  return {
    ...state,
    getItem: async key => readItems()[key] ?? null,
    setItem: async (key, value) =>
      state.setState({ items: { ...readItems(), [key]: value } }),
    removeItem: async key => {
      const items = readItems();
      delete items[key];
      state.setState({ items });
    },
  };
};
