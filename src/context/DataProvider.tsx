import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';

import type { TokenStorage } from '@/platform/types';
import { loadIdentity, type Identity } from '@/services/identity';
import { loadQueryClient } from '@/services/queryStorage';
import { loadStore, type AppStore } from '@/store/store';

import { usePlatform } from './PlatformContext';
import { SessionProvider } from './SessionContext';

type DeviceData = { identity: Identity; store: AppStore; queryClient: QueryClient };

async function loadDeviceData(tokenStorage: TokenStorage): Promise<DeviceData> {
  const [identity, store] = await Promise.all([loadIdentity(tokenStorage), loadStore()]);
  return { identity, store, queryClient: await loadQueryClient(identity.credentials?.userId) };
}

/** Loads everything that is stored on the phone, then renders `children`. Uses no network. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const { tokenStorage } = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [deviceData, setDeviceData] = useState<DeviceData>();

  useEffect(() => {
    loadDeviceData(tokenStorage).then(setDeviceData, showBoundary);
  }, [tokenStorage, showBoundary]);

  if (!deviceData) return null;
  return (
    <StoreProvider store={deviceData.store}>
      <QueryClientProvider client={deviceData.queryClient}>
        <SessionProvider identity={deviceData.identity}>{children}</SessionProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
