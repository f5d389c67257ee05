import EncryptedStorage from 'react-native-encrypted-storage';
import { secureStorage } from '../secureStorage';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  removeItem: jest.fn(),
}));

const ITEM_NOT_FOUND = { code: '-25300' };
const INTERACTION_NOT_ALLOWED = { code: '-25308' };

it('resolves the removal of a missing key', async () => {
  EncryptedStorage.removeItem.mockRejectedValue(ITEM_NOT_FOUND);
  await expect(secureStorage.removeItem('token')).resolves.toBeUndefined();
});

it.each(['getItem', 'removeItem'])(
  'rejects %s while the keychain is locked',
  async method => {
    EncryptedStorage[method].mockRejectedValue(INTERACTION_NOT_ALLOWED);
    await expect(secureStorage[method]('token')).rejects.toBe(
      INTERACTION_NOT_ALLOWED,
    );
  },
);
