import { describeSlotTotals } from './mealWindows';
import { buildMealWindow } from '../../../test/managerFactories';

it.each([
  [5, '7 pickup times, up to 350 orders in all'],
  [10, '4 pickup times, up to 200 orders in all'],
  [60, '1 pickup time, up to 50 orders in all'],
])('describes 35 minutes in slots of %i minutes as %j', (slotMinutes, expected) => {
  expect(describeSlotTotals(buildMealWindow({ slotMinutes, slotCapacity: 50 }))).toBe(expected);
});

it('describes nothing for a window without slots', () => {
  expect(describeSlotTotals(buildMealWindow())).toBeNull();
});
