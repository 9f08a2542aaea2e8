import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { formatList } from '@/lib/text';
import { formatInstant } from '@/lib/time';
import type { MealPeriod, MenuItem } from '@/services/generated';

import {
  describeOrderingClosed,
  describePeriodClosed,
  findPeriod,
  getPeriodState,
  listOpenPeriods,
  listPeriodsInState,
  type Schedule,
} from './schedule';

/**
 * Of the periods that serve the most `items`, returns `preferredPeriod` if it is open, else the
 * latest open one, else the last, which the server then rejects by name.
 */
export function getDefaultMealPeriod(
  items: MenuItem[],
  schedule: Schedule,
  preferredPeriod: MealPeriod | null,
): MealPeriod | null {
  function countServedItems(period: MealPeriod): number {
    return items.filter((item) => item.mealPeriods.includes(period)).length;
  }

  const periods = schedule.periods.map(({ period }) => period);
  const maxItemCount = Math.max(...periods.map(countServedItems));
  const candidates = periods.filter((period) => countServedItems(period) === maxItemCount);
  const openCandidates = listOpenPeriods(schedule).filter((period) => candidates.includes(period));
  if (preferredPeriod && openCandidates.includes(preferredPeriod)) return preferredPeriod;
  return openCandidates.at(-1) ?? candidates.at(-1) ?? null;
}

/** Says how to continue if `mealPeriod` is not one of `openPeriods`. Returns null if it is. */
export function describeClosedSelection(
  mealPeriod: MealPeriod,
  openPeriods: MealPeriod[],
  items: MenuItem[],
): string | null {
  if (openPeriods.includes(mealPeriod)) return null;
  const alternatives = openPeriods
    .filter((period) => items.every((item) => item.mealPeriods.includes(period)))
    .map((period) => MEAL_PERIOD_LABELS[period]);
  const closedItemNames = items
    .filter((item) => !openPeriods.some((period) => item.mealPeriods.includes(period)))
    .map(({ name }) => name);

  const cause = `${MEAL_PERIOD_LABELS[mealPeriod]} isn't open now`;
  if (closedItemNames.length > 0) {
    return `${cause}, so you can't order ${formatList(closedItemNames)}.`;
  }
  return `${cause}. Tap ${alternatives.join(' or ') || 'another meal'} to switch.`;
}

/** The server's `closed` also covers a period that has not opened yet. */
export function describeClosedRejection(mealPeriod: MealPeriod, schedule: Schedule | null): string {
  const period = findPeriod(schedule, mealPeriod);
  if (!schedule || !period || getPeriodState(schedule, period) !== 'upcoming') {
    return describePeriodClosed(mealPeriod);
  }
  const label = MEAL_PERIOD_LABELS[mealPeriod].toLowerCase();
  return `Ordering for ${label} opens at ${formatInstant(period.opensAt)}`;
}

/** Formats "Lunch orders are open until 11:15 AM.", or says why nothing is open. */
export function describeOrderingWindow(schedule: Schedule): string | null {
  const lastOpenPeriod = listPeriodsInState(schedule, 'open').at(-1);
  if (!lastOpenPeriod) return describeOrderingClosed(schedule);
  const cutoff = formatInstant(lastOpenPeriod.closesAt);
  return `${MEAL_PERIOD_LABELS[lastOpenPeriod.period]} orders are open until ${cutoff}.`;
}
