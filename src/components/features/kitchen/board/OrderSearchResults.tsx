import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/theme';
import { searchOrders } from '@/lib/kitchen/staffOrders';
import type { Order } from '@/services/generated';

import { OrderList } from './OrderList';
import { NoMatchingOrders } from '../NoMatchingOrders';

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
        emptyState={<NoMatchingOrders />}
      />
    </View>
  );
}
