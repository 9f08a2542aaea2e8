import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePlatform } from '@/context/PlatformContext';
import { useToast } from '@/context/ToastContext';
import { useUpdateOrder } from '@/hooks/useStaffOrders';
import { DOUBLE_TAP_GUARD_MS } from '@/hooks/useTouchDeferredValue';
import { buildAdvanceRequest } from '@/lib/orderActions';
import { describeOrderUpdateError } from '@/services/staffOrders';

import { GroupActionSheet } from './GroupActionSheet';
import { GroupMenuSheet } from './GroupMenuSheet';
import { OrderActionsContext, type OrderActions, type OrderSheet } from './OrderActionsContext';
import { OrderMenuSheet } from './OrderMenuSheet';
import { OrderUpdateSheet } from './OrderUpdateSheet';
import { PrintSheet } from './PrintSheet';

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
  // Keeps the second tap of a double tap on a sheet's button from reaching the order behind it.
  const [isTouchBlocked, setIsTouchBlocked] = useState(false);
  const { mutate: updateOrder } = useUpdateOrder({
    onSuccess: () => haptics.playImpact(),
    onError: (error, { order }) =>
      showToast({ kind: 'error', message: describeOrderUpdateError(error, order) }),
  });

  useEffect(() => {
    if (!isTouchBlocked) return;
    const timeoutId = setTimeout(() => setIsTouchBlocked(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, [isTouchBlocked]);

  const actions = useMemo<OrderActions>(
    () => ({
      advanceOrder: (order) =>
        updateOrder({ order, action: 'advance', request: buildAdvanceRequest(order) }),
      openSheet: setSheet,
      closeSheet: () => {
        setSheet(null);
        setIsTouchBlocked(true);
      },
    }),
    [updateOrder],
  );

  return (
    <OrderActionsContext value={actions}>
      <View
        collapsable={false}
        className="flex-1"
        style={{ pointerEvents: isTouchBlocked ? 'none' : 'auto' }}
      >
        {children}
      </View>
      {sheet && renderSheet(sheet)}
    </OrderActionsContext>
  );
}
