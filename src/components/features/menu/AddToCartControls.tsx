import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getLineQuantity } from '@/lib/cart';
import { describeExceededLimit, getAddableQuantity } from '@/lib/cartAddition';
import { formatCents } from '@/lib/money';
import type { MenuItem } from '@/services/generated';
import { selectCartLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

type AddToCartControlsProps = {
  item: MenuItem;
  remainingStock: number | null;
  onAdd: (quantity: number) => void;
};

export function AddToCartControls({
  item,
  remainingStock,
  onAdd,
}: AddToCartControlsProps): ReactNode {
  const lines = useAppSelector(selectCartLines);
  const isNarrow = useIsNarrowLayout();
  const [selectedQuantity, setSelectedQuantity] = useState(1);

  // The stock can fall below `selectedQuantity` while the sheet is open.
  const addableQuantity = getAddableQuantity(lines, item.id, remainingStock);
  const quantity = Math.max(1, Math.min(selectedQuantity, addableQuantity));
  const cartQuantity = getLineQuantity(lines, item.id);
  const hint = [
    cartQuantity > 0 && `${cartQuantity} in your cart.`,
    describeExceededLimit(lines, item.id, remainingStock, Math.min(quantity, addableQuantity) + 1),
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <>
      {hint !== '' && (
        <Text aria-live="polite" variant="small" color="textSecondary" className="text-center">
          {hint}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        <Stepper
          label={item.name}
          value={quantity}
          minimum={1}
          maximum={addableQuantity}
          onChange={setSelectedQuantity}
        />
        <Button
          label={isNarrow ? 'Add' : 'Add to cart'}
          accessibilityLabel={`Add to cart, ${formatCents(item.priceCents * quantity)}`}
          detail={formatCents(item.priceCents * quantity)}
          isDisabled={addableQuantity === 0}
          onPress={() => onAdd(quantity)}
          className="flex-1"
        />
      </View>
    </>
  );
}
