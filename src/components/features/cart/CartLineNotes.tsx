import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AllergenFlag } from '@/components/features/menu/AllergenFlag';
import { Pill } from '@/components/ui/Pill';
import { useMenuItem } from '@/hooks/useMenu';
import { MAX_LINE_QUANTITY, type CartLine } from '@/lib/cart/cart';
import { mayContainAvoidedAllergen } from '@/lib/menu/allergens';
import { formatCents } from '@/lib/money';
import { selectAvoidedAllergens } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

type CartLineNotesProps = { line: CartLine; remainingStock: number | null; isIndented: boolean };

/** Flags an avoided allergen, a new price, and the reason why the quantity cannot increase. */
export function CartLineNotes({ line, remainingStock, isIndented }: CartLineNotesProps): ReactNode {
  const item = useMenuItem(line.menuItemId);
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  if (!item) return null;

  const hasAllergenFlag = mayContainAvoidedAllergen(item, avoidedAllergens);
  const hasNewPrice = item.priceCents !== line.unitPriceCents;
  const isAtStockLimit = line.quantity === remainingStock;
  const isAtLineLimit = line.quantity === MAX_LINE_QUANTITY;
  if (!hasAllergenFlag && !hasNewPrice && !isAtStockLimit && !isAtLineLimit) return null;

  return (
    <View className={clsx('flex-row flex-wrap gap-1.5', isIndented && 'pl-[58px]')}>
      <AllergenFlag item={item} />
      {hasNewPrice && <Pill tone="warning" label={`Now ${formatCents(item.priceCents)} each`} />}
      {isAtStockLimit && <Pill tone="warning" label="That's all that's left" />}
      {isAtLineLimit && <Pill label={`Limit ${MAX_LINE_QUANTITY} per order`} />}
    </View>
  );
}
