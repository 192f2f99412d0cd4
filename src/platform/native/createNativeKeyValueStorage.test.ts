import { createNativeKeyValueStorage } from './createNativeKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('returns the stored value', async () => {
  const storage = createNativeKeyValueStorage();

  await storage.setItem('settings', '{}');

  expect(await storage.getItem('settings')).toBe('{}');
});

it('returns null for a removed key', async () => {
  const storage = createNativeKeyValueStorage();
  await storage.setItem('settings', '{}');

  await storage.removeItem('settings');

  expect(await storage.getItem('settings')).toBeNull();
});
