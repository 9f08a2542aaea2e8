import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import { isOrderExpired } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';

import { OrderStatusPill } from './OrderStatusPill';

type StudentStatusPillProps = { order: Order; today: string | undefined };

/** Never shows an earlier day's order as received, preparing or ready. */
export function StudentStatusPill({ order, today }: StudentStatusPillProps): ReactNode {
  if (isOrderExpired(order, today)) return <Pill label="Expired" />;
  return <OrderStatusPill status={order.status} />;
}
