import { deviceServices } from '@/platform/device';
import Constants from 'expo-constants';

import { createInMemoryReminders } from './inMemoryReminders';
import type { DevHost } from './types';

export const expoGoHost: DevHost = {
  bundlerHostname: new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname,
  apiUrl: null,
  services: { ...deviceServices, reminders: createInMemoryReminders() },
};
