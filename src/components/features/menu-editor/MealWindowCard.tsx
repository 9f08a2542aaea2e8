import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { formatCount } from '@/lib/text';
import { formatTime } from '@/lib/time';
import type { MealPeriod, MealWindow } from '@/services/generated';

import { EditorItemImage } from './EditorItemImage';

const PERIOD_ILLUSTRATIONS: Record<MealPeriod, string> = {
  breakfast: 'pancakes',
  snack: 'apple',
  lunch: 'bento',
};

type MealWindowCardProps = { mealWindow: MealWindow; onPress: () => void };

export function MealWindowCard({ mealWindow, onPress }: MealWindowCardProps): ReactNode {
  const { period, orderOpen, orderCutoff, pickupStart, pickupEnd, slotMinutes, slotCapacity } =
    mealWindow;
  return (
    <PressableCard onPress={onPress} className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        <EditorItemImage category={{ illustration: PERIOD_ILLUSTRATIONS[period] }} size={44} />
        <Text variant="title" className="flex-1">
          {MEAL_PERIOD_LABELS[period]}
        </Text>
        <Text variant="small" weight="semibold" color="infoText">
          Change
        </Text>
      </View>
      <Divider />
      <ValueRow label="Ordering" value={`${formatTime(orderOpen)} – ${formatTime(orderCutoff)}`} />
      <ValueRow label="Pickup" value={`${formatTime(pickupStart)} – ${formatTime(pickupEnd)}`} />
      <ValueRow
        label="Pickup times"
        value={
          slotCapacity === null
            ? 'Off'
            : `${formatCount(slotCapacity, 'order')} every ${slotMinutes} min`
        }
      />
    </PressableCard>
  );
}
