import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { addDaysToDate, formatDate } from '@/lib/dates';
import { formatInstant, formatTime, getTimeOfDay } from '@/lib/time';
import type { Availability, MealPeriod, PeriodAvailability } from '@/services/generated';

/** Today's availability, with the server's current time rounded down to the minute. */
export type Schedule = Availability & { nowMs: number };

export type PeriodState = 'upcoming' | 'open' | 'closed';

export function findPeriod(
  schedule: Schedule | null,
  mealPeriod: MealPeriod | null,
): PeriodAvailability | undefined {
  return schedule?.periods.find(({ period }) => period === mealPeriod);
}

export function getPeriodState(schedule: Schedule, period: PeriodAvailability): PeriodState {
  if (schedule.closure !== null || schedule.nowMs >= Date.parse(period.closesAt)) return 'closed';
  return schedule.nowMs < Date.parse(period.opensAt) ? 'upcoming' : 'open';
}

export function listPeriodsInState(schedule: Schedule, state: PeriodState): PeriodAvailability[] {
  return schedule.periods.filter((period) => getPeriodState(schedule, period) === state);
}

/** Lists the open periods in the order of the day. */
export function listOpenPeriods(schedule: Schedule): MealPeriod[] {
  return listPeriodsInState(schedule, 'open').map(({ period }) => period);
}

export function describePeriodClosed(period: MealPeriod): string {
  return `Ordering for ${MEAL_PERIOD_LABELS[period].toLowerCase()} has closed`;
}

function describeClosureCause({ closure }: Schedule): string {
  switch (closure?.kind) {
    case 'weekend':
      return 'The cafeteria is closed for the weekend.';
    case 'closed_day':
      return `The cafeteria is closed today (${closure.reason}).`;
    case 'paused':
      return 'The cafeteria has paused ordering for today.';
    case undefined:
      return 'Ordering has closed for today.';
  }
}

function describeNextOpening({ nextOpening, serviceDate }: Schedule): string {
  if (nextOpening === null) return 'Check back soon.';
  const isTomorrow = nextOpening.serviceDate === addDaysToDate(serviceDate, 1);
  const day = isTomorrow ? 'tomorrow' : formatDate(nextOpening.serviceDate, 'long');
  return `Ordering opens ${day} at ${formatInstant(nextOpening.opensAt)}.`;
}

/** Says why nothing is open and when ordering next opens. Returns null while a period is open. */
export function describeOrderingClosed(schedule: Schedule): string | null {
  if (listOpenPeriods(schedule).length > 0) return null;

  const [nextOpeningTime] = listPeriodsInState(schedule, 'upcoming')
    .map(({ opensAt }) => getTimeOfDay(opensAt))
    .sort();
  if (nextOpeningTime !== undefined) {
    return `Ordering isn't open yet. It opens today at ${formatTime(nextOpeningTime)}.`;
  }
  return `${describeClosureCause(schedule)} ${describeNextOpening(schedule)}`;
}
