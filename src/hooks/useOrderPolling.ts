import { POLL_INTERVAL_MS } from '@/services/queryCache';

import { useMyOrders } from './useMyOrders';
import { useOpenOrders } from './useOpenOrders';
import { useUnansweredAttempt } from './usePendingOrder';

/** The fallback for lost events: polls while an order is open, or may be. */
export function useOrderPolling(): void {
  const hasOpenOrder = useOpenOrders().length > 0;
  const hasUnansweredAttempt = useUnansweredAttempt() !== null;
  useMyOrders(hasOpenOrder || hasUnansweredAttempt ? POLL_INTERVAL_MS : undefined);
}
