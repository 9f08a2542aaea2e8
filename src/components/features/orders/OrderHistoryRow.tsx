import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useOpenOrderDetail } from '@/components/navigation/useAppNavigation';

import { OrderSummary, type OrderSummaryProps } from './OrderSummary';

export const OrderHistoryRow = memo(function OrderHistoryRow({
  order,
  today,
}: OrderSummaryProps): ReactNode {
  const openOrderDetail = useOpenOrderDetail();
  return (
    <Pressable
      role="button"
      onPress={() => openOrderDetail(order.id)}
      className="py-3 active:opacity-60"
    >
      <OrderSummary order={order} today={today} />
    </Pressable>
  );
});
