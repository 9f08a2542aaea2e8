/** A Wednesday. */
export const SERVICE_DATE = '2027-01-13';

/** Converts "11:15" to that time at the school on `date`. */
export function buildSchoolInstant(timeOfDay: string, date = SERVICE_DATE): string {
  return `${date}T${timeOfDay}:00-08:00`;
}

/** Breakfast has closed, and snack and lunch are open. */
export const DEFAULT_NOW = buildSchoolInstant('09:41');
