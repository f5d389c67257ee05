import EncryptedStorage from 'react-native-encrypted-storage';

/** @import {SecureStorage} from '../interfaces' */

// errSecItemNotFound, with which iOS rejects the removal of a missing key.
const ITEM_NOT_FOUND_CODE = '-25300';

/** @type {SecureStorage} */
export const secureStorage = {
  getItem: key => EncryptedStorage.getItem(key),
  setItem: async (key, value) => {
    await EncryptedStorage.setItem(key, value);
  },
  removeItem: async key => {
    try {
      await EncryptedStorage.removeItem(key);
    } catch (error) {
      if (error.code !== ITEM_NOT_FOUND_CODE) {
        throw error;
      }
    }
  },
};
