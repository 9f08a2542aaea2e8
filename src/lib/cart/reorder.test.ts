import { buildReorder, describeOmittedLines, findOrderToRepeat } from './reorder';
import {
  buildMenu,
  buildOrder,
  buildOrderLine,
  buildSchedule,
  buildScheduleAt,
} from '../../../test/factories';
import { SERVICE_DATE } from '../../../test/schoolTime';

function reorderLine(line, schedule = buildSchedule()) {
  return buildReorder(buildOrder({ lines: [line] }), buildMenu(), schedule);
}

it("uses the item's current name and price", () => {
  const line = { ...buildOrderLine(), nameSnapshot: 'Pizza', unitPriceCents: 300, quantity: 2 };

  expect(reorderLine(line)).toEqual({
    lines: [
      { menuItemId: line.menuItemId, name: 'Pepperoni Slice', unitPriceCents: 350, quantity: 2 },
    ],
    omittedLines: [],
  });
});

it.each([
  ['Deleted Item', 'No longer on the menu'],
  ['Veggie Dumpling Bowl', 'Sold out'],
  ['Street Tacos', 'Served Tuesday'],
  ['Bagel & Cream Cheese', 'Ordering closed'],
])('omits %s with the reason "%s"', (name, reason) => {
  expect(reorderLine(buildOrderLine({ nameSnapshot: name }))).toMatchObject({
    lines: [],
    omittedLines: [{ name, reason }],
  });
});

it('omits the units that exceed the remaining stock', () => {
  const line = buildOrderLine({ quantity: 3 });

  const { lines, omittedLines } = reorderLine(
    line,
    buildSchedule({ remainingStock: { [line.menuItemId]: 1 } }),
  );

  expect(lines).toMatchObject([{ quantity: 1 }]);
  expect(describeOmittedLines(omittedLines)).toBe('Left out: 2 × Pepperoni Slice (Only 1 left).');
});

it("keeps a line whose period is unknown, without today's schedule", () => {
  const line = buildOrderLine({ nameSnapshot: 'Bagel & Cream Cheese' });

  expect(reorderLine(line, null).lines).toHaveLength(1);
});

describe('findOrderToRepeat', () => {
  const lunch = buildOrder({ status: 'collected' });
  const snack = buildOrder({ status: 'collected', mealPeriod: 'snack' });

  function findOrderAt(timeOfDay: string, orders) {
    const schedule = buildScheduleAt(timeOfDay);
    return findOrderToRepeat(orders, { menu: buildMenu(), schedule, today: SERVICE_DATE });
  }

  it.each([
    [['received', 'cancelled', 'collected'], 'collected'],
    [['received', 'cancelled'], 'cancelled'],
    [['received'], undefined],
  ])('of %j, returns the %s order', (statuses, expectedStatus) => {
    const orders = statuses.map((status) => buildOrder({ status }));

    expect(findOrderAt('09:00', orders)?.status).toBe(expectedStatus);
  });

  it("skips an order of another day's special", () => {
    const lines = [buildOrderLine({ nameSnapshot: 'Street Tacos' })];

    expect(findOrderAt('09:00', [buildOrder({ status: 'collected', lines }), lunch])).toBe(lunch);
  });

  it('skips an order whose period has closed', () => {
    expect(findOrderAt('10:30', [snack, lunch])).toBe(lunch);
  });

  it('skips an order whose period already has an open order', () => {
    expect(findOrderAt('09:00', [buildOrder({ status: 'received' }), lunch, snack])).toBe(snack);
  });

  it('returns the newest order when none can be sent', () => {
    expect(findOrderAt('13:00', [lunch, snack])).toBe(lunch);
  });
});
