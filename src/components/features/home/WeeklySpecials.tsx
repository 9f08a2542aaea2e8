import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { listSpecialDays, type SpecialDay } from '@/lib/menu/specials';
import type { Menu } from '@/services/generated';

import { HomeHero } from './HomeHero';
import { SpecialDayCard } from './SpecialDayCard';

const AVERAGE_CAPTION_CHARACTER_WIDTH = 6.8;
const COLUMN_GAP_AND_BORDER_WIDTH = 9;

/** False if a column would split a word, as for "Cheeseburger" or with a large text size. */
function useFitsInColumns(days: SpecialDay[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * PAGE_MARGIN;
  const textWidth = contentWidth / days.length - COLUMN_GAP_AND_BORDER_WIDTH;
  const maxWordLength = textWidth / (AVERAGE_CAPTION_CHARACTER_WIDTH * fontScale);
  const words = days.flatMap(({ item }) => item?.name.split(/[ -]/) ?? []);
  return words.every((word) => word.length <= maxWordLength);
}

export function WeeklySpecials({ menu }: { menu: Menu }): ReactNode {
  const today = useToday();
  const days = listSpecialDays(menu, today);
  const fitsInColumns = useFitsInColumns(days);

  return (
    <>
      <HomeHero day={days.find(({ isToday }) => isToday)} />
      <Heading className="mt-1">This week&apos;s specials</Heading>
      {days.length > 0 ? (
        <View className={clsx('gap-1.5', fitsInColumns && 'flex-row')}>
          {days.map((day) => (
            <SpecialDayCard key={day.date} day={day} isHorizontal={!fitsInColumns} />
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
