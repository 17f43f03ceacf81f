import * as SecureStore from 'expo-secure-store';
import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

beforeEach(() => secureStore.setItem('session', 'token'));

test('reads the stored value', async () => {
  expect(await secureStore.getItem('session')).toBe('token');
});

test('reads null after deletion', async () => {
  await secureStore.deleteItem('session');
  expect(await secureStore.getItem('session')).toBeNull();
});

test('restricts the value to this device, from its first unlock', () => {
  const [, , options] = SecureStore.setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY });
});
