import type { ReactNode } from 'react';

import { PendingOrderReconciler } from '@/components/features/checkout/PendingOrderReconciler';
import {
  useOrderStatusToasts,
  useReminderPresses,
} from '@/components/features/orders/useOrderNotifications';
import { useLiveEvents } from '@/hooks/useLiveEvents';
import { useOrderPolling } from '@/hooks/useOrderPolling';
import { useQuerySync } from '@/hooks/useQuerySync';
import { useReminderCleanup } from '@/hooks/useReminders';

/** Runs the hooks that work on every screen. As a leaf, its re-renders reach no screen. */
export function AppEffects(): ReactNode {
  useQuerySync();
  useLiveEvents();
  useOrderPolling();
  useOrderStatusToasts();
  useReminderCleanup();
  useReminderPresses();
  return <PendingOrderReconciler />;
}
