import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False after a request got no answer or the phone lost its network, until either recovers. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
