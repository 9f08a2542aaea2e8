import { addDaysToDate } from '@/lib/dates';

import { useAvailability, useSchedule } from './useAvailability';

/**
 * Returns the school's date, or undefined until the first availability has loaded. Offline after
 * midnight it returns the day after the cached one, which is enough to tell that an order is old.
 */
export function useToday(): string | undefined {
  const cachedDate = useAvailability().data?.availability.serviceDate;
  const schedule = useSchedule();
  return schedule?.serviceDate ?? (cachedDate && addDaysToDate(cachedDate, 1));
}
