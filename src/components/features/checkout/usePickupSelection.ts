import { useMenu } from '@/hooks/useMenu';
import { useMyOrders } from '@/hooks/useMyOrders';
import { type CartLine, listCartItems } from '@/lib/cart/cart';
import { getDefaultMealPeriod } from '@/lib/schedule/mealPeriods';
import { findPeriod, listOpenPeriods, type Schedule } from '@/lib/schedule/schedule';
import {
  findLastSlotStart,
  getDefaultSlotStart,
  listAvailableSlotStarts,
} from '@/lib/schedule/slotSelection';
import type { MealPeriod, MenuItem, PickupSlot } from '@/services/generated';
import { selectPreferredMealPeriod } from '@/store/cartSlice';
import { selectPreferences } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

import { useStableSelection } from './useStableSelection';

export type PickupSelection = {
  /** The cart's items that are on the menu. */
  items: MenuItem[];
  openPeriods: MealPeriod[];
  /** Null while today's schedule is unknown. May be a period that is not open. */
  mealPeriod: MealPeriod | null;
  /** Empty if `mealPeriod` has no slots or is not open. */
  slots: PickupSlot[];
  slotStart: string | null;
  selectMealPeriod: (mealPeriod: MealPeriod) => void;
  selectSlotStart: (slotStart: string) => void;
};

function useLastSlotStart(mealPeriod: MealPeriod | null): string | undefined {
  const orders = useMyOrders().data ?? [];
  const { lastPickupSlotStarts } = useAppSelector(selectPreferences);
  if (mealPeriod === null) return undefined;
  return findLastSlotStart(orders, mealPeriod) ?? lastPickupSlotStarts[mealPeriod];
}

export function usePickupSelection(lines: CartLine[], schedule: Schedule | null): PickupSelection {
  const preferredPeriod = useAppSelector(selectPreferredMealPeriod);
  const menu = useMenu().data;
  const items = listCartItems(menu?.items ?? [], lines);
  const openPeriods = schedule ? listOpenPeriods(schedule) : [];

  const [mealPeriod, selectMealPeriod] = useStableSelection({
    resetKey: schedule?.serviceDate ?? '',
    availableValues: openPeriods,
    defaultValue: schedule && getDefaultMealPeriod(items, schedule, preferredPeriod),
  });

  const period = findPeriod(schedule, mealPeriod);
  const slots = period && openPeriods.includes(period.period) ? period.slots : [];
  const lastSlotStart = useLastSlotStart(mealPeriod);
  const [selectedSlotStart, selectSlotStart] = useStableSelection({
    resetKey: `${schedule?.serviceDate}/${mealPeriod}`,
    availableValues: listAvailableSlotStarts(slots),
    defaultValue: getDefaultSlotStart(slots, lastSlotStart),
  });
  const slotStart = slots.length > 0 ? selectedSlotStart : null;

  return { items, openPeriods, mealPeriod, slots, slotStart, selectMealPeriod, selectSlotStart };
}
