import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PAGE_MARGIN } from '@/constants/theme';
import { useSchedule } from '@/hooks/useAvailability';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { usePendingOrderIds } from '@/hooks/useStaffOrders';
import { useTouchDeferredValue } from '@/hooks/useTouchDeferredValue';
import { isOrderLate, isOrderNew } from '@/lib/kitchenSchedule';
import {
  buildOrderListRows,
  buildPickupGroups,
  type OrderGroup,
  type OrderListRow,
} from '@/lib/orderListRows';
import type { Order } from '@/services/generated';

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
  emptyState: ReactNode;
};

export function OrderList({
  orders,
  allOrders,
  buildGroups = buildPickupGroups,
  hasGroupActions,
  emptyState,
}: OrderListProps): ReactNode {
  const schedule = useSchedule();
  const pendingOrderIds = usePendingOrderIds();
  const refreshControl = useRefreshControl();
  const { deferredValue: listOrders, scrollViewProps } = useTouchDeferredValue(orders);
  const rows = useMemo(
    () => buildOrderListRows(buildGroups(listOrders)),
    [buildGroups, listOrders],
  );
  const statusesById = useMemo(
    () => new Map(allOrders.map(({ id, status }) => [id, status])),
    [allOrders],
  );

  function renderRow({ item: row }: { item: OrderListRow }): ReactElement {
    if (row.type === 'header') {
      return (
        <OrderGroupHeader
          group={row.group}
          listOrders={listOrders}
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
