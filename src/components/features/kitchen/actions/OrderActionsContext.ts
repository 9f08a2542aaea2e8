import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { GroupActionName } from '@/lib/groupActions';
import type { OrderGroup } from '@/lib/orderListRows';
import type { Order } from '@/services/generated';

/** A sheet holds its orders as staff saw them. `listOrders` are those of the group's whole list. */
export type OrderSheet =
  | { name: 'orderMenu' | 'payment' | 'cancel' | 'noShow' | 'collectUnpaid'; order: Order }
  | { name: 'print'; periodOrders: Order[] }
  | { name: 'groupMenu'; group: OrderGroup; listOrders: Order[] }
  | { name: 'groupAction'; actionName: GroupActionName; orders: Order[]; listOrders: Order[] };

export type OrderActions = {
  advanceOrder: (order: Order) => void;
  /** Replaces the open sheet, if there is one. */
  openSheet: (sheet: OrderSheet) => void;
  closeSheet: () => void;
};

export const OrderActionsContext = createContext<OrderActions | null>(null);

export function useOrderActions(): OrderActions {
  return useRequiredContext(OrderActionsContext, 'OrderActionsProvider');
}
