import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { CartLine } from '@/lib/cart/cart';
import type { PlatformServices } from '@/platform/types';
import type { Role } from '@/services/generated';
import { DEVICE_ID_STORAGE_KEY } from '@/services/identity';
import { buildAccountQueryKey } from '@/services/queryKeys';
import { saveQueryData } from '@/services/queryStorage';
import { addCartLine } from '@/store/cartSlice';
import { updatePreferences, type Preferences } from '@/store/preferencesSlice';
import { loadStore } from '@/store/store';

import { mockAppState } from './appState';
import { ControllableServer } from './ControllableServer';
import { DEVICE_ID } from './factories';
import { createFakeServices, type FakeServices } from './fakeServices';
import { buildNavigationState, type RouteName } from './navigationState';
import { flushUpdates } from './timers';

type LaunchOptions = { route?: RouteName; params?: object };

export type RenderAppOptions = LaunchOptions & {
  /** Starts signed in as the demo login that has this role. The default is a guest. */
  role?: Role;
  cartLines?: CartLine[];
  preferences?: Partial<Preferences>;
  /** Sets the server's and the device's clocks. */
  now?: string;
  /** A server whose data or stubs the test has already arranged. */
  server?: ControllableServer;
  services?: Partial<PlatformServices>;
};

async function storeSession(server: ControllableServer, services: PlatformServices, role: Role) {
  const credentials = server.createCredentials(role);
  await services.tokenStorage.saveCredentials(credentials);

  // Staff routes exist at launch only if the account is cached.
  await saveQueryData(
    buildAccountQueryKey(credentials.userId),
    server.usersByToken.get(credentials.token),
  );
}

async function storeState(cartLines: CartLine[], preferences: Partial<Preferences>) {
  const store = await loadStore();
  cartLines.forEach((line) => store.dispatch(addCartLine(line)));
  store.dispatch(updatePreferences(preferences));
}

async function launchApp(services: PlatformServices, { route = 'Home', params }: LaunchOptions) {
  // These are module state, which a new process would not inherit.
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  mockAppState();

  render(<App services={services} initialNavigationState={buildNavigationState(route, params)} />);
  await flushUpdates();
}

/** Renders the whole app, and resolves once its first requests have been answered. */
export async function renderApp({
  role,
  cartLines = [],
  preferences = {},
  now,
  server = new ControllableServer(),
  services: serviceOverrides,
  ...launchOptions
}: RenderAppOptions = {}) {
  const services = { ...createFakeServices(server), ...serviceOverrides } as FakeServices;
  if (now) server.setTime(now);
  await AsyncStorage.setItem(DEVICE_ID_STORAGE_KEY, DEVICE_ID);
  await storeState(cartLines, preferences);
  if (role) await storeSession(server, services, role);
  await launchApp(services, launchOptions);

  /** Terminates the app and launches it on the same storage, services and server. */
  async function restartApp(options: LaunchOptions = launchOptions) {
    screen.unmount();
    await launchApp(services, options);
  }

  return { server, services, restartApp };
}
