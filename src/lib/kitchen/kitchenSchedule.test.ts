import type { MealPeriod, Order } from '@/services/generated';

import {
  describeNoShowRestriction,
  isOrderLate,
  isOrderNew,
  selectWorkingPeriod,
} from './kitchenSchedule';
import { buildOrder, buildScheduleAt } from '../../../test/factories';
import { buildSchoolInstant, SERVICE_DATE } from '../../../test/schoolTime';

describe('selectWorkingPeriod', () => {
  const lunchOrder = buildOrder();
  const snackOrder = buildOrder({ mealPeriod: 'snack' });
  const collectedSnackOrder = buildOrder({ mealPeriod: 'snack', status: 'collected' });

  function selectPeriodAt(
    timeOfDay: string,
    orders: Order[],
    currentPeriod: MealPeriod | null = null,
  ) {
    return selectWorkingPeriod({
      orders,
      serviceDate: SERVICE_DATE,
      schedule: buildScheduleAt(timeOfDay),
      currentPeriod,
    });
  }

  it.each([
    ['06:45', 'breakfast'],
    ['07:55', 'snack'],
    ['10:15', 'lunch'],
    ['17:00', 'lunch'],
  ])('selects by the clock at %s when there are no orders', (timeOfDay, expectedPeriod) => {
    expect(selectPeriodAt(timeOfDay, [])).toBe(expectedPeriod);
  });

  it('leaves a period that has no orders for one that has', () => {
    expect(selectPeriodAt('09:41', [lunchOrder], 'snack')).toBe('lunch');
  });

  it('does not open on a period whose pickup has ended', () => {
    expect(selectPeriodAt('11:00', [snackOrder, lunchOrder])).toBe('lunch');
  });

  it('keeps the current period when an earlier one gets an order', () => {
    expect(selectPeriodAt('09:41', [snackOrder, lunchOrder], 'lunch')).toBe('lunch');
  });

  it('keeps the current period past its pickup while it has open orders', () => {
    expect(selectPeriodAt('10:20', [snackOrder, lunchOrder], 'snack')).toBe('snack');
  });

  it.each([
    ['10:14', 'snack'],
    ['10:15', 'lunch'],
  ])('at %s, with every snack order finished, selects %s', (timeOfDay, expectedPeriod) => {
    expect(selectPeriodAt(timeOfDay, [collectedSnackOrder, lunchOrder], 'snack')).toBe(
      expectedPeriod,
    );
  });
});

describe('describeNoShowRestriction', () => {
  const order = buildOrder({ status: 'ready', pickupEndsAt: buildSchoolInstant('12:05') });

  it("names the end of the period's pickup, not of the order's slot", () => {
    expect(describeNoShowRestriction(order, buildScheduleAt('12:34'))).toBe(
      'Available once pickup ends at 12:35 PM',
    );
  });

  it('returns null from the end of pickup', () => {
    expect(describeNoShowRestriction(order, buildScheduleAt('12:35'))).toBeNull();
  });

  it('returns null for an order of an earlier day', () => {
    const earlierOrder = { ...order, serviceDate: '2027-01-12' };

    expect(describeNoShowRestriction(earlierOrder, buildScheduleAt('06:00'))).toBeNull();
  });
});

it.each([
  ['received', '11:59', false],
  ['received', '12:00', true],
  ['preparing', '12:00', true],
  ['ready', '12:30', false],
] as const)('isOrderLate for a %s 12:00 order at %s is %s', (status, timeOfDay, expected) => {
  expect(isOrderLate(buildOrder({ status }), buildScheduleAt(timeOfDay))).toBe(expected);
});

it.each([
  ['received', '09:42', true],
  ['received', '09:43', false],
  ['preparing', '09:41', false],
] as const)('isOrderNew for a %s order of 9:41 at %s is %s', (status, timeOfDay, expected) => {
  expect(isOrderNew(buildOrder({ status }), buildScheduleAt(timeOfDay))).toBe(expected);
});
