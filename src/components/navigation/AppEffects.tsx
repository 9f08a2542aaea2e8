import type { ReactNode } from 'react';

import { useRoleChangeToast } from '@/components/features/account/useRoleChangeToast';
import { PendingOrderReconciler } from '@/components/features/checkout/PendingOrderReconciler';
import {
  useOrderStatusToasts,
  useReminderPresses,
} from '@/components/features/orders/useOrderNotifications';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';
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
  useRoleChangeToast();
  useReminderCleanup();
  useReminderPresses();
  useAnnouncement(useIsOnline() ? undefined : 'No connection');
  return <PendingOrderReconciler />;
}
