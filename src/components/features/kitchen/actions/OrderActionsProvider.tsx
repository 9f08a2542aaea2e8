import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { usePlatform } from '@/context/PlatformContext';
import { useToast } from '@/context/ToastContext';
import { useUpdateOrder } from '@/hooks/useStaffOrders';
import { buildAdvanceRequest } from '@/lib/kitchen/orderActions';
import { describeOrderUpdateError } from '@/services/orderErrorMessages';

import { GroupActionSheet } from './GroupActionSheet';
import { GroupMenuSheet } from './GroupMenuSheet';
import { OrderActionsContext, type OrderActions, type OrderSheet } from './OrderActionsContext';
import { OrderMenuSheet } from './OrderMenuSheet';
import { OrderUpdateSheet } from './OrderUpdateSheet';
import { PrintSheet } from './PrintSheet';
import { useBlockTouches } from '../TouchGuard';

function renderSheet(sheet: OrderSheet): ReactNode {
  switch (sheet.name) {
    case 'print':
      return <PrintSheet {...sheet} />;
    case 'groupMenu':
      return <GroupMenuSheet {...sheet} />;
    case 'groupAction':
      return <GroupActionSheet {...sheet} />;
    case 'orderMenu':
      return <OrderMenuSheet order={sheet.order} />;
    default:
      return <OrderUpdateSheet name={sheet.name} order={sheet.order} />;
  }
}

/** Gives order lists their actions, with stable identities, and renders the actions' sheets. */
export function OrderActionsProvider({ children }: PropsWithChildren): ReactNode {
  const { haptics } = usePlatform();
  const { showToast } = useToast();
  const [sheet, setSheet] = useState<OrderSheet | null>(null);
  const blockTouches = useBlockTouches();
  const { mutate: updateOrder } = useUpdateOrder({
    onSuccess: () => haptics.playImpact(),
    onError: (error, { order }) =>
      showToast({ kind: 'error', message: describeOrderUpdateError(error, order) }),
  });

  const actions = useMemo<OrderActions>(
    () => ({
      advanceOrder: (order) =>
        updateOrder({ order, action: 'advance', request: buildAdvanceRequest(order) }),
      openSheet: setSheet,
      closeSheet: () => {
        setSheet(null);
        blockTouches();
      },
    }),
    [updateOrder, blockTouches],
  );

  return (
    <OrderActionsContext value={actions}>
      {children}
      {sheet && renderSheet(sheet)}
    </OrderActionsContext>
  );
}
