import { addDaysToDate, getWeekStart, isSchoolDay } from '@/lib/dates';

// The simulated school has no daylight saving time, so that Intl time zones are not needed.
const UTC_OFFSET = '-08:00';
const UTC_OFFSET_MS = -8 * 60 * 60 * 1000;

export function buildInstant(date: string, timeOfDay: string): string {
  return `${date}T${timeOfDay}${UTC_OFFSET}`;
}

/** Returns `date` if it is a school day, else the nearest one in the direction of `dayStep`. */
export function findSchoolDay(date: string, dayStep: 1 | -1): string {
  return isSchoolDay(date) ? date : findSchoolDay(addDaysToDate(date, dayStep), dayStep);
}

/** A clock that keeps running from the instant to which it was last set. */
export class FakeClock {
  private offsetMs = 0;

  setTime(instant: string): void {
    this.offsetMs = Date.parse(instant) - Date.now();
  }

  getTime(): string {
    const schoolTime = new Date(Date.now() + this.offsetMs + UTC_OFFSET_MS);
    return schoolTime.toISOString().replace('Z', UTC_OFFSET);
  }

  getServiceDate(): string {
    return this.getTime().slice(0, 'YYYY-MM-DD'.length);
  }

  getWeekStart(): string {
    return getWeekStart(this.getServiceDate());
  }

  hasReached(instant: string): boolean {
    return Date.parse(this.getTime()) >= Date.parse(instant);
  }
}
