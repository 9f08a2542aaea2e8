import { calculatePrepTotals } from './prepTotals';
import { buildOrder, buildOrderLine } from '../../../test/factories';

it('counts received and preparing units as still to make', () => {
  const statuses = ['received', 'preparing', 'ready', 'collected', 'no_show'] as const;
  const orders = statuses.map((status) =>
    buildOrder({ status, lines: [buildOrderLine({ quantity: 2 })] }),
  );

  expect(calculatePrepTotals(orders)).toMatchObject([{ orderedCount: 10, remainingCount: 4 }]);
});

it('leaves out cancelled orders', () => {
  expect(calculatePrepTotals([buildOrder({ status: 'cancelled' })])).toEqual([]);
});

it('lists the item with the most still to make first', () => {
  const lines = [buildOrderLine(), buildOrderLine({ nameSnapshot: 'Milk', quantity: 3 })];

  expect(calculatePrepTotals([buildOrder({ lines })]).map(({ name }) => name)).toEqual([
    'Milk',
    'Pepperoni Slice',
  ]);
});

it('keeps one total for an item that was renamed between orders', () => {
  const renamedLine = { ...buildOrderLine(), nameSnapshot: 'Pepperoni Pizza' };

  expect(calculatePrepTotals([buildOrder(), buildOrder({ lines: [renamedLine] })])).toMatchObject([
    { remainingCount: 2 },
  ]);
});
