import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Calendar } from '@/components/ui/Calendar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Sheet } from '@/components/ui/Sheet';
import { MEAL_PERIOD_LABELS, MEAL_PERIODS } from '@/constants/labels';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { formatRelativeDate } from '@/lib/dates';
import { isOrderUnfinished } from '@/lib/orders/orders';
import { formatCount } from '@/lib/text';

import type { KitchenFilter } from './KitchenFilterContext';
import { useBlockTouches } from './TouchGuard';

export function KitchenFilterChips({ filter }: { filter: KitchenFilter }): ReactNode {
  const { today, serviceDate, query, selectPeriod } = filter;
  const blockTouches = useBlockTouches();
  const isNarrow = useIsNarrowLayout();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const unfinishedOrders = query.data?.filter(isOrderUnfinished) ?? [];
  const dateLabel = serviceDate ? formatRelativeDate(serviceDate, today) : 'Today';

  function selectDate(date: string): void {
    selectPeriod(filter.period, date);
    setIsCalendarOpen(false);
    blockTouches();
  }

  return (
    <>
      <ChipRow>
        {/* Where the row overflows, the periods come first, so that their counts stay in view. */}
        <View className={clsx('gap-2 pt-1', isNarrow ? 'flex-row-reverse' : 'flex-row')}>
          <Chip
            role="button"
            icon="calendar-outline"
            label={dateLabel}
            accessibilityLabel={`${dateLabel}, change date`}
            isSelected={serviceDate !== today}
            isDisabled={today === undefined}
            onPress={() => setIsCalendarOpen(true)}
          />
          <View role="radiogroup" aria-label="Meal period" className="flex-row gap-2">
            {MEAL_PERIODS.map((period) => {
              const count = unfinishedOrders.filter(
                ({ mealPeriod }) => mealPeriod === period,
              ).length;
              return (
                <Chip
                  key={period}
                  label={MEAL_PERIOD_LABELS[period]}
                  accessibilityLabel={`${MEAL_PERIOD_LABELS[period]}, ${formatCount(count, 'open order')}`}
                  badgeCount={count}
                  isSelected={period === filter.period}
                  onPress={() => selectPeriod(period, serviceDate)}
                />
              );
            })}
          </View>
        </View>
      </ChipRow>
      {isCalendarOpen && today !== undefined && serviceDate !== undefined && (
        <Sheet
          title="Choose a day"
          onClose={() => setIsCalendarOpen(false)}
          footer={<Button label="Show today" variant="tonal" onPress={() => selectDate(today)} />}
        >
          <Calendar
            initialDate={serviceDate}
            maxDate={today}
            selection={{ startDate: serviceDate, endDate: serviceDate }}
            onDatePress={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}
