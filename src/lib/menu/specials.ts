import { addDaysToDate, formatDate, getWeekStart, SCHOOL_WEEKDAYS } from '@/lib/dates';
import type { Menu, MenuItem, WeeklySpecial } from '@/services/generated';

export type SpecialKey = Pick<WeeklySpecial, 'weekStart' | 'weekday'>;

/** `item` is undefined on a day without a special. */
export type SpecialDay = {
  date: string;
  isToday: boolean;
  item: MenuItem | undefined;
  note: string;
};

export function getSpecialDate({ weekStart, weekday }: SpecialKey): string {
  return addDaysToDate(weekStart, weekday - 1);
}

/**
 * Lists Monday to Friday of the week of `today`, or of the menu's week while `today` is unknown.
 * Returns no days if that week has no special, as when the menu was cached in an earlier week.
 */
export function listSpecialDays(menu: Menu, today: string | undefined): SpecialDay[] {
  const weekStart = today ? getWeekStart(today) : menu.specials[0]?.weekStart;
  if (weekStart === undefined) return [];

  const days = SCHOOL_WEEKDAYS.map((weekday) => {
    const date = getSpecialDate({ weekStart, weekday });
    const special = menu.specials.find((candidate) => getSpecialDate(candidate) === date);
    const item = menu.items.find(({ id }) => id === special?.menuItemId);
    return { date, isToday: date === today, item, note: special?.note ?? '' };
  });
  return days.some(({ item }) => item) ? days : [];
}

/** Formats "Friday's special · With oven fries", preferring today among an item's days. */
export function describeItemSpecial(
  menu: Menu,
  menuItemId: string,
  today: string | undefined,
): string | null {
  const days = listSpecialDays(menu, today).filter(({ item }) => item?.id === menuItemId);
  const day = days.find(({ isToday }) => isToday) ?? days.at(-1);
  if (!day) return null;
  const title = `${day.isToday ? 'Today' : formatDate(day.date, 'weekday')}'s special`;
  return day.note === '' ? title : `${title} · ${day.note}`;
}
