import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getLineQuantity } from '@/lib/cart/cart';
import { describeExceededLimit, getAddableQuantity } from '@/lib/cart/cartAddition';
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
  const limitMessage = describeExceededLimit(lines, item.id, remainingStock, quantity + 1);
  const hint = limitMessage ?? (cartQuantity > 0 ? `${cartQuantity} already in your cart` : null);
  const formattedTotal = formatCents(item.priceCents * quantity);
  useAnnouncement(limitMessage ?? undefined);

  return (
    <>
      {hint !== null && (
        <Text variant="small" color="textSecondary" className="text-center">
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
          accessibilityLabel={`Add to cart, ${formattedTotal}`}
          detail={formattedTotal}
          isDisabled={addableQuantity === 0}
          onPress={() => onAdd(quantity)}
          className="flex-1"
        />
      </View>
    </>
  );
}
