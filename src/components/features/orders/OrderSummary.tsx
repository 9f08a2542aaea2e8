import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LineRow } from '@/components/features/cart/LineRow';
import { Text } from '@/components/ui/Text';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatRelativeDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import { summarizeOrderLines } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';

import { StudentStatusPill } from './StudentStatusPill';

export type OrderSummaryProps = { order: Order; today: string | undefined };

export function OrderSummary({ order, today }: OrderSummaryProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return (
    <LineRow
      menuItemId={order.lines[0]?.menuItemId}
      title={`${formatRelativeDate(order.serviceDate, today)} · ${MEAL_PERIOD_LABELS[order.mealPeriod]}`}
      subtitle={`#${order.orderNumber} · ${summarizeOrderLines(order.lines)}`}
      subtitleLineCount={1}
      hasImage={!isNarrow}
    >
      <View className="max-w-[40%] items-end gap-0.5">
        <Text weight="semibold" isTabular>
          {formatCents(order.totalCents)}
        </Text>
        <StudentStatusPill order={order} today={today} />
      </View>
    </LineRow>
  );
}
