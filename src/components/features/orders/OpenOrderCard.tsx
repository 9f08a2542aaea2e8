import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenOrderDetail } from '@/components/navigation/useAppNavigation';
import { PressableCard } from '@/components/ui/Card';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { GradientView } from '@/components/ui/GradientView';
import { Text } from '@/components/ui/Text';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { ORDER_APPEARANCES } from '@/constants/orderAppearances';
import { formatPickupRange } from '@/lib/orders/orders';
import { describeOrderStatus } from '@/lib/orders/ticket';
import type { Order } from '@/services/generated';

import { OrderProgress } from './OrderProgress';

export function OpenOrderCard({ order }: { order: Order }): ReactNode {
  const openOrderDetail = useOpenOrderDetail();
  const { title } = describeOrderStatus(order);
  const pickup = `${MEAL_PERIOD_LABELS[order.mealPeriod]} · ${formatPickupRange(order)}`;

  return (
    <PressableCard
      aria-label={`Order ${order.orderNumber}, ${title}, ${pickup}`}
      onPress={() => openOrderDetail(order.id)}
      className="gap-3 p-3"
    >
      <View className="flex-row items-center gap-3">
        <GradientView
          gradient={ORDER_APPEARANCES[order.status].gradient}
          className="min-h-12 min-w-12 items-center justify-center rounded-control px-2"
        >
          <Text variant="title" weight="extrabold" color="onPrimary">
            {`#${order.orderNumber}`}
          </Text>
        </GradientView>
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="small" color="textTertiary">
            {pickup}
          </Text>
        </View>
        <DisclosureIcon />
      </View>
      <OrderProgress status={order.status} />
    </PressableCard>
  );
}
