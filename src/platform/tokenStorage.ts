import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { z } from 'zod';

import type { TokenStorage } from './types';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ token: z.string(), userId: z.string() });

export const secureTokenStorage: TokenStorage = {
  async loadCredentials() {
    try {
      const json = await getItemAsync(CREDENTIALS_KEY);
      return json === null ? null : credentialsSchema.parse(JSON.parse(json));
    } catch {
      // Android cannot decrypt the value after its keystore is reset. The user is then a guest.
      return null;
    }
  },
  saveCredentials: (credentials) => setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials)),
  deleteCredentials: () => deleteItemAsync(CREDENTIALS_KEY),
};
