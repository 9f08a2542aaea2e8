import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OrderSummary } from '@/components/features/orders/OrderSummary';
import { useOpenOrderDetail } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import type { Order } from '@/services/generated';
import { describeRecoveredOrder } from '@/services/orderErrorMessages';

export type RecoveredOrder = { order: Order; isCartRetained: boolean };

/** Tells the student that an attempt which got no answer did create `order`. */
export function RecoveredOrderSheet({
  order,
  isCartRetained,
  onClose,
}: RecoveredOrder & { onClose: () => void }): ReactNode {
  const openOrderDetail = useOpenOrderDetail();
  const today = useToday();
  const isToday = order.serviceDate === (today ?? order.serviceDate);

  function openTicket(): void {
    onClose();
    openOrderDetail(order.id);
  }

  return (
    <Sheet
      title={
        isToday && !isCartRetained ? 'Your order went through' : 'Your earlier order went through'
      }
      onClose={onClose}
      footer={
        <>
          {isToday && <Button label="View ticket" onPress={openTicket} />}
          <Button label="Got it" variant="neutral" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        {describeRecoveredOrder(order, { isToday, isCartRetained })}
      </Text>
      <View className="rounded-card bg-background p-3">
        <OrderSummary order={order} today={today} />
      </View>
    </Sheet>
  );
}
