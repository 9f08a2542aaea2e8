import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OrderStatusPill } from '@/components/features/orders/OrderStatusPill';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { useSchedule } from '@/hooks/useAvailability';
import { describeNoShowRestriction } from '@/lib/kitchen/kitchenSchedule';
import { isOrderUnprepared } from '@/lib/kitchen/staffOrders';
import { formatFullName, isOrderUnfinished } from '@/lib/orders/orders';
import { formatInstant } from '@/lib/time';
import type { Order } from '@/services/generated';

import { useOrderActions } from './OrderActionsContext';
import { PrintLabelsRow } from './PrintLabelsRow';

export function OrderMenuSheet({ order }: { order: Order }): ReactNode {
  const { openSheet, closeSheet } = useOrderActions();
  const schedule = useSchedule();
  const noShowRestriction = describeNoShowRestriction(order, schedule);
  const { status, paid, paidMethod } = order;

  return (
    <Sheet
      title={`Order ${order.orderNumber}`}
      titleAccessory={<OrderStatusPill status={status} />}
      onClose={closeSheet}
    >
      <Text color="textSecondary">
        {`${formatFullName(order)} · ordered at ${formatInstant(order.createdAt)}`}
      </Text>
      <View>
        {!isOrderUnprepared(order) && (
          <ListRow
            icon="cash-outline"
            iconTone="success"
            title={paid ? 'Change payment method' : 'Mark paid'}
            subtitle={
              paidMethod
                ? `Recorded as ${PAYMENT_METHOD_LABELS[paidMethod]}`
                : 'Choose how the student paid'
            }
            onPress={() => openSheet({ name: 'payment', order })}
          />
        )}
        {status === 'ready' && !paid && (
          <ListRow
            icon="bag-check-outline"
            iconTone="warning"
            title="Collected without payment"
            subtitle="You can mark it paid later"
            onPress={() => openSheet({ name: 'collectUnpaid', order })}
          />
        )}
        {isOrderUnfinished(order) && <PrintLabelsRow orders={[order]} onPrint={closeSheet} />}
        {status === 'ready' && (
          <ListRow
            icon="person-remove-outline"
            iconTone={noShowRestriction ? 'neutral' : 'danger'}
            title="Mark no-show"
            subtitle={noShowRestriction ?? "The student didn't come"}
            isDisabled={noShowRestriction !== null}
            onPress={() => openSheet({ name: 'noShow', order })}
          />
        )}
        {isOrderUnprepared(order) && (
          <ListRow
            icon="close-circle-outline"
            iconTone={status === 'received' ? 'danger' : 'neutral'}
            title="Cancel order"
            subtitle={
              status === 'received'
                ? 'The student sees your reason'
                : "A started order can't be cancelled"
            }
            isDisabled={status !== 'received'}
            onPress={() => openSheet({ name: 'cancel', order })}
          />
        )}
      </View>
    </Sheet>
  );
}
