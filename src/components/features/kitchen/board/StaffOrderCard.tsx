import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatPickupTime } from '@/lib/kitchen/staffOrders';
import { formatCents } from '@/lib/money';
import { formatFullName, getEffectivePaymentMethod } from '@/lib/orders/orders';

import { OrderContents } from '../OrderContents';
import { OrderNumberTile } from '../OrderNumberTile';
import { OrderCardFooter, type OrderCardFooterProps } from './OrderCardFooter';

type StaffOrderCardProps = OrderCardFooterProps & { isLate: boolean; isNew: boolean };

export const StaffOrderCard = memo(function StaffOrderCard({
  isLate,
  isNew,
  ...footerProps
}: StaffOrderCardProps): ReactNode {
  const { order } = footerProps;
  const paymentLabel = PAYMENT_METHOD_LABELS[getEffectivePaymentMethod(order)];
  const isNarrow = useIsNarrowLayout();
  const pickupPill = isLate ? (
    <Pill tone="danger" icon="alarm-outline" label="Late" />
  ) : (
    <Pill tone="info" icon="time-outline" label={formatPickupTime(order)} />
  );

  return (
    <Card className="mb-2.5 gap-2.5 p-3">
      <View className="flex-row items-center gap-2.5">
        <OrderNumberTile orderNumber={order.orderNumber} isNew={isNew} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text weight="semibold" className="min-w-0 flex-1">
              {formatFullName(order)}
            </Text>
            {!isNarrow && pickupPill}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            <Text variant="small" color="textTertiary" isTabular>
              {`${paymentLabel} · ${formatCents(order.totalCents)}`}
            </Text>
            {/* The group's header gives the time, so a narrow card keeps only the late marker. */}
            {isNarrow && isLate && pickupPill}
            {order.paid && <Pill tone="success" label="Paid" />}
            {!order.paid && order.status === 'collected' && <Pill tone="danger" label="Not paid" />}
            {order.userId === null && <Pill label="Guest" />}
          </View>
        </View>
      </View>
      <OrderContents order={order} />
      <OrderCardFooter {...footerProps} />
    </Card>
  );
});
