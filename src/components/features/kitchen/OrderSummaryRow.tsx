import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatFullName, summarizeOrderLines } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';

import { OrderNumberTile } from './OrderNumberTile';

type OrderSummaryRowProps = { order: Order; accessory: ReactNode };

export function OrderSummaryRow({ order, accessory }: OrderSummaryRowProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <View className="flex-row items-center gap-2.5">
      <OrderNumberTile orderNumber={order.orderNumber} />
      <View className="flex-1">
        <Text weight="semibold">{formatFullName(order)}</Text>
        <Text variant="small" color="textTertiary">
          {summarizeOrderLines(order.lines)}
        </Text>
        {isNarrow && (
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2">{accessory}</View>
        )}
      </View>
      {!isNarrow && <View className="items-end gap-0.5">{accessory}</View>}
    </View>
  );
}
