import { describeUnavailableSlot, findLastSlotStart, getDefaultSlotStart } from './slotSelection';
import { buildOrder } from '../../../test/factories';
import { buildSlots } from '../../../test/pickupSlots';

it.each([
  ['the last time if it has room', [1, 1], '12:05:00', '12:05:00'],
  ['the earliest with room if the last time is full', [0, 1, 0], '12:10:00', '12:05:00'],
  ['the earliest if the last time no longer exists', [1, 1], '12:03:00', '12:00:00'],
  ['the earliest for a first order', [1, 1], undefined, '12:00:00'],
  ['none if all are full', [0, 0], '12:00:00', null],
])('defaults to %s', (_description, remainingCapacities, lastSlotStart, expected) => {
  expect(getDefaultSlotStart(buildSlots(remainingCapacities), lastSlotStart)).toBe(expected);
});

it('finds the newest slot of the same period', () => {
  const orders = [
    buildOrder({ mealPeriod: 'snack', pickupSlotStart: '10:05:00' }),
    buildOrder({ pickupSlotStart: null }),
    buildOrder({ pickupSlotStart: '12:10:00' }),
    buildOrder({ pickupSlotStart: '12:20:00' }),
  ];

  expect(findLastSlotStart(orders, 'lunch')).toBe('12:10:00');
});

it.each([
  ['12:00:00', '12:00 PM has filled up.'],
  ['12:03:00', '12:03 PM is no longer offered.'],
  ['12:05:00', null],
  [null, null],
])('describes the selected slot %s as %p', (slotStart, expected) => {
  expect(describeUnavailableSlot(buildSlots([0, 1]), slotStart)).toBe(expected);
});
