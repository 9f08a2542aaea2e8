import { clsx } from 'clsx';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { OrderStatusPill } from '@/components/features/orders/OrderStatusPill';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { getCollectionLabel } from '@/lib/kitchen/orderActions';
import { describeCollectionRestriction, describePayment } from '@/lib/kitchen/pickupCounter';
import { isOrderUnprepared } from '@/lib/kitchen/staffOrders';
import { formatFullName } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';

import { ChargeButton } from './ChargeButton';
import { useCounterSize } from './useCounterSize';
import type { PickupCounterState } from './usePickupCounter';
import { useOrderActions } from '../actions/OrderActionsContext';
import { OrderContents } from '../OrderContents';
import { useBlockTouches } from '../TouchGuard';

const SIZES = {
  compact: { className: 'gap-2 p-3', nameVariant: 'body', buttonSize: 'small' },
  medium: { className: 'gap-2.5 p-4', nameVariant: 'title', buttonSize: 'large' },
  large: { className: 'gap-4 p-6', nameVariant: 'display', buttonSize: 'large' },
} as const;

type CounterOrderCardProps = { order: Order; counter: PickupCounterState };

export function CounterOrderCard({ order, counter }: CounterOrderCardProps): ReactNode {
  const { advanceOrder, isPending, errorMessage } = counter;
  const { openSheet } = useOrderActions();
  const blockTouches = useBlockTouches();
  const size = useCounterSize();
  const { className, nameVariant, buttonSize } = SIZES[size];
  const [paymentMethod, setPaymentMethod] = useState(order.paymentMethod);
  const restriction = describeCollectionRestriction(order);

  function markReady(): void {
    advanceOrder(order);
    blockTouches();
  }

  function getRestrictionAction(): ComponentProps<typeof Notice>['action'] {
    if (order.status === 'preparing') {
      return { label: isPending ? 'Saving…' : 'Mark ready', onPress: markReady };
    }
    if (order.status === 'collected' && !order.paid) {
      return { label: 'Take payment', onPress: () => openSheet({ name: 'payment', order }) };
    }
    return undefined;
  }

  return (
    <Card className={clsx('shrink', className, size === 'large' && restriction === null && 'grow')}>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerClassName={size === 'large' ? 'gap-4' : 'gap-2'}
      >
        <View className="flex-row items-center gap-2">
          <Heading variant={nameVariant} weight="bold" className="min-w-0 flex-1">
            {formatFullName(order)}
          </Heading>
          <OrderStatusPill status={order.status} />
        </View>
        <OrderContents order={order} isLarge={size === 'large'} requestTone="neutral" />
      </ScrollView>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      {restriction === null ? (
        <>
          {order.paid ? (
            <Notice tone="success" icon="checkmark-circle" message={describePayment(order)} />
          ) : (
            <ChargeButton
              totalCents={order.totalCents}
              paymentMethod={paymentMethod}
              onChange={setPaymentMethod}
            />
          )}
          <Button
            variant="success"
            size={buttonSize}
            icon="checkmark-circle"
            label={getCollectionLabel(order)}
            accessibilityLabel={`${getCollectionLabel(order)} order ${order.orderNumber}`}
            isLoading={isPending}
            onPress={() => advanceOrder(order, paymentMethod)}
          />
        </>
      ) : (
        <Notice
          tone={isOrderUnprepared(order) ? 'info' : 'danger'}
          message={restriction}
          action={getRestrictionAction()}
        />
      )}
    </Card>
  );
}
