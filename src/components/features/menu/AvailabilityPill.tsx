import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import { describeLowStock, type ItemRestriction } from '@/lib/menu/itemAvailability';

const RESTRICTION_APPEARANCES = {
  sold_out: { tone: 'danger' },
  not_served_today: { tone: 'info' },
  closed: { tone: 'neutral', icon: 'time-outline' },
} as const;

type AvailabilityPillProps = { restriction: ItemRestriction | null; remainingStock: number | null };

/** Says why an item cannot be added, else that few are left, else nothing. */
export function AvailabilityPill({
  restriction,
  remainingStock,
}: AvailabilityPillProps): ReactNode {
  if (restriction) {
    return <Pill label={restriction.label} {...RESTRICTION_APPEARANCES[restriction.kind]} />;
  }
  const stockLabel = describeLowStock(remainingStock);
  return stockLabel === null ? null : <Pill label={stockLabel} tone="warning" />;
}
