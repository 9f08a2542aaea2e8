import { MEAL_PERIODS } from '@/constants/labels';
import { addDaysToDate, isSchoolDay } from '@/lib/dates';
import type { Availability, MealPeriod, PeriodAvailability } from '@/services/generated';

import { DEMO_WINDOWS } from './demoData';
import { buildInstant, findSchoolDay, type FakeClock } from './FakeClock';

export function buildPeriodAvailability(
  clock: FakeClock,
  period: MealPeriod,
  date = clock.getServiceDate(),
): PeriodAvailability {
  const window = DEMO_WINDOWS.find((candidate) => candidate.period === period);
  if (!window) throw new Error(`school.json has no window for period "${period}"`);

  const opensAt = buildInstant(date, window.orderOpen);
  const closesAt = buildInstant(date, window.orderCutoff);
  return {
    period,
    isOpen: isSchoolDay(date) && clock.hasReached(opensAt) && !clock.hasReached(closesAt),
    opensAt,
    closesAt,
    pickupStartsAt: buildInstant(date, window.pickupStart),
    pickupEndsAt: buildInstant(date, window.pickupEnd),
    slots: [],
  };
}

export function buildAvailability(clock: FakeClock): Availability {
  const serviceDate = clock.getServiceDate();
  const nextDate = addDaysToDate(serviceDate, 1);
  const nextServiceDate = findSchoolDay(nextDate, 1);
  const { period, opensAt } = buildPeriodAvailability(clock, 'breakfast', nextServiceDate);
  return {
    serverTime: clock.getTime(),
    serviceDate,
    serviceDateEndsAt: buildInstant(nextDate, '00:00:00'),
    weekStart: clock.getWeekStart(),
    closure: isSchoolDay(serviceDate) ? null : { kind: 'weekend', reason: null },
    nextOpening: { serviceDate: nextServiceDate, period, opensAt },
    guestOrdersAllowed: true,
    periods: MEAL_PERIODS.map((mealPeriod) => buildPeriodAvailability(clock, mealPeriod)),
    remainingStock: {},
  };
}
