import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { getLineQuantity } from '@/lib/cart/cart';
import type { ItemRestriction } from '@/lib/menu/itemAvailability';
import { formatCents } from '@/lib/money';
import type { MenuItem } from '@/services/generated';
import { selectCartLines } from '@/store/cartSlice';
import { useAppSelector } from '@/store/store';

import { AllergenFlag } from './AllergenFlag';
import { AvailabilityPill } from './AvailabilityPill';
import { ItemImage } from './ItemImage';
import { MealPeriodPills } from './MealPeriodPills';
import type { AddToCart } from './useAddToCart';

type MenuItemRowProps = {
  item: MenuItem;
  restriction: ItemRestriction | null;
  remainingStock: number | null;
  onOpen: (menuItemId: string) => void;
  onAdd: AddToCart;
};

export const MenuItemRow = memo(function MenuItemRow({
  item,
  restriction,
  remainingStock,
  onOpen,
  onAdd,
}: MenuItemRowProps): ReactNode {
  const cartQuantity = useAppSelector((state) => getLineQuantity(selectCartLines(state), item.id));
  const isNarrow = useIsNarrowLayout();

  return (
    <View className="px-4 pb-2.5">
      <PressableCard
        className="min-h-[92px] flex-row items-center gap-3 p-3"
        onPress={() => onOpen(item.id)}
      >
        <ItemImage
          item={item}
          size={isNarrow ? 60 : 84}
          isDimmed={restriction?.kind === 'sold_out'}
        />
        <View className="flex-1">
          <Text weight="semibold">{item.name}</Text>
          {item.description !== '' && (
            <Text variant="small" color="textTertiary" numberOfLines={1}>
              {item.description}
            </Text>
          )}
          <View className="mt-0.5 gap-1 pr-11">
            <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
              <Text weight="bold" isTabular>
                {formatCents(item.priceCents)}
              </Text>
              <AvailabilityPill restriction={restriction} remainingStock={remainingStock} />
            </View>
            <View className="flex-row flex-wrap gap-1">
              <MealPeriodPills mealPeriods={item.mealPeriods} />
              <AllergenFlag item={item} />
            </View>
          </View>
        </View>
      </PressableCard>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View className="absolute bottom-[22px] right-7">
        <IconButton
          icon="cart"
          variant="primary"
          label={`Add ${item.name} to cart`}
          badgeCount={cartQuantity}
          isDisabled={restriction !== null}
          onPress={() => onAdd(item, 1)}
        />
      </View>
    </View>
  );
});
