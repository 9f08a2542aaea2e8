import type { ReactNode } from 'react';

import { BrowseMenuButton } from '@/components/features/cart/BrowseMenuButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';

export function NoOrders(): ReactNode {
  return (
    <EmptyState
      isCompact
      illustration={ILLUSTRATIONS.receipt}
      title="No orders yet"
      message="Your orders will be here, ready to order again."
    >
      <BrowseMenuButton />
    </EmptyState>
  );
}
