import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';

export function NoMatchingOrders(): ReactNode {
  return (
    <EmptyState
      isCompact
      illustration={ILLUSTRATIONS.magnifier}
      title="No matching orders"
      message="Try the number, or part of the name."
    />
  );
}
