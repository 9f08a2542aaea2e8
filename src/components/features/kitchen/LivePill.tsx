import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import { useIsLive } from '@/hooks/useLiveEvents';

/** "Delayed" means that the event socket is closed, so changes arrive only with the poll. */
export function LivePill({ isStale }: { isStale: boolean }): ReactNode {
  const isLive = useIsLive();
  if (isStale) return <Pill label="Offline" tone="danger" />;
  return isLive ? <Pill label="● Live" tone="success" /> : <Pill label="Delayed" tone="warning" />;
}
