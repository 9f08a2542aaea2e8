import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OrderStatusPill } from '@/components/features/orders/OrderStatusPill';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ORDER_STATUS_LABELS } from '@/constants/labels';
import { getAdvanceLabel } from '@/lib/kitchen/orderActions';
import { describeOrderOutcome } from '@/lib/kitchen/staffOrders';
import type { Order, OrderStatus } from '@/services/generated';

import { useOrderActions } from '../actions/OrderActionsContext';

export type OrderCardFooterProps = {
  order: Order;
  /** Differs from `order.status` from a status change until the list applies it. */
  currentStatus: OrderStatus;
  isPending: boolean;
};

export function OrderCardFooter({
  order,
  currentStatus,
  isPending,
}: OrderCardFooterProps): ReactNode {
  const { advanceOrder, openSheet } = useOrderActions();
  const advanceLabel = getAdvanceLabel(order);
  const isOutdated = currentStatus !== order.status;
  const hasMenu = order.status !== 'cancelled' && order.status !== 'no_show';

  return (
    <View className="flex-row items-center gap-2">
      {advanceLabel === undefined ? (
        <>
          <OrderStatusPill status={order.status} />
          <Text variant="small" color="textSecondary" className="flex-1">
            {describeOrderOutcome(order)}
          </Text>
        </>
      ) : (
        <Button
          size="small"
          className="flex-1"
          label={
            isOutdated ? `Now ${ORDER_STATUS_LABELS[currentStatus].toLowerCase()}` : advanceLabel
          }
          accessibilityLabel={isOutdated ? undefined : `${advanceLabel} order ${order.orderNumber}`}
          isLoading={isPending}
          isDisabled={isOutdated}
          onPress={() => advanceOrder(order)}
        />
      )}
      {hasMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          variant="muted"
          label={`More for order ${order.orderNumber}`}
          isDisabled={isPending || isOutdated}
          onPress={() => openSheet({ name: 'orderMenu', order })}
        />
      )}
    </View>
  );
}
