import {
  calculateTotalCents,
  countUnits,
  getLineQuantity,
  getMaxLineQuantity,
  hasSameQuantities,
} from './cart';
import { buildCartLine } from '../../../test/factories';

const pizza = buildCartLine({ unitPriceCents: 350, quantity: 3 });
const milk = buildCartLine({ name: 'Milk', unitPriceCents: 115, quantity: 2 });

it('counts the units of all lines', () => {
  expect(countUnits([pizza, milk])).toBe(5);
});

it('sums unit price times quantity', () => {
  expect(calculateTotalCents([pizza, milk])).toBe(1280);
});

it('gives an item that is not in the cart a quantity of 0', () => {
  expect(getLineQuantity([pizza], milk.menuItemId)).toBe(0);
});

describe('getMaxLineQuantity', () => {
  it('is 10 while the cart has room', () => {
    expect(getMaxLineQuantity([pizza, milk], pizza.menuItemId)).toBe(10);
  });

  it('is what the other lines leave of 20', () => {
    const lines = [
      pizza,
      { ...milk, quantity: 10 },
      buildCartLine({ name: 'Apple Juice', quantity: 6 }),
    ];

    expect(getMaxLineQuantity(lines, pizza.menuItemId)).toBe(4);
  });
});

it.each([
  ['another line order', [milk, pizza], true],
  ['another price', [{ ...pizza, unitPriceCents: 375 }, milk], true],
  ['another quantity', [{ ...pizza, quantity: 4 }, milk], false],
  ['a missing line', [pizza], false],
  ['an extra line', [pizza, milk, buildCartLine({ name: 'Apple Juice' })], false],
])('hasSameQuantities with %s', (_description, lines, expected) => {
  expect(hasSameQuantities(lines, [pizza, milk])).toBe(expected);
});
