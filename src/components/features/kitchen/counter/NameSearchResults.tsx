import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';

import { OrderStatusPill } from '@/components/features/orders/OrderStatusPill';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import type { Order } from '@/services/generated';

import { NoMatchingOrders } from '../NoMatchingOrders';
import { OrderSummaryRow } from '../OrderSummaryRow';
import { useTouchDeferredValue } from '../useTouchDeferredValue';

type NameSearchResultsProps = { orders: Order[]; onSelect: (order: Order) => void };

export function NameSearchResults({ orders, onSelect }: NameSearchResultsProps): ReactNode {
  const { deferredValue: displayedOrders, scrollViewProps } = useTouchDeferredValue(orders);

  function renderOrder({ item: order }: { item: Order }): ReactElement {
    return (
      <Pressable role="button" className="py-2.5 active:opacity-60" onPress={() => onSelect(order)}>
        <OrderSummaryRow
          order={order}
          accessory={
            <>
              <OrderStatusPill status={order.status} />
              <Text variant="caption" color="textTertiary">
                {MEAL_PERIOD_LABELS[order.mealPeriod]}
              </Text>
            </>
          }
        />
      </Pressable>
    );
  }

  return (
    <FlashList
      {...scrollViewProps}
      data={displayedOrders}
      renderItem={renderOrder}
      keyExtractor={(order) => order.id}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={NoMatchingOrders}
      keyboardShouldPersistTaps="handled"
    />
  );
}
