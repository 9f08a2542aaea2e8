import type { CartLine } from './cart';
import { describeExceededLimit, describePeriodConflict, getAddableQuantity } from './cartAddition';
import {
  buildCartLine,
  buildMenuItem,
  buildSchedule,
  buildScheduleAt,
} from '../../../test/factories';

const milk = buildMenuItem({ name: 'Milk' });

function buildLines(quantities: Record<string, number>): CartLine[] {
  return Object.entries(quantities).map(([name, quantity]) => buildCartLine({ name, quantity }));
}

describe('getAddableQuantity', () => {
  it.each([
    ['the line limit', { Milk: 3 }, null, 7],
    ['the cart limit', { 'Apple Juice': 10, 'Hot Cocoa': 8 }, null, 2],
    ['the stock', { Milk: 3 }, 4, 1],
    ['zero when the stock fell below the line', { Milk: 3 }, 2, 0],
  ])('is bounded by %s', (_bound, quantities, remainingStock, expectedQuantity) => {
    expect(getAddableQuantity(buildLines(quantities), milk.id, remainingStock)).toBe(
      expectedQuantity,
    );
  });
});

describe('describeExceededLimit', () => {
  it('allows an add that reaches all three limits exactly', () => {
    const lines = buildLines({ Milk: 8, 'Apple Juice': 10 });

    expect(describeExceededLimit(lines, milk.id, 10, 2)).toBeNull();
  });

  it.each([
    ['line', { Milk: 10 }, null, 'You can order up to 10 of each item.'],
    ['cart', { 'Apple Juice': 10, 'Hot Cocoa': 10 }, null, 'Your cart holds up to 20 items.'],
    ['stock', { Milk: 4 }, 4, "Only 4 left today, so you can't add more."],
  ])('names the %s limit', (_limit, quantities, remainingStock, expectedMessage) => {
    expect(describeExceededLimit(buildLines(quantities), milk.id, remainingStock, 1)).toBe(
      expectedMessage,
    );
  });
});

describe('describePeriodConflict', () => {
  const bagel = buildMenuItem({ name: 'Bagel', mealPeriods: ['breakfast'] });
  const muffin = buildMenuItem({ name: 'Muffin', mealPeriods: ['breakfast', 'snack'] });
  const pizza = buildMenuItem({ name: 'Pizza', mealPeriods: ['snack', 'lunch'] });

  it('returns null while the shared period is open', () => {
    expect(describePeriodConflict(pizza, [muffin], buildSchedule())).toBeNull();
  });

  it('warns once the shared period has closed', () => {
    const schedule = buildScheduleAt('09:45');

    expect(describePeriodConflict(pizza, [muffin], schedule)).toBe(
      'Added to cart, but no open meal serves everything in your cart.',
    );
  });

  it('names the item that shares no period', () => {
    expect(describePeriodConflict(pizza, [milk, bagel], buildSchedule())).toContain(
      'a different meal than Bagel.',
    );
  });

  it('assumes that every period is open without a schedule', () => {
    expect(describePeriodConflict(bagel, [muffin], null)).toBeNull();
  });
});
