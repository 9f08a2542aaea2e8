import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PAGE_MARGIN } from '@/constants/theme';
import { useSchedule } from '@/hooks/useAvailability';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { usePendingOrderIds } from '@/hooks/useStaffOrders';
import { isOrderLate, isOrderNew } from '@/lib/kitchen/kitchenSchedule';
import {
  buildOrderListRows,
  buildPickupGroups,
  type OrderGroup,
  type OrderListRow,
} from '@/lib/kitchen/orderListRows';
import type { Order } from '@/services/generated';

import { useTouchDeferredValue } from '../useTouchDeferredValue';
import { OrderGroupHeader } from './OrderGroupHeader';
import { StaffOrderCard } from './StaffOrderCard';

type OrderListProps = {
  /** The memoized orders to show. Changes are deferred, so a new filter needs a new `key`. */
  orders: Order[];
  /** The unfiltered orders, which give the status of an order that has just left `orders`. */
  allOrders: Order[];
  buildGroups?: (orders: Order[]) => OrderGroup[];
  /** Requires the orders of each group to share one unfinished status. */
  hasGroupActions: boolean;
  /** The order to scroll to on mount. */
  initialOrderId?: string;
  emptyState: ReactNode;
};

export function OrderList({
  orders,
  allOrders,
  buildGroups = buildPickupGroups,
  hasGroupActions,
  initialOrderId,
  emptyState,
}: OrderListProps): ReactNode {
  const listRef = useRef<FlashListRef<OrderListRow>>(null);
  const schedule = useSchedule();
  const pendingOrderIds = usePendingOrderIds();
  const refreshControl = useRefreshControl();
  const { deferredValue: displayedOrders, scrollViewProps } = useTouchDeferredValue(orders);
  const rows = useMemo(
    () => buildOrderListRows(buildGroups(displayedOrders)),
    [buildGroups, displayedOrders],
  );
  const statusesById = useMemo(
    () => new Map(allOrders.map(({ id, status }) => [id, status])),
    [allOrders],
  );

  function scrollToInitialOrder(): void {
    const index = rows.findIndex(({ key }) => key === initialOrderId);
    if (index !== -1) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }

  function renderRow({ item: row }: { item: OrderListRow }): ReactElement {
    if (row.type === 'header') {
      return (
        <OrderGroupHeader
          group={row.group}
          displayedOrders={displayedOrders}
          schedule={schedule}
          hasActions={hasGroupActions}
        />
      );
    }
    const { order } = row;
    return (
      <StaffOrderCard
        order={order}
        currentStatus={statusesById.get(order.id) ?? order.status}
        isPending={pendingOrderIds.includes(order.id)}
        isLate={isOrderLate(order, schedule)}
        isNew={isOrderNew(order, schedule)}
      />
    );
  }

  return (
    <View className="-mx-4 flex-1">
      {rows.length === 0 ? (
        <ScreenScrollView isRefreshable>{emptyState}</ScreenScrollView>
      ) : (
        <FlashList
          {...scrollViewProps}
          ref={listRef}
          onLoad={scrollToInitialOrder}
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => row.type}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN }}
        />
      )}
    </View>
  );
}
