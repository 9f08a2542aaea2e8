import { formatDate, getWeekday, isSchoolDay, SCHOOL_WEEKDAYS } from '@/lib/dates';
import type { DailySales } from '@/services/generated';

export type SalesBar = {
  date: string;
  orderCount: number;
  axisLabel: string;
  hasValueLabel: boolean;
  isHighlighted: boolean;
};

function findBusiestDate(days: DailySales[]): string | undefined {
  const maxOrderCount = Math.max(1, ...days.map(({ orderCount }) => orderCount));
  return days.find(({ orderCount }) => orderCount === maxOrderCount)?.serviceDate;
}

/** Builds a bar for each school day. Past one week, there is room for only some of the labels. */
export function buildSalesBars(
  days: DailySales[],
  highlightedDate = findBusiestDate(days),
): SalesBar[] {
  const schoolDays = days.filter(({ serviceDate }) => isSchoolDay(serviceDate));
  const isSingleWeek = schoolDays.length <= SCHOOL_WEEKDAYS.length;

  return schoolDays.map(({ serviceDate: date, orderCount }) => {
    const isHighlighted = date === highlightedDate;
    const weekLabel = getWeekday(date) === 1 ? formatDate(date, 'dayOfMonth') : '';
    return {
      date,
      orderCount,
      axisLabel: isSingleWeek ? formatDate(date, 'shortWeekday') : weekLabel,
      hasValueLabel: orderCount > 0 && (isSingleWeek || isHighlighted),
      isHighlighted,
    };
  });
}
