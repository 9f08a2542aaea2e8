import { describeExpiredOrder, describeOrderStatus } from './ticket';
import { buildOrder } from '../../../test/factories';

it.each([
  [{ status: 'received' }, 'Order received', 'The kitchen has your order.'],
  [{ status: 'preparing' }, 'Being prepared', 'Pickup starts at 12:00 PM.'],
  [{ status: 'ready' }, 'Ready for pickup', 'Show this at the counter from 12:00 PM.'],
  [
    { status: 'collected', collectedAt: '2027-01-13T12:04:09-08:00' },
    'Order collected',
    'Picked up at 12:04 PM.',
  ],
  [{ status: 'cancelled' }, 'Order cancelled', 'You cancelled it. Nothing to pay.'],
  [
    { status: 'cancelled', cancelledByStaff: true },
    'Order cancelled',
    'The kitchen cancelled it. Nothing to pay.',
  ],
  [{ status: 'no_show' }, 'Pickup missed', "This order wasn't collected in time."],
])('describes %j', (fields, title, message) => {
  expect(describeOrderStatus(buildOrder(fields))).toEqual({ title, message });
});

it("names an expired order's date", () => {
  expect(describeExpiredOrder(buildOrder({ serviceDate: '2027-01-12' })).message).toContain(
    'Tuesday, January 12',
  );
});
