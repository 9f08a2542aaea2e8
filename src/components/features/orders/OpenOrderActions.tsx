import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import type { Order } from '@/services/generated';

import { CancelOrderSheet } from './CancelOrderSheet';
import { PickupReminder } from './PickupReminder';

export function OpenOrderActions({ order }: { order: Order }): ReactNode {
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  return (
    <>
      <Notice
        icon="storefront-outline"
        message={order.paid ? 'Paid. Collect at the cafeteria' : 'Pay and collect at the cafeteria'}
      />
      <PickupReminder order={order} />
      {order.status === 'received' && (
        <TextButton
          label="Cancel order"
          color="dangerText"
          onPress={() => setIsCancelSheetOpen(true)}
        />
      )}
      {isCancelSheetOpen && (
        <CancelOrderSheet order={order} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </>
  );
}
