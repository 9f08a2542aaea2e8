/** Calendar dates as "YYYY-MM-DD" strings. No function here depends on the phone's time zone. */
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** ISO weekday numbers, Monday to Friday. */
export const SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5];

const DATE_PATTERNS = {
  long: 'EEEE, MMMM d',
  short: 'EEE, MMM d',
  monthAndDay: 'MMM d',
  monthAndYear: 'MMMM yyyy',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  dayOfMonth: 'd',
};

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

export function formatDate(date: string, pattern: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[pattern]);
}

/** Returns "Today" if `date` equals `today`, else a date such as "Tue, Jan 12". */
export function formatRelativeDate(date: string, today: string | undefined): string {
  return date === today ? 'Today' : formatDate(date, 'short');
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

export function isSchoolDay(date: string): boolean {
  return SCHOOL_WEEKDAYS.includes(getWeekday(date));
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addDaysToDate(date, 1 - getWeekday(date));
}

/** Lists every date from `startDate` to `endDate`, both inclusive. */
export function listDates(startDate: string, endDate: string): string[] {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(
    formatIsoDate,
  );
}
