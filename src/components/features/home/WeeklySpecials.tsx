import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useSchoolTime } from '@/hooks/useAvailability';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { listSpecialDays } from '@/lib/specials';
import type { Menu } from '@/services/generated';

import { HomeHero } from './HomeHero';
import { SpecialDayCard } from './SpecialDayCard';

export function WeeklySpecials({ menu }: { menu: Menu }): ReactNode {
  const days = listSpecialDays(menu, useSchoolTime()?.date);
  const isNarrow = useIsNarrowLayout();

  return (
    <>
      <HomeHero today={days.find(({ isToday }) => isToday)} />
      <Heading className="mt-1">This week&apos;s specials</Heading>
      {days.length > 0 ? (
        <View className={clsx('gap-1.5', !isNarrow && 'flex-row')}>
          {days.map((day) => (
            <SpecialDayCard key={day.date} day={day} isHorizontal={isNarrow} />
          ))}
        </View>
      ) : (
        <Card className="flex-row items-center gap-3.5 p-4">
          <Illustration source={ILLUSTRATIONS.calendar} size={48} />
          <View className="flex-1">
            <Text weight="semibold">No specials posted this week</Text>
            <Text variant="small" color="textTertiary">
              They show up here as soon as the cafeteria posts them.
            </Text>
          </View>
        </Card>
      )}
    </>
  );
}
