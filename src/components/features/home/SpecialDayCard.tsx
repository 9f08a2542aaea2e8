import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemImage } from '@/components/features/menu/ItemImage';
import { useOpenMenu } from '@/components/navigation/useAppNavigation';
import { PressableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import type { SpecialDay } from '@/lib/menu/specials';

type SpecialDayCardProps = { day: SpecialDay; isHorizontal: boolean };

export function SpecialDayCard({ day, isHorizontal }: SpecialDayCardProps): ReactNode {
  const { date, isToday, item } = day;
  const openMenu = useOpenMenu();
  const title = item?.name ?? 'No special';

  return (
    <PressableCard
      aria-label={`${formatDate(date, 'weekday')}${isToday ? ', today' : ''}: ${title}`}
      disabled={!item}
      onPress={() => openMenu({ menuItemId: item?.id })}
      className={clsx(!isHorizontal && 'flex-1')}
    >
      <View
        className={clsx(
          'grow items-center rounded-card border-2',
          isHorizontal ? 'flex-row gap-3 px-3 py-1' : 'gap-1.5 py-2',
          isToday ? 'border-primary bg-info' : 'border-surface bg-surface',
        )}
      >
        <Text
          variant={isHorizontal ? 'small' : 'caption'}
          weight="semibold"
          color={isToday ? 'infoText' : 'textTertiary'}
          className={clsx(isHorizontal && 'min-w-[20%]')}
        >
          {formatDate(date, 'shortWeekday')}
        </Text>
        <ItemImage item={item} variant="plain" size={38} isDimmed={!item} />
        <Text
          variant={isHorizontal ? 'small' : 'caption'}
          weight={item ? 'semibold' : 'regular'}
          color={item ? 'text' : 'textSecondary'}
          numberOfLines={3}
          className={isHorizontal ? 'flex-1 text-left' : 'w-full text-center'}
        >
          {title}
        </Text>
      </View>
    </PressableCard>
  );
}
