import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/Card';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/dates';
import { findItemWithCategory } from '@/lib/manage/categories';
import type { StaffMenu, WeeklySpecial } from '@/services/generated';

import { ItemSummary } from './ItemSummary';

const EMPTY_DAY_LABEL = 'Choose a special';

type SpecialDayRowProps = {
  menu: StaffMenu;
  date: string;
  special: WeeklySpecial | undefined;
  isToday: boolean;
  onPress: () => void;
};

export function SpecialDayRow({
  menu,
  date,
  special,
  isToday,
  onPress,
}: SpecialDayRowProps): ReactNode {
  const selection = findItemWithCategory(menu, special?.menuItemId);
  return (
    <PressableCard
      aria-label={`${formatDate(date, 'long')}${isToday ? ', today' : ''}: ${selection?.item.name ?? EMPTY_DAY_LABEL}`}
      onPress={onPress}
      className={clsx(
        'min-h-20 flex-row items-center gap-2.5 border-2 p-2.5',
        isToday ? 'border-primary' : 'border-surface',
      )}
    >
      <View className="min-w-9 items-center">
        <Text variant="caption" weight="semibold" color={isToday ? 'infoText' : 'textTertiary'}>
          {formatDate(date, 'shortWeekday')}
        </Text>
        <Text variant="title">{formatDate(date, 'dayOfMonth')}</Text>
      </View>
      {special && selection ? (
        <>
          <ItemSummary {...selection} detail={special.note} />
          <DisclosureIcon />
        </>
      ) : (
        <View className="min-h-14 flex-1 flex-row items-center justify-center gap-1.5 rounded-control border-[1.5px] border-dashed border-border px-2">
          <Icon name="add" size={20} color="infoText" />
          <Text weight="semibold" color="infoText" className="shrink">
            {EMPTY_DAY_LABEL}
          </Text>
        </View>
      )}
    </PressableCard>
  );
}
