/**
 * Times of day are "HH:MM:SS" in the school's zone. The server writes every instant with the
 * school's UTC offset, so no function here needs Intl or the phone's time zone.
 */

export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns the school's time of day for an `instant` such as "2027-01-13T12:04:09-08:00". */
export function getTimeOfDay(instant: string): string {
  const startIndex = instant.indexOf('T') + 1;
  return instant.slice(startIndex, startIndex + 'HH:MM:SS'.length);
}

export type SchoolTime = { date: string; timeOfDay: string };

/** Converts `epochMs` using the UTC offset of `schoolInstant`. */
export function convertToSchoolTime(epochMs: number, schoolInstant: string): SchoolTime {
  const wallClockAsUtc = schoolInstant.replace(/[+-]\d\d:\d\d$/, 'Z');
  const utcOffsetMs = Date.parse(wallClockAsUtc) - Date.parse(schoolInstant);
  const localInstant = new Date(epochMs + utcOffsetMs).toISOString();
  return {
    date: localInstant.slice(0, 'YYYY-MM-DD'.length),
    timeOfDay: getTimeOfDay(localInstant),
  };
}

export function parseTimeOfDay(timeOfDay: string): { hour: number; minute: number } {
  const [hour = 0, minute = 0] = timeOfDay.split(':').map(Number);
  return { hour, minute };
}

/** Formats "13:05:00" as "1:05". */
export function formatShortTime(timeOfDay: string): string {
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
}

/** Formats "13:05:00" as "1:05 PM". */
export function formatTime(timeOfDay: string): string {
  return `${formatShortTime(timeOfDay)} ${parseTimeOfDay(timeOfDay).hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats "2027-01-13T13:05:00-08:00" as "1:05". */
export function formatShortInstant(instant: string): string {
  return formatShortTime(getTimeOfDay(instant));
}

/** Formats "2027-01-13T13:05:00-08:00" as "1:05 PM". */
export function formatInstant(instant: string): string {
  return formatTime(getTimeOfDay(instant));
}

/** Formats two times of day as "12:05–12:10". */
export function formatTimeRange(start: string, end: string): string {
  return `${formatShortTime(start)}–${formatShortTime(end)}`;
}
