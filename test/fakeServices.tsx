import { View } from 'react-native';

import type {
  Credentials,
  PlatformServices,
  Reminders,
  ScannerViewProps,
  TimePickerProps,
  TokenStorage,
} from '@/platform/types';

import type { ControllableServer } from './ControllableServer';
import { noopCrashReporter } from './noopCrashReporter';
import { createInMemoryNetworkServices } from '../dev/in-memory-server/networkServices';
import { createInMemoryReminders } from '../dev/inMemoryReminders';

export type FakeServices = jest.MockedObjectDeep<PlatformServices>;

/** A test scans with `fireEvent(screen.getByTestId('scanner'), 'scan', data)`. */
function FakeScannerView(props: ScannerViewProps) {
  return <View testID="scanner" {...props} />;
}

/** A test picks with `fireEvent(screen.getByTestId('time-picker'), 'confirm', '11:30:00')`. */
function FakeTimePicker(props: TimePickerProps) {
  return <View testID="time-picker" {...props} />;
}

export function createFakeTokenStorage(storedCredentials: Credentials | null = null): TokenStorage {
  return {
    loadCredentials: jest.fn(async () => storedCredentials),
    saveCredentials: jest.fn(async (credentials) => {
      storedCredentials = credentials;
    }),
    deleteCredentials: jest.fn(async () => {
      storedCredentials = null;
    }),
  };
}

function createFakeReminders(): Reminders {
  const reminders = createInMemoryReminders();
  for (const name of Object.keys(reminders)) jest.spyOn(reminders, name as keyof Reminders);
  return reminders;
}

/** Every function is a `jest.fn`. Permissions are granted, and the user cancels each picker. */
export function createFakeServices(server: ControllableServer): FakeServices {
  const { httpClient, openEventSocket } = createInMemoryNetworkServices(server);
  return jest.mocked<PlatformServices>({
    httpClient,
    openEventSocket: jest.fn(openEventSocket),
    connectivity: server.connectivity,
    tokenStorage: createFakeTokenStorage(),
    crashReporter: { recordError: jest.fn(noopCrashReporter.recordError) },
    reminders: createFakeReminders(),
    scanner: { requestPermission: jest.fn(async () => true), ScannerView: FakeScannerView },
    files: {
      pickMenuFile: jest.fn(async () => null),
      pickPhoto: jest.fn(async () => ({ status: 'cancelled' as const })),
      shareCsvFile: jest.fn(async () => undefined),
    },
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    printHtml: jest.fn(async () => undefined),
    keepScreenAwake: jest.fn(() => jest.fn()),
    openSystemSettings: jest.fn(),
    TimePicker: FakeTimePicker,
  });
}
