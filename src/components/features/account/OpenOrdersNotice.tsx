import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useOpenOrders } from '@/hooks/useOpenOrders';
import { formatList } from '@/lib/text';

/** Lists the account's open orders, whose tickets will be removed from the device. */
export function OpenOrdersNotice(): ReactNode {
  const orderNumbers = useOpenOrders()
    .filter(({ userId }) => userId !== null)
    .map(({ orderNumber }) => `#${orderNumber}`);
  if (orderNumbers.length === 0) return null;

  const message =
    orderNumbers.length === 1
      ? `Order ${orderNumbers[0]} stays with the kitchen. Note its number to collect it.`
      : `Orders ${formatList(orderNumbers)} stay with the kitchen. Note their numbers to collect them.`;
  return <Notice tone="warning" icon="receipt-outline" message={message} />;
}
