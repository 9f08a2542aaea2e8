import { describeCartError, getLineError } from './cartValidation';
import { buildCartLine, buildMenu, buildSchedule } from '../../../test/factories';

const pizza = buildCartLine({ quantity: 3 });
const context = {
  menu: buildMenu(),
  schedule: buildSchedule(),
  mealPeriod: 'lunch',
  rejection: null,
};

function buildStockContext(remainingStock: number) {
  return {
    ...context,
    schedule: buildSchedule({ remainingStock: { [pizza.menuItemId]: remainingStock } }),
  };
}

it.each([
  ['Pepperoni Slice', undefined],
  ['Veggie Dumpling Bowl', 'No longer available'],
  ['Deleted Item', 'No longer available'],
  ['Street Tacos', 'No longer available'],
  ['Bagel & Cream Cheese', 'Not served at lunch'],
])('gives %s the error %s at lunch on Wednesday', (name, expected) => {
  expect(getLineError(buildCartLine({ name }), context)?.message).toBe(expected);
});

it.each([
  [3, undefined],
  [2, 'Only 2 left'],
  [0, 'No longer available'],
])('gives a quantity of 3 with %i in stock the error %s', (remainingStock, expected) => {
  expect(getLineError(pizza, buildStockContext(remainingStock))?.message).toBe(expected);
});

it('flags no line until the menu and schedule have loaded', () => {
  expect(
    getLineError(pizza, { ...context, menu: undefined, schedule: null, mealPeriod: null }),
  ).toBeNull();
});

it('trusts a rejection over the cached menu', () => {
  const rejection = { code: 'sold_out', message: '', menuItemIds: [pizza.menuItemId] };

  expect(getLineError(pizza, { ...context, rejection })?.kind).toBe('unavailable');
});

it.each([
  [['Milk'], null],
  [['Bagel & Cream Cheese', 'Street Tacos'], 'Remove the unavailable item to send'],
  [['Deleted Item', 'Street Tacos'], 'Remove the unavailable items to send'],
  [['Bagel & Cream Cheese'], expect.stringContaining('meal period')],
  [['Pepperoni Slice'], expect.stringContaining('Lower the quantity')],
])('describes what blocks a cart of %j', (names, expected) => {
  const lines = names.map((name) => buildCartLine({ name, quantity: 2 }));

  expect(describeCartError(lines, buildStockContext(1))).toEqual(expected);
});
