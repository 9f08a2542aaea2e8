import { useState, type ComponentProps, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';

import { useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { usePlatform } from '@/context/PlatformContext';
import { useSchedule } from '@/hooks/useAvailability';
import { useMenu } from '@/hooks/useMenu';
import { buildReorder } from '@/lib/cart/reorder';
import { formatCount } from '@/lib/text';
import type { Order } from '@/services/generated';
import { addOrderLinesToCart, selectCartUnitCount } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

import { ReorderUnavailableSheet } from './ReorderUnavailableSheet';

type ReorderButtonProps = Omit<ComponentProps<typeof Button>, 'onPress'> & { order: Order };

export function ReorderButton({ order, ...buttonProps }: ReorderButtonProps): ReactNode {
  const dispatch = useDispatch();
  const openStudentTab = useOpenStudentTab();
  const { haptics } = usePlatform();
  const menu = useMenu().data;
  const schedule = useSchedule();
  const unitCount = useAppSelector(selectCartUnitCount);
  const [openSheet, setOpenSheet] = useState<'replace' | 'unavailable' | null>(null);
  if (!menu) return null;

  const reorder = buildReorder(order, menu, schedule);

  function fillCart(): void {
    setOpenSheet(null);
    dispatch(
      addOrderLinesToCart({
        ...reorder,
        preferredMealPeriod: order.mealPeriod,
        defaultSpecialRequest: order.specialRequest,
      }),
    );
    haptics.playImpact();
    openStudentTab({ screen: 'Order' });
  }

  function handlePress(): void {
    if (reorder.lines.length === 0) setOpenSheet('unavailable');
    else if (unitCount > 0) setOpenSheet('replace');
    else fillCart();
  }

  return (
    <>
      <Button {...buttonProps} onPress={handlePress} />
      {openSheet !== null && reorder.lines.length === 0 && (
        <ReorderUnavailableSheet
          omittedLines={reorder.omittedLines}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'replace' && reorder.lines.length > 0 && (
        <ConfirmSheet
          title="Replace your cart?"
          message={`Ordering this again removes the ${formatCount(unitCount, 'item')} now in your cart.`}
          confirmLabel="Replace cart"
          confirmVariant="primary"
          cancelLabel="Keep my cart"
          onConfirm={fillCart}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
