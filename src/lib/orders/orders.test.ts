import {
  formatFullName,
  formatPickupRange,
  getEffectivePaymentMethod,
  isOrderExpired,
  isOrderOpen,
  isOrderPast,
  listStatusChanges,
  summarizeOrderLines,
} from './orders';
import { buildOrder, buildOrderLine } from '../../../test/factories';

const TODAY = '2027-01-13';
const YESTERDAY = '2027-01-12';

it.each([
  ['received', TODAY, { isOpen: true, isExpired: false, isPast: false }],
  ['preparing', TODAY, { isOpen: true, isExpired: false, isPast: false }],
  ['ready', TODAY, { isOpen: true, isExpired: false, isPast: false }],
  ['ready', YESTERDAY, { isOpen: false, isExpired: true, isPast: true }],
  ['collected', YESTERDAY, { isOpen: false, isExpired: false, isPast: true }],
  ['cancelled', TODAY, { isOpen: false, isExpired: false, isPast: true }],
  ['no_show', TODAY, { isOpen: false, isExpired: false, isPast: true }],
])('classifies a %s order of %s', (status, serviceDate, expected) => {
  const order = buildOrder({ status, serviceDate });

  expect({
    isOpen: isOrderOpen(order, TODAY),
    isExpired: isOrderExpired(order, TODAY),
    isPast: isOrderPast(order, TODAY),
  }).toEqual(expected);
});

it('does not expire an order while the date is unknown', () => {
  expect(isOrderExpired(buildOrder(), undefined)).toBe(false);
});

it('lists status changes, and not new orders', () => {
  const [changed, unchanged, added] = [buildOrder({ status: 'ready' }), buildOrder(), buildOrder()];
  const previousOrders = [{ ...changed, status: 'preparing' }, unchanged];

  expect(listStatusChanges(previousOrders, [added, changed, unchanged])).toEqual([changed]);
});

it.each([
  ['Maya', 'Núñez', 'Maya Núñez'],
  ['', '', 'Name removed'],
])('formats the names "%s" and "%s" as "%s"', (firstName, lastName, expected) => {
  expect(formatFullName({ firstName, lastName })).toBe(expected);
});

it("formats the pickup range in the school's time", () => {
  const pickup = {
    pickupStartsAt: '2027-01-13T12:55:00-08:00',
    pickupEndsAt: '2027-01-13T13:00:00-08:00',
  };

  expect(formatPickupRange(pickup)).toBe('12:55–1:00');
});

it('summarizes lines without a quantity of 1', () => {
  const lines = [buildOrderLine({ quantity: 2 }), buildOrderLine({ nameSnapshot: 'Milk' })];

  expect(summarizeOrderLines(lines)).toBe('2 Pepperoni Slice, Milk');
});

it('prefers the method really used to the one that the student chose', () => {
  const order = buildOrder({ paymentMethod: 'cash', paid: true, paidMethod: 'card' });

  expect(getEffectivePaymentMethod(order)).toBe('card');
});
