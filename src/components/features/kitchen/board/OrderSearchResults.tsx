import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { searchOrders } from '@/lib/staffOrders';
import type { Order } from '@/services/generated';

import { OrderList } from './OrderList';

type OrderSearchResultsProps = { allOrders: Order[]; searchText: string };

export function OrderSearchResults({ allOrders, searchText }: OrderSearchResultsProps): ReactNode {
  const orders = useMemo(() => searchOrders(allOrders, searchText), [allOrders, searchText]);
  return (
    <View className="w-full flex-1 self-center" style={{ maxWidth: MAX_CONTENT_WIDTH }}>
      <OrderList
        key={searchText}
        orders={orders}
        allOrders={allOrders}
        hasGroupActions={false}
        emptyState={
          <EmptyState
            isCompact
            illustration={ILLUSTRATIONS.magnifier}
            title="No matching orders"
            message="No order on this day has that number or name. Try part of the name."
          />
        }
      />
    </View>
  );
}
