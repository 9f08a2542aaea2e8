import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { countUnits } from '@/lib/cart/cart';
import { formatCount } from '@/lib/text';
import { selectCartLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

import { CartPreviewSheet } from './CartPreviewSheet';

export function CartButton(): ReactNode {
  const unitCount = useAppSelector((state) => countUnits(selectCartLines(state)));
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="cart-outline"
        variant="surface"
        label={`Cart, ${formatCount(unitCount, 'item')}`}
        badgeCount={unitCount}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && <CartPreviewSheet onClose={() => setIsPreviewOpen(false)} />}
    </>
  );
}
