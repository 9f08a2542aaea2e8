import { useLiveEvents } from '@/hooks/useLiveEvents';
import { useQuerySync } from '@/hooks/useQuerySync';

/** Runs the hooks that work on every screen. As a leaf, its re-renders reach no screen. */
export function AppEffects(): null {
  useQuerySync();
  useLiveEvents();
  return null;
}
