import { getDateRange, shiftDate } from '@/lib/dateRanges';
import { formatDate } from '@/lib/dates';
import { getSpecialDate } from '@/lib/menu/specials';
import { formatList } from '@/lib/text';
import type { WeeklySpecial } from '@/services/generated';

/** Returns the Monday of the week of `today`, or the coming Monday at the weekend. */
export function getFirstEditableWeekStart(today: string): string {
  const { startDate, endDate } = getDateRange('week', today);
  return today > endDate ? shiftDate('week', startDate, 1) : startDate;
}

/** Names the days that lose their special. `specials` is undefined while they are unknown. */
export function describeItemDeletion(specials: WeeklySpecial[] | undefined): string {
  const consequence = "It leaves the menu for good. Orders already sent don't change.";
  if (specials === undefined) return `${consequence} Any specials that use it go too.`;
  if (specials.length === 0) return consequence;

  const dates = specials.map((special) => formatDate(getSpecialDate(special), 'monthAndDay'));
  return specials.length === 1
    ? `${consequence} Its special on ${formatList(dates)} goes too.`
    : `${consequence} Its specials on ${formatList(dates)} go too.`;
}
