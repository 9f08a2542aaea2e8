import type { ReactNode } from 'react';

import { Pill } from '@/components/ui/Pill';
import { MEAL_PERIOD_LABELS, MEAL_PERIODS } from '@/constants/labels';
import type { MealPeriod } from '@/services/generated';

/** One pill for each of `mealPeriods`, in the order of the day. */
export function MealPeriodPills({ mealPeriods }: { mealPeriods: MealPeriod[] }): ReactNode {
  return MEAL_PERIODS.filter((period) => mealPeriods.includes(period)).map((period) => (
    <Pill key={period} label={MEAL_PERIOD_LABELS[period]} />
  ));
}
