import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../types';

/**
 * iOS keeps keychain entries after an uninstall, but not the app lock's setting. An entry counts
 * only with its marker in the app's own data, so that reinstalling does not bypass the lock.
 */
function getMarkerKey(key: string): string {
  return `keychain.${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
      return null;
    }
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
    await AsyncStorage.setItem(getMarkerKey(key), 'stored');
  },

  async removeItem(key) {
    // Without its marker the entry is unreadable, even if the keychain fails to delete it.
    await AsyncStorage.removeItem(getMarkerKey(key));
    await Keychain.resetGenericPassword({ service: key });
  },
};
