import type { DeviceServices, Reminders } from '@/platform/types';

/** The program that runs the dev entry: a browser or Expo Go. */
export type DevHost = {
  bundlerHostname: string;
  /** Overrides the server's address. */
  apiUrl: string | null;
  services: DeviceServices & { reminders: Reminders };
};
