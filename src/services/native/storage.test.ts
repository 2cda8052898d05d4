import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(clearAllMockStorages);

it('returns null for each missing key', async () => {
  const storage = createStorage('app');
  await storage.setItem('theme', 'dark');

  expect(await storage.getMany(['theme', 'period'])).toEqual({ theme: 'dark', period: null });
});

it('keeps databases separate', async () => {
  await createStorage('installation').setItem('marker', 'true');

  expect(await createStorage('app').getAllKeys()).toEqual([]);
});
