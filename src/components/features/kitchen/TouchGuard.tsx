import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '@/context/useRequiredContext';

import { DOUBLE_TAP_GUARD_MS } from './useTouchDeferredValue';

const TouchGuardContext = createContext<(() => void) | null>(null);

export function TouchGuard({ children }: PropsWithChildren): ReactNode {
  const [isBlocked, setIsBlocked] = useState(false);
  const blockTouches = useCallback(() => setIsBlocked(true), []);

  useEffect(() => {
    if (!isBlocked) return;
    const timeoutId = setTimeout(() => setIsBlocked(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, [isBlocked]);

  return (
    <View
      collapsable={false}
      className="flex-1"
      style={{ pointerEvents: isBlocked ? 'none' : undefined }}
    >
      <TouchGuardContext value={blockTouches}>{children}</TouchGuardContext>
    </View>
  );
}

/**
 * Returns a function that blocks the screen's touches briefly. A control that disappears when
 * pressed calls it, so that the second tap of a double tap cannot change an order.
 */
export function useBlockTouches(): () => void {
  return useRequiredContext(TouchGuardContext, 'TouchGuard');
}
