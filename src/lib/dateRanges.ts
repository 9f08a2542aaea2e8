import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addDaysToDate, formatDate, formatIsoDate, getWeekStart, SCHOOL_WEEKDAYS } from './dates';

/** Both dates are inclusive. */
export type DateRange = { startDate: string; endDate: string };

export type DateUnit = 'day' | 'week' | 'month';

const ADD_BY_UNIT = { day: addBusinessDays, week: addWeeks, month: addMonths };

/** The names of ranges by their offset, in units, from the current one. */
const RELATIVE_NAMES = {
  day: [{ offset: 0, name: 'Today' }],
  week: [
    { offset: -1, name: 'Last week' },
    { offset: 0, name: 'This week' },
    { offset: 1, name: 'Next week' },
  ],
};

/** Returns the day, school week (Monday to Friday) or month of `date`. */
export function getDateRange(unit: DateUnit, date: string): DateRange {
  switch (unit) {
    case 'day':
      return { startDate: date, endDate: date };
    case 'week': {
      const startDate = getWeekStart(date);
      return { startDate, endDate: addDaysToDate(startDate, SCHOOL_WEEKDAYS.length - 1) };
    }
    case 'month':
      return {
        startDate: formatIsoDate(startOfMonth(parseISO(date))),
        endDate: formatIsoDate(endOfMonth(parseISO(date))),
      };
  }
}

/** Moves `date` by `offset` units. Days skip the weekend. */
export function shiftDate(unit: DateUnit, date: string, offset: number): string {
  return formatIsoDate(ADD_BY_UNIT[unit](parseISO(date), offset));
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** Formats "Mon, Jan 18", "Jan 11–15" or "Mar 29 – Apr 2". */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatDate(startDate, 'short');
  const start = formatDate(startDate, 'monthAndDay');
  return isSameMonth(parseISO(startDate), parseISO(endDate))
    ? `${start}–${formatDate(endDate, 'dayOfMonth')}`
    : `${start} – ${formatDate(endDate, 'monthAndDay')}`;
}

/** Formats the `unit` around `date` as "This week · Jan 11–15", "Jan 25–29" or "January 2027". */
export function describeDateRange(unit: DateUnit, date: string, today: string): string {
  if (unit === 'month') return formatDate(date, 'monthAndYear');
  const range = getDateRange(unit, date);
  const relative = RELATIVE_NAMES[unit].find(
    ({ offset }) =>
      getDateRange(unit, shiftDate(unit, today, offset)).startDate === range.startDate,
  );
  return relative ? `${relative.name} · ${formatDateRange(range)}` : formatDateRange(range);
}

/** A press after a single selected day completes the range; any other press starts a new one. */
export function selectRangeDate(selection: DateRange | null, date: string): DateRange {
  const isExtending =
    selection !== null && selection.startDate === selection.endDate && date > selection.startDate;
  return { startDate: isExtending ? selection.startDate : date, endDate: date };
}
