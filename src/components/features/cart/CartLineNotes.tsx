import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useMenuItem } from '@/hooks/useMenu';
import { describeAllergens, listAvoidedAllergens } from '@/lib/allergens';
import { MAX_LINE_QUANTITY, type CartLine } from '@/lib/cart';
import { formatCents } from '@/lib/money';
import { selectAvoidedAllergens } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

type CartLineNotesProps = { line: CartLine; remainingStock: number | null };

/** Flags what the student should know about a line that can still be sent. */
export function CartLineNotes({ line, remainingStock }: CartLineNotesProps): ReactNode {
  const item = useMenuItem(line.menuItemId);
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  const allergens = item ? listAvoidedAllergens(item, avoidedAllergens) : [];

  const pills = [
    allergens.length > 0 && (
      <Pill key="avoided" tone="danger" icon="alert-circle" label={describeAllergens(allergens)} />
    ),
    item?.allergens === null && avoidedAllergens.length > 0 && (
      <Pill key="unlisted" tone="warning" icon="help-circle" label="Allergens not listed" />
    ),
    item && item.priceCents !== line.unitPriceCents && (
      <Pill key="price" tone="warning" label={`Now ${formatCents(item.priceCents)} each`} />
    ),
    line.quantity === remainingStock && (
      <Pill key="stock" tone="warning" label="That's all that's left" />
    ),
    line.quantity === MAX_LINE_QUANTITY && (
      <Pill key="limit" label={`Limit ${MAX_LINE_QUANTITY} per order`} />
    ),
  ].filter(Boolean);

  if (pills.length === 0) return null;
  return <View className="flex-row flex-wrap gap-1.5 pl-[58px]">{pills}</View>;
}
