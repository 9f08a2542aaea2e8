import { useState, type ReactNode } from 'react';

import { PaymentMethodPicker } from '@/components/features/orders/PaymentMethodPicker';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUpdateOrder } from '@/hooks/useStaffOrders';
import { GROUP_ACTIONS } from '@/lib/kitchen/groupActions';
import { formatCents } from '@/lib/money';
import { formatFullName, getEffectivePaymentMethod } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';
import { describeOrderUpdateError } from '@/services/orderErrorMessages';

import { CancellationSheet } from './CancellationSheet';
import { useOrderActions } from './OrderActionsContext';

type OrderUpdateSheetProps = {
  name: 'payment' | 'cancel' | 'noShow' | 'collectUnpaid';
  order: Order;
};

/** Confirms and sends one of the order menu's updates. */
export function OrderUpdateSheet({ name, order }: OrderUpdateSheetProps): ReactNode {
  const { closeSheet } = useOrderActions();
  const { mutate: updateOrder, isPending, error } = useUpdateOrder({ onSuccess: closeSheet });
  const [paymentMethod, setPaymentMethod] = useState(getEffectivePaymentMethod(order));
  const total = formatCents(order.totalCents);
  const sheetProps = {
    isLoading: isPending,
    errorMessage: error && describeOrderUpdateError(error, order),
    onClose: closeSheet,
  };

  switch (name) {
    case 'cancel':
      return (
        <CancellationSheet
          {...sheetProps}
          title={`Cancel order ${order.orderNumber}?`}
          message={GROUP_ACTIONS.cancel.warning}
          confirmLabel="Cancel order"
          onConfirm={(reason) => updateOrder({ order, action: 'cancel', request: { reason } })}
        />
      );
    case 'noShow':
      return (
        <ConfirmSheet
          {...sheetProps}
          title={`Mark order ${order.orderNumber} no-show?`}
          message={GROUP_ACTIONS.markNoShow.warning}
          confirmLabel="Mark no-show"
          onConfirm={() => updateOrder({ order, action: 'no-show' })}
        />
      );
    case 'collectUnpaid':
      return (
        <ConfirmSheet
          {...sheetProps}
          title={`Hand over order ${order.orderNumber} unpaid?`}
          message={`${formatFullName(order)} will still owe ${total}. You can mark it paid later, under Done.`}
          confirmLabel="Collected without payment"
          confirmVariant="primary"
          onConfirm={() =>
            updateOrder({ order, action: 'advance', request: { expectedStatus: 'ready' } })
          }
        />
      );
    case 'payment':
      return (
        <ConfirmSheet
          {...sheetProps}
          title={`Payment for order ${order.orderNumber}`}
          message={`How did ${formatFullName(order)} pay the ${total}?`}
          confirmLabel={order.paid ? 'Save payment method' : 'Mark paid'}
          confirmVariant="primary"
          onConfirm={() => updateOrder({ order, action: 'paid', request: { paymentMethod } })}
        >
          <PaymentMethodPicker value={paymentMethod} onChange={setPaymentMethod} />
        </ConfirmSheet>
      );
  }
}
