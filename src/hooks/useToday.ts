import { useSchoolTime } from './useAvailability';

/** Returns the school's date, or undefined until the first availability has loaded. */
export function useToday(): string | undefined {
  return useSchoolTime()?.date;
}
