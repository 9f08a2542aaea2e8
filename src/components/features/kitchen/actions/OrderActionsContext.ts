import { createContext } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { GroupActionName } from '@/lib/kitchen/groupActions';
import type { OrderGroup } from '@/lib/kitchen/orderListRows';
import type { Order } from '@/services/generated';

export type GroupActionRequest = {
  actionName: GroupActionName;
  groupTitle?: string;
  orders: Order[];
  /** The orders of every group in the same list. */
  displayedOrders: Order[];
};

/** A sheet holds its orders as staff saw them, which gives each update its expected status. */
export type OrderSheet =
  | { name: 'orderMenu' | 'payment' | 'cancel' | 'noShow' | 'collectUnpaid'; order: Order }
  | { name: 'print'; periodOrders: Order[] }
  | { name: 'groupMenu'; group: OrderGroup; displayedOrders: Order[] }
  | ({ name: 'groupAction' } & GroupActionRequest);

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
