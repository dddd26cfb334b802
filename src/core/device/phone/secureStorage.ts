import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../types';

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      // A token refresh can complete after the screen has locked, and must still be stored.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry with key ${key}`);
    }
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
