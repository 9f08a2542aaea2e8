import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider as StoreProvider } from 'react-redux';

import { loadIdentity, type Identity } from '@/services/identity';
import { loadQueryClient, saveQueriesOnChange } from '@/services/queryCache';
import { loadStore, type AppStore } from '@/store/store';

import { usePlatform } from './PlatformContext';
import { SessionProvider } from './SessionContext';

type DeviceData = { identity: Identity; store: AppStore; queryClient: QueryClient };

/** Loads everything that is stored on the phone, then renders `children`. Uses no network. */
export function DataProvider({ children }: PropsWithChildren): ReactNode {
  const { tokenStorage } = usePlatform();
  const { showBoundary } = useErrorBoundary();
  const [deviceData, setDeviceData] = useState<DeviceData>();

  useEffect(() => {
    Promise.all([loadIdentity(tokenStorage), loadStore(), loadQueryClient()])
      .then(([identity, store, queryClient]) => setDeviceData({ identity, store, queryClient }))
      .catch(showBoundary);
  }, [tokenStorage, showBoundary]);

  useEffect(() => deviceData && saveQueriesOnChange(deviceData.queryClient), [deviceData]);

  if (!deviceData) return null;
  return (
    <StoreProvider store={deviceData.store}>
      <QueryClientProvider client={deviceData.queryClient}>
        <SessionProvider identity={deviceData.identity}>{children}</SessionProvider>
      </QueryClientProvider>
    </StoreProvider>
  );
}
