import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useSchedule } from '@/hooks/useAvailability';
import { describeOrderingWindow } from '@/lib/schedule/mealPeriods';

import { BrowseMenuButton } from './BrowseMenuButton';

type EmptyCartProps = { isCompact?: boolean; onBrowseMenu?: () => void };

export function EmptyCart({ isCompact, onBrowseMenu }: EmptyCartProps): ReactNode {
  const schedule = useSchedule();
  const message = schedule && describeOrderingWindow(schedule);
  return (
    <EmptyState
      illustration={ILLUSTRATIONS.shoppingBags}
      title="Your cart is empty"
      message={message ?? undefined}
      isCompact={isCompact}
    >
      <BrowseMenuButton onPress={onBrowseMenu} />
    </EmptyState>
  );
}
