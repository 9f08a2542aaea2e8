import { onlineManager } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePlatform } from '@/context/PlatformContext';
import { useSession } from '@/context/SessionContext';
import { type ApiClient, createApiClient } from '@/services/apiClient';

/** Returns a client that calls the API as the current user or guest. */
export function useApiClient(): ApiClient {
  const { httpClient, connectivity } = usePlatform();
  const { deviceId, credentials, expireToken } = useSession();
  const token = credentials?.token ?? null;

  return useMemo(
    () =>
      createApiClient({
        httpClient,
        deviceId,
        token,
        onResponse: () => onlineManager.setOnline(true),
        onConnectionError: () => {
          onlineManager.setOnline(false);
          connectivity.refresh();
        },
        onUnauthorized: () => expireToken(token),
      }),
    [httpClient, connectivity, deviceId, token, expireToken],
  );
}
