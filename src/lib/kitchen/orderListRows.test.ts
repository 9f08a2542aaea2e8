import { buildOrderListRows, buildPickupGroups, buildUnfinishedGroups } from './orderListRows';
import { buildOrder } from '../../../test/factories';
import { buildSchoolInstant } from '../../../test/schoolTime';

it("puts each pickup time's header before its orders", () => {
  const orders = [
    buildOrder({ orderNumber: 1, pickupStartsAt: buildSchoolInstant('12:05') }),
    buildOrder({ orderNumber: 2 }),
  ];

  const rows = buildOrderListRows(buildPickupGroups(orders));

  expect(
    rows.map((row) => (row.type === 'header' ? row.group.title : row.order.orderNumber)),
  ).toEqual(['Pickup 12:00', 2, 'Pickup 12:05', 1]);
});

it('groups unfinished orders by date, latest first, and then by status', () => {
  const groups = buildUnfinishedGroups([
    buildOrder({ serviceDate: '2027-01-11', status: 'preparing' }),
    buildOrder({ serviceDate: '2027-01-12', status: 'ready' }),
    buildOrder({ serviceDate: '2027-01-12', status: 'received' }),
  ]);

  expect(groups.map(({ title }) => title)).toEqual([
    'Jan 12 · Received',
    'Jan 12 · Ready',
    'Jan 11 · Preparing',
  ]);
});
