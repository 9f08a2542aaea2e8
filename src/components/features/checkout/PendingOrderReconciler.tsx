import { useEffect, useState, type ReactNode } from 'react';

import { useIsCreatingOrder } from '@/hooks/useCreateOrder';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useResolvePendingOrder } from '@/hooks/usePendingOrder';
import { hasSameQuantities } from '@/lib/cart/cart';
import { selectCartLines } from '@/store/cartSlice';
import { selectPendingOrder } from '@/store/pendingOrderSlice';
import { useAppSelector } from '@/store/store';

import { RecoveredOrderSheet, type RecoveredOrder } from './RecoveredOrderSheet';

/** Looks for the stored idempotency key among the student's orders. Never sends an order. */
export function PendingOrderReconciler(): ReactNode {
  const { idempotencyKey } = useAppSelector(selectPendingOrder);
  const lines = useAppSelector(selectCartLines);
  const orders = useMyOrders().data;
  const isCreatingOrder = useIsCreatingOrder();
  const resolvePendingOrder = useResolvePendingOrder();
  const [recovered, setRecovered] = useState<RecoveredOrder | null>(null);

  // A live event can deliver the order before the response to the request in flight does.
  const isSearching = idempotencyKey !== null && !isCreatingOrder && recovered === null;
  const order = orders?.find((candidate) => candidate.idempotencyKey === idempotencyKey);
  if (isSearching && order) {
    const isCartRetained = lines.length > 0 && !hasSameQuantities(lines, order.lines);
    setRecovered({ order, isCartRetained });
  }

  useEffect(() => {
    if (!recovered) return;
    resolvePendingOrder(recovered.order, { shouldClearCart: !recovered.isCartRetained });
  }, [recovered, resolvePendingOrder]);

  return recovered && <RecoveredOrderSheet {...recovered} onClose={() => setRecovered(null)} />;
}
