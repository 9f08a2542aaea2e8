import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TotalRow } from '@/components/features/cart/TotalRow';
import { Text } from '@/components/ui/Text';
import { MEAL_PERIOD_LABELS, PAYMENT_METHOD_LABELS } from '@/constants/labels';
import { calculateTotalCents } from '@/lib/cart/cart';
import { formatCents } from '@/lib/money';
import { formatPickupRange, getEffectivePaymentMethod } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';

function TicketField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible className="grow gap-0.5">
      <Text variant="caption" color="textTertiary">
        {label}
      </Text>
      <Text weight="semibold">{value}</Text>
    </View>
  );
}

export function TicketDetails({ order }: { order: Order }): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="mb-2 flex-row flex-wrap gap-x-2 gap-y-2">
        <TicketField label="Meal" value={MEAL_PERIOD_LABELS[order.mealPeriod]} />
        <TicketField label="Pickup" value={formatPickupRange(order)} />
        <TicketField
          label={order.paid ? 'Paid with' : 'Payment'}
          value={PAYMENT_METHOD_LABELS[getEffectivePaymentMethod(order)]}
        />
      </View>
      {order.lines.map((line) => (
        <View key={line.menuItemId} accessible className="flex-row gap-3">
          <Text color="textSecondary" className="flex-1">
            {`${line.quantity} × ${line.nameSnapshot}`}
          </Text>
          <Text color="textSecondary" isTabular>
            {formatCents(calculateTotalCents([line]))}
          </Text>
        </View>
      ))}
      {order.specialRequest !== '' && (
        <Text variant="small" color="textTertiary">
          {`Special request: ${order.specialRequest}`}
        </Text>
      )}
      <TotalRow label="Total" totalCents={order.totalCents} />
    </View>
  );
}
