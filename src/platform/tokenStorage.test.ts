import { getItemAsync } from 'expo-secure-store';

import { secureTokenStorage } from './tokenStorage';

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key: string) => mockItems.get(key) ?? null),
  setItemAsync: async (key: string, value: string) => mockItems.set(key, value),
  deleteItemAsync: async (key: string) => mockItems.delete(key),
}));

const CREDENTIALS = { token: 'session-token', userId: 'user-id' };

it('loads the saved credentials', async () => {
  await secureTokenStorage.saveCredentials(CREDENTIALS);

  expect(await secureTokenStorage.loadCredentials()).toEqual(CREDENTIALS);
});

it('loads null after the credentials are deleted', async () => {
  await secureTokenStorage.saveCredentials(CREDENTIALS);

  await secureTokenStorage.deleteCredentials();

  expect(await secureTokenStorage.loadCredentials()).toBeNull();
});

it('loads null when the stored value cannot be decrypted', async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt the value'));

  expect(await secureTokenStorage.loadCredentials()).toBeNull();
});
