import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { DIETARY_TAG_LABELS } from '@/constants/labels';
import { useSchedule } from '@/hooks/useAvailability';
import { useIsShortLayout } from '@/hooks/useIsShortLayout';
import { useToday } from '@/hooks/useToday';
import { getItemRestriction, getRemainingStock } from '@/lib/menu/itemAvailability';
import { describeItemSpecial } from '@/lib/menu/specials';
import { formatCents } from '@/lib/money';
import { formatCount } from '@/lib/text';
import type { Menu, MenuItem } from '@/services/generated';

import { AddToCartControls } from './AddToCartControls';
import { AvailabilityPill } from './AvailabilityPill';
import { AllergenList, AllergenWarning } from './ItemAllergens';
import { ItemImage } from './ItemImage';
import { MealPeriodPills } from './MealPeriodPills';
import { useAddToCart } from './useAddToCart';

type ItemDetailSheetProps = { menu: Menu; item: MenuItem; onClose: () => void };

export function ItemDetailSheet({ menu, item, onClose }: ItemDetailSheetProps): ReactNode {
  const today = useToday();
  const schedule = useSchedule();
  const addToCart = useAddToCart(menu, schedule);
  const isShort = useIsShortLayout();
  const specialText = describeItemSpecial(menu, item.id, today);
  const restriction = getItemRestriction(item, menu.specials, schedule);
  const remainingStock = getRemainingStock(item.id, schedule);

  function addItemAndClose(quantity: number): void {
    addToCart(item, quantity);
    onClose();
  }

  // The warning is in the footer so that a long description cannot scroll it out of view.
  const footer = (
    <>
      <AllergenWarning item={item} />
      {restriction ? (
        <Button label={restriction.label} isDisabled onPress={onClose} />
      ) : (
        <AddToCartControls item={item} remainingStock={remainingStock} onAdd={addItemAndClose} />
      )}
    </>
  );

  return (
    <Sheet title={item.name} isTitleHidden footer={footer} onClose={onClose}>
      <ItemImage
        item={item}
        variant="banner"
        size={isShort ? 112 : 200}
        isDimmed={restriction?.kind === 'sold_out'}
      />
      <View className="gap-2">
        <View className="flex-row gap-3">
          <Heading className="flex-1">{item.name}</Heading>
          <Text variant="title" isTabular>
            {formatCents(item.priceCents)}
          </Text>
        </View>
        {specialText !== null && (
          <Text variant="small" weight="semibold" color="infoText">
            {specialText}
          </Text>
        )}
        {item.description !== '' && <Text color="textSecondary">{item.description}</Text>}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <MealPeriodPills mealPeriods={item.mealPeriods} />
        {item.calories !== null && <Pill label={formatCount(item.calories, 'cal', 'cal')} />}
        {item.dietaryTags.map((tag) => (
          <Pill key={tag} label={DIETARY_TAG_LABELS[tag]} tone="success" />
        ))}
        <AvailabilityPill restriction={restriction} remainingStock={remainingStock} />
      </View>
      <AllergenList item={item} />
    </Sheet>
  );
}
