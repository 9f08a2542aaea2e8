import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { OrderAttempt } from '@/hooks/useCreateOrder';
import type { CartLine } from '@/lib/cart/cart';
import { formatTime } from '@/lib/time';
import type { OrderCreate } from '@/services/generated';

import { PriceChangeSheet } from './PriceChangeSheet';
import { RecoveredOrderSheet } from './RecoveredOrderSheet';
import type { FailedAttempt } from './useFailedAttempt';

type RejectionSheetProps = {
  failedAttempt: FailedAttempt;
  lines: CartLine[];
  onSelectSlot: (slotStart: string) => void;
  onRetry: (attempt: OrderAttempt) => void;
  onClose: () => void;
};

/** Shows a rejection that needs the student's decision, and renders nothing for any other. */
export function RejectionSheet({
  failedAttempt: { rejection, request, serviceDate },
  lines,
  onSelectSlot,
  onRetry,
  onClose,
}: RejectionSheetProps): ReactNode {
  function retryRequest(changes: Partial<OrderCreate>): void {
    onRetry({ serviceDate, request: { ...request, ...changes } });
  }

  if (rejection?.code === 'price_changed') {
    return (
      <PriceChangeSheet
        lines={lines}
        priceChange={rejection}
        onConfirm={() =>
          retryRequest({ confirmPriceChange: true, confirmedTotalCents: rejection.totalCents })
        }
        onClose={onClose}
      />
    );
  }

  if (rejection?.code === 'slot_full' && rejection.nextSlotStart !== null) {
    const { nextSlotStart } = rejection;
    return (
      <ConfirmSheet
        title="That pickup time isn't available"
        message={`Your order has not been sent yet. There is still room at ${formatTime(nextSlotStart)}.`}
        confirmLabel={`Send for ${formatTime(nextSlotStart)}`}
        confirmVariant="primary"
        cancelLabel="Choose another time"
        onConfirm={() => {
          onSelectSlot(nextSlotStart);
          retryRequest({ pickupSlotStart: nextSlotStart });
        }}
        onClose={onClose}
      />
    );
  }

  if (rejection?.code === 'idempotency_conflict') {
    return <RecoveredOrderSheet order={rejection.order} isCartRetained onClose={onClose} />;
  }
  return null;
}
