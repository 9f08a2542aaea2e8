import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Credentials, TokenStorage } from '@/platform/types';

export const DEVICE_ID_STORAGE_KEY = 'deviceId';

export type Identity = { deviceId: string; credentials: Credentials | null };

/** Loads the device id and the stored credentials, and generates the id at first launch. */
export async function loadIdentity(tokenStorage: TokenStorage): Promise<Identity> {
  const storedDeviceId = z.guid().safeParse(await AsyncStorage.getItem(DEVICE_ID_STORAGE_KEY));
  if (storedDeviceId.success) {
    return { deviceId: storedDeviceId.data, credentials: await tokenStorage.loadCredentials() };
  }

  // iOS keeps SecureStore across a reinstall, so a token found now belongs to an earlier install.
  await tokenStorage.deleteCredentials();
  const deviceId = randomUUID();
  await AsyncStorage.setItem(DEVICE_ID_STORAGE_KEY, deviceId);
  return { deviceId, credentials: null };
}
