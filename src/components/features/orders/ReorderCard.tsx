import type { ReactNode } from 'react';

import { LineRow } from '@/components/features/cart/LineRow';
import { Card } from '@/components/ui/Card';
import { useSchedule } from '@/hooks/useAvailability';
import { useMenu } from '@/hooks/useMenu';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useToday } from '@/hooks/useToday';
import { findOrderToRepeat } from '@/lib/cart/reorder';
import { summarizeOrderLines } from '@/lib/orders/orders';

import { ReorderButton } from './ReorderButton';

/** Renders nothing until the student has a past order. */
export function ReorderCard(): ReactNode {
  const orders = useMyOrders().data ?? [];
  const menu = useMenu().data;
  const schedule = useSchedule();
  const today = useToday();
  const order = menu && findOrderToRepeat(orders, { menu, schedule, today });
  if (!order) return null;

  const summary = summarizeOrderLines(order.lines);
  return (
    <Card className="p-3">
      <LineRow
        menuItemId={order.lines[0]?.menuItemId}
        title="Order again"
        subtitle={summary}
        subtitleLineCount={1}
      >
        <ReorderButton
          order={order}
          label="Add"
          accessibilityLabel={`Order again: add ${summary}`}
          variant="tonal"
          size="small"
        />
      </LineRow>
    </Card>
  );
}
