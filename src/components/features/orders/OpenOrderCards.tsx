import type { ReactNode } from 'react';

import { useOpenOrders } from '@/hooks/useOpenOrders';

import { OpenOrderCard } from './OpenOrderCard';

/** Renders one card for each open order. The parent sets the gap between them. */
export function OpenOrderCards(): ReactNode {
  return useOpenOrders().map((order) => <OpenOrderCard key={order.id} order={order} />);
}
