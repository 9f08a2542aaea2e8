import type { Order } from '@/services/generated';

import { appendDigit, describeCollectionRestriction } from './pickupCounter';
import { buildOrder } from '../../../test/factories';
import { buildSchoolInstant } from '../../../test/schoolTime';

const collectedAt = buildSchoolInstant('12:06');

it.each([
  ['14', '0', '140'],
  ['', '0', ''],
  ['1234', '5', '1234'],
])('appends to %j the digit %j, giving %j', (digits, digit, expectedDigits) => {
  expect(appendDigit(digits, digit)).toBe(expectedDigits);
});

it.each<[Partial<Order>, string | null]>([
  [{ status: 'ready' }, null],
  [{ status: 'received' }, "Not ready yet. The kitchen hasn't started it."],
  [{ status: 'preparing' }, "Not ready yet. It's being prepared."],
  [
    { status: 'collected', collectedAt, paid: true, paidMethod: 'cash' },
    'Already collected at 12:06 PM. Paid $3.50 in cash.',
  ],
  [{ status: 'collected', collectedAt }, 'Already collected at 12:06 PM. $3.50 not paid.'],
  [{ status: 'cancelled' }, 'Cancelled by the student'],
  [{ status: 'no_show' }, "Marked as a no-show, so it can't be collected."],
])('describes the collection restriction of %j', (fields, expectedText) => {
  expect(describeCollectionRestriction(buildOrder(fields))).toBe(expectedText);
});
