import type { TokenStorage } from '@/platform/types';

const CREDENTIALS_KEY = 'credentials';

export const browserTokenStorage: TokenStorage = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  saveCredentials: async (credentials) =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
