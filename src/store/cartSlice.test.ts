import {
  addCartLine,
  addOrderLinesToCart,
  cartReducer,
  dismissOmittedLines,
  removeOrderedLines,
  setCartLineQuantity,
} from './cartSlice';
import { buildCartLine, buildOrder, buildOrderLine } from '../../test/factories';

const pizza = buildCartLine();
const milk = buildCartLine({ name: 'Milk' });
const juice = buildCartLine({ name: 'Apple Juice' });
const reorder = {
  lines: [pizza],
  omittedLines: [{ ...milk, reason: 'Sold out' }],
  preferredMealPeriod: 'snack',
};

function reduceActions(...actions) {
  return actions.reduce(cartReducer, undefined);
}

it('merges a repeated add into its line, at the first price', () => {
  const cart = reduceActions(addCartLine(pizza), addCartLine({ ...pizza, unitPriceCents: 375 }));

  expect(cart.lines).toEqual([{ ...pizza, unitPriceCents: 350, quantity: 2 }]);
});

it.each([addCartLine, setCartLineQuantity])('$type stops at 10 for a line', (createAction) => {
  const cart = reduceActions(addCartLine(pizza), createAction({ ...pizza, quantity: 11 }));

  expect(cart.lines).toMatchObject([{ quantity: 10 }]);
});

it('adds no line to a cart of 20 units', () => {
  const cart = reduceActions(
    ...[pizza, milk, juice].map((line) => addCartLine({ ...line, quantity: 10 })),
  );

  expect(cart.lines.map(({ name }) => name)).toEqual(['Pepperoni Slice', 'Milk']);
});

it('replaces its lines with those of a reorder', () => {
  expect(reduceActions(addCartLine(juice), addOrderLinesToCart(reorder))).toMatchObject(reorder);
});

it("forgets a reorder's period and omitted lines with its last line", () => {
  const cart = reduceActions(
    addOrderLinesToCart(reorder),
    setCartLineQuantity({ ...pizza, quantity: 0 }),
  );

  expect(cart).toEqual({ lines: [], preferredMealPeriod: null, generation: 1 });
});

it('keeps its lines when the omitted lines are dismissed', () => {
  const cart = reduceActions(addOrderLinesToCart(reorder), dismissOmittedLines());

  expect(cart).toEqual({ lines: [pizza], preferredMealPeriod: 'snack', generation: 1 });
});

it('keeps only what was added after the order was sent', () => {
  const order = buildOrder({ lines: [buildOrderLine(), buildOrderLine({ nameSnapshot: 'Milk' })] });

  const cart = reduceActions(
    ...[pizza, milk, pizza, juice].map((line) => addCartLine(line)),
    removeOrderedLines(order),
  );

  expect(cart.lines).toEqual([pizza, juice]);
});
