import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/context/ToastContext';
import { useCancelOrder } from '@/hooks/useCancelOrder';
import { summarizeOrderLines } from '@/lib/orders/orders';
import { describeError } from '@/services/errorMessages';
import { ApiError } from '@/services/errors';
import type { Order } from '@/services/generated';

type CancelOrderSheetProps = { order: Order; onClose: () => void };

export function CancelOrderSheet({ order, onClose }: CancelOrderSheetProps): ReactNode {
  const { showToast } = useToast();
  const cancelMutation = useCancelOrder();

  function handleError(error: Error): void {
    if (!(error instanceof ApiError) || error.body.code !== 'status_conflict') return;
    onClose();
    if (error.body.status === 'cancelled') return;
    showToast({ kind: 'error', message: "It's too late to cancel: the kitchen has started." });
  }

  return (
    <ConfirmSheet
      title={`Cancel order #${order.orderNumber}?`}
      message={`The kitchen won't make your ${summarizeOrderLines(order.lines)}. This can't be undone.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep my order"
      errorMessage={cancelMutation.error && describeError(cancelMutation.error)}
      isLoading={cancelMutation.isPending}
      onConfirm={() =>
        cancelMutation.mutate(order.id, { onSuccess: onClose, onError: handleError })
      }
      onClose={onClose}
    />
  );
}
