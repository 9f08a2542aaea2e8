import { formatDate } from '@/lib/dates';
import { listOpenPeriods, listPeriodsInState, type Schedule } from '@/lib/schedule/schedule';
import { formatList } from '@/lib/text';
import type { MenuItem, WeeklySpecial } from '@/services/generated';

import { getSpecialDate } from './specials';

const LOW_STOCK_THRESHOLD = 5;

/** Why an item cannot be ordered now. `label` is shown to the student. */
export type ItemRestriction = { kind: 'sold_out' | 'not_served_today' | 'closed'; label: string };

/** Returns null for an item without a daily stock, and when today's schedule is unknown. */
export function getRemainingStock(menuItemId: string, schedule: Schedule | null): number | null {
  return schedule?.remainingStock[menuItemId] ?? null;
}

/** Formats "4 left". Returns null unless `remainingStock` is low. */
export function describeLowStock(remainingStock: number | null): string | null {
  const isLow = remainingStock !== null && remainingStock <= LOW_STOCK_THRESHOLD;
  return isLow ? `${remainingStock} left` : null;
}

export function getStockRestriction(
  item: MenuItem,
  schedule: Schedule | null,
): ItemRestriction | null {
  const isSoldOut = item.soldOut || getRemainingStock(item.id, schedule) === 0;
  return isSoldOut ? { kind: 'sold_out', label: 'Sold out' } : null;
}

function getSpecialRestriction(
  item: MenuItem,
  specials: WeeklySpecial[],
  schedule: Schedule,
): ItemRestriction | null {
  if (!item.specialOnly) return null;
  const servedDates = specials
    .filter(
      ({ menuItemId, weekStart }) => menuItemId === item.id && weekStart === schedule.weekStart,
    )
    .map(getSpecialDate)
    .sort();
  if (servedDates.includes(schedule.serviceDate)) return null;

  const weekdays = servedDates.map((date) => formatDate(date, 'weekday'));
  const label = weekdays.length > 0 ? `Served ${formatList(weekdays)}` : 'Not served this week';
  return { kind: 'not_served_today', label };
}

function getPeriodRestriction(item: MenuItem, schedule: Schedule): ItemRestriction | null {
  if (listOpenPeriods(schedule).some((period) => item.mealPeriods.includes(period))) return null;
  const opensLater = listPeriodsInState(schedule, 'upcoming').some(({ period }) =>
    item.mealPeriods.includes(period),
  );
  return { kind: 'closed', label: opensLater ? 'Not open yet' : 'Ordering closed' };
}

/** Returns null if `item` can be added. With no `schedule`, only the sold-out switch applies. */
export function getItemRestriction(
  item: MenuItem,
  specials: WeeklySpecial[],
  schedule: Schedule | null,
): ItemRestriction | null {
  const stockRestriction = getStockRestriction(item, schedule);
  if (stockRestriction || schedule === null) return stockRestriction;
  return getSpecialRestriction(item, specials, schedule) ?? getPeriodRestriction(item, schedule);
}
