import type { ReactNode } from 'react';

import { useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { IconButton } from '@/components/ui/IconButton';
import { countUnits } from '@/lib/cart';
import { formatCount } from '@/lib/text';
import { selectCartLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

export function CartButton(): ReactNode {
  const unitCount = useAppSelector((state) => countUnits(selectCartLines(state)));
  const openStudentTab = useOpenStudentTab();
  return (
    <IconButton
      icon="cart-outline"
      variant="surface"
      label={`Cart, ${formatCount(unitCount, 'item')}`}
      badgeCount={unitCount}
      onPress={() => openStudentTab({ screen: 'Order' })}
    />
  );
}
