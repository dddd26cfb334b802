import AsyncStorage from '@react-native-async-storage/async-storage';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => ({ password: 'secret' }),
  resetGenericPassword: () => Promise.reject(new Error('The keychain is unavailable')),
  setGenericPassword: async () => ({}),
}));

beforeEach(() => secureStorage.setItem('tokens', 'secret'));

it('reads an entry that it has stored', async () => {
  expect(await secureStorage.getItem('tokens')).toBe('secret');
});

it('ignores an entry of an earlier installation', async () => {
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('tokens')).toBeNull();
});

it('ignores a removed entry that the keychain failed to delete', async () => {
  await expect(secureStorage.removeItem('tokens')).rejects.toThrow('unavailable');

  expect(await secureStorage.getItem('tokens')).toBeNull();
});
