import type { Order } from '@/services/generated';

import {
  describeNewOrders,
  describeOrderOutcome,
  groupByPickupTime,
  partitionByStage,
  searchOrders,
  sortByLastName,
} from './staffOrders';
import { buildOrder } from '../../../test/factories';
import { buildSchoolInstant } from '../../../test/schoolTime';

function listNumbers(orders: Order[]) {
  return orders.map(({ orderNumber }) => orderNumber);
}

it('puts collected, cancelled and no-show orders in the done stage', () => {
  const statuses = ['ready', 'collected', 'cancelled', 'no_show'] as const;

  const { done } = partitionByStage(statuses.map((status) => buildOrder({ status })));

  expect(done.map(({ status }) => status)).toEqual(['collected', 'cancelled', 'no_show']);
});

it('groups orders by pickup time, earliest first', () => {
  const orders = ['13:00', '12:55', '13:00'].map((time, index) =>
    buildOrder({ orderNumber: index + 1, pickupStartsAt: buildSchoolInstant(time) }),
  );

  expect(groupByPickupTime(orders).map(listNumbers)).toEqual([[2], [1, 3]]);
});

it('sorts by last name, ignoring case and accents', () => {
  const orders = ['Zhang', 'de Leon', 'Álvarez', 'Evans'].map((lastName) =>
    buildOrder({ lastName }),
  );

  expect(sortByLastName(orders).map(({ lastName }) => lastName)).toEqual([
    'Álvarez',
    'de Leon',
    'Evans',
    'Zhang',
  ]);
});

it.each([
  ['14', [14]],
  [' #142 ', [142]],
  ['THAO nguyen', [14]],
  ["o'brien", [142]],
  ['7', []],
])('searches for %j and finds orders %j', (searchText, expectedNumbers) => {
  const orders = [
    buildOrder({ orderNumber: 14, firstName: 'Thảo', lastName: 'Nguyễn' }),
    buildOrder({ orderNumber: 142, firstName: 'Zoë', lastName: 'O’Brien' }),
  ];

  expect(listNumbers(searchOrders(orders, searchText))).toEqual(expectedNumbers);
});

it.each<[Partial<Order>, string]>([
  [{ status: 'collected', collectedAt: buildSchoolInstant('12:06') }, 'at 12:06 PM'],
  [{ status: 'no_show' }, 'Not picked up'],
  [{ status: 'cancelled' }, 'by the student'],
  [{ status: 'cancelled', cancelledByStaff: true }, 'by staff'],
  [
    { status: 'cancelled', cancelledByStaff: true, cancellationReason: 'We ran out' },
    'by staff: We ran out',
  ],
])('describes the outcome of %j as %j', (fields, expectedText) => {
  expect(describeOrderOutcome(buildOrder(fields))).toBe(expectedText);
});

it('counts new orders by period', () => {
  const orders = [buildOrder({ mealPeriod: 'snack' }), buildOrder(), buildOrder()];

  expect(describeNewOrders(orders)).toBe('1 new snack order and 2 new lunch orders');
});
