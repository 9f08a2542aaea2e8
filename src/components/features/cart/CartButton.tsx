import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { formatCount } from '@/lib/text';
import { selectCartUnitCount } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

import { CartPreviewSheet } from './CartPreviewSheet';

export function CartButton(): ReactNode {
  const unitCount = useAppSelector(selectCartUnitCount);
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
