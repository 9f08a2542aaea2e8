import type { ReactNode } from 'react';

import { EmptyCart } from '@/components/features/cart/EmptyCart';
import { useCartLines } from '@/components/features/cart/useCartLines';
import { Checkout } from '@/components/features/checkout/Checkout';
import { useOrderForm } from '@/components/features/checkout/useOrderForm';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StudentHeader } from '@/components/navigation/StudentHeader';
import { selectCartGeneration } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

/** Holds the form, so that what was typed survives removing the last line. */
function OrderDraft(): ReactNode {
  const lines = useCartLines();
  const form = useOrderForm();
  const header = <StudentHeader title="Your order" />;

  if (lines.length > 0) return <Checkout header={header} lines={lines} form={form} />;
  return (
    <Screen header={header}>
      <ScreenScrollView isRefreshable>
        <EmptyCart />
      </ScreenScrollView>
    </Screen>
  );
}

export function OrderScreen(): ReactNode {
  const cartGeneration = useAppSelector(selectCartGeneration);
  return <OrderDraft key={cartGeneration} />;
}
