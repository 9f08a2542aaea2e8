import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { Notice } from '@/components/ui/Notice';
import { LIST_CONTENT_STYLE } from '@/constants/theme';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useToday } from '@/hooks/useToday';
import type { Order } from '@/services/generated';

import { OrderHistoryRow } from './OrderHistoryRow';
import { OrderListSkeleton } from './OrderListSkeleton';

export function OrderHistoryList({ orders }: { orders: Order[] }): ReactNode {
  const { hasNextPage, isError, isFetchingNextPage, fetchNextPage } = useMyOrders();
  const refreshControl = useRefreshControl();
  const today = useToday();

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  const nextPageState = (
    <View className="pt-3">
      {isError && !isFetchingNextPage ? (
        <Notice
          tone="danger"
          message="Couldn't load older orders."
          action={{ label: 'Retry', onPress: loadNextPage }}
        />
      ) : (
        <OrderListSkeleton rowCount={1} />
      )}
    </View>
  );

  return (
    <FlashList
      data={orders}
      keyExtractor={({ id }) => id}
      renderItem={({ item: order, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === orders.length - 1}>
          <OrderHistoryRow order={order} today={today} />
        </CardSegment>
      )}
      ListFooterComponent={hasNextPage ? nextPageState : null}
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
