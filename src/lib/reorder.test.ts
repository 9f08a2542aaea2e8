import { buildReorder, describeOmittedLines } from './reorder';
import { buildMenu, buildOrder, buildOrderLine, buildSchedule } from '../../test/factories';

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
