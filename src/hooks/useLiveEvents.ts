import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { usePlatform } from '@/context/PlatformContext';
import { useSession } from '@/context/SessionContext';
import { createEventInvalidator } from '@/services/eventInvalidation';
import { subscribeToEvents } from '@/services/events';

import { useIsOnline } from './useIsOnline';

const liveStateListeners = new Set<() => void>();
let isLive = false;

function setIsLive(value: boolean): void {
  isLive = value;
  liveStateListeners.forEach((listener) => listener());
}

function subscribeToLiveState(listener: () => void): () => void {
  liveStateListeners.add(listener);
  return () => liveStateListeners.delete(listener);
}

/** True while the event socket is open and authenticated. */
export function useIsLive(): boolean {
  return useSyncExternalStore(subscribeToLiveState, () => isLive);
}

/** Refetches the queries that the server's events name. */
export function useLiveEvents(): void {
  const { openEventSocket } = usePlatform();
  const { deviceId, credentials, expireToken } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const token = credentials?.token ?? null;

  useEffect(() => {
    // A socket dies silently in the background and offline, so it is replaced after either.
    if (!isOnline || !isForeground) return;

    const invalidateQueries = createEventInvalidator(queryClient);
    return subscribeToEvents({
      openEventSocket,
      deviceId,
      token,
      onEvent: (type) => {
        setIsLive(true);
        invalidateQueries(type);
      },
      onDisconnect: () => setIsLive(false),
      onUnauthorized: () => expireToken(token),
    });
  }, [isOnline, isForeground, queryClient, openEventSocket, deviceId, token, expireToken]);
}
