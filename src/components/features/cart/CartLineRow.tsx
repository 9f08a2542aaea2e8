import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { LineImage } from '@/components/features/menu/ItemImage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useIsCreatingOrder } from '@/hooks/useCreateOrder';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { calculateTotalCents, type CartLine } from '@/lib/cart/cart';
import type { LineError } from '@/lib/cart/cartValidation';
import { formatCents } from '@/lib/money';
import { setCartLineQuantity } from '@/store/cartSlice';

import { CartLineNotes } from './CartLineNotes';

/** With less room than this for the name, the controls wrap below it. */
const MIN_NAME_WIDTH = 96;
const IMAGE_SIZE = 48;

type CartLineRowProps = {
  line: CartLine;
  error: LineError | null;
  maxQuantity: number;
  remainingStock: number | null;
};

export function CartLineRow({
  line,
  error,
  maxQuantity,
  remainingStock,
}: CartLineRowProps): ReactNode {
  const dispatch = useDispatch();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const isLocked = useIsCreatingOrder();
  const { menuItemId, name, quantity } = line;
  const isUnavailable = error?.kind === 'unavailable';

  function setQuantity(newQuantity: number): void {
    dispatch(setCartLineQuantity({ menuItemId, quantity: newQuantity }));
  }

  return (
    <View className="gap-2 py-3">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5 gap-y-1">
        {!isNarrow && (
          <LineImage menuItemId={menuItemId} size={IMAGE_SIZE} isDimmed={isUnavailable} />
        )}
        <View className="shrink grow" style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}>
          <Text weight="semibold">{name}</Text>
          {error ? (
            <Text role="alert" variant="small" weight="semibold" color="dangerText">
              {error.message}
            </Text>
          ) : (
            <Text variant="small" color="textTertiary" isTabular>
              {formatCents(calculateTotalCents([line]))}
            </Text>
          )}
        </View>
        {isUnavailable ? (
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${name}`}
            variant="dangerTonal"
            size="small"
            onPress={() => setQuantity(0)}
          />
        ) : (
          <View className="-mr-2.5 flex-row items-center">
            <Stepper
              label={name}
              value={quantity}
              minimum={isLocked ? quantity : 0}
              maximum={isLocked ? quantity : Math.min(maxQuantity, remainingStock ?? maxQuantity)}
              onChange={setQuantity}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove ${name}`}
              color="textTertiary"
              isDisabled={isLocked}
              onPress={() => setQuantity(0)}
            />
          </View>
        )}
      </View>
      {!isUnavailable && (
        <CartLineNotes line={line} remainingStock={remainingStock} isIndented={!isNarrow} />
      )}
    </View>
  );
}
