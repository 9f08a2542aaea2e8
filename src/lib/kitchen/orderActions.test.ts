import { buildAdvanceRequest, describeSkippedOrders, getAdvanceLabel } from './orderActions';
import { buildOrder } from '../../../test/factories';

it.each([
  ['received', false, 'Start preparing'],
  ['preparing', false, 'Mark ready'],
  ['ready', false, 'Paid and collected'],
  ['ready', true, 'Mark collected'],
  ['collected', true, undefined],
] as const)(
  'labels the next step of a %s order with paid=%s as %s',
  (status, paid, expectedLabel) => {
    expect(getAdvanceLabel(buildOrder({ status, paid }))).toBe(expectedLabel);
  },
);

describe('buildAdvanceRequest', () => {
  it('records no payment before collection', () => {
    expect(buildAdvanceRequest(buildOrder({ status: 'preparing' }))).toEqual({
      expectedStatus: 'preparing',
    });
  });

  it('records the payment when it collects an unpaid order', () => {
    expect(buildAdvanceRequest(buildOrder({ status: 'ready' }), 'card')).toEqual({
      expectedStatus: 'ready',
      markPaid: true,
      paymentMethod: 'card',
    });
  });

  it("leaves a paid order's recorded method alone", () => {
    const order = buildOrder({ status: 'ready', paid: true, paidMethod: 'card' });

    expect(buildAdvanceRequest(order, 'cash')).toEqual({ expectedStatus: 'ready' });
  });
});

it('describes skipped orders in one sentence for each cause', () => {
  const sentences = describeSkippedOrders([
    { id: 'a', orderNumber: 3, status: 'preparing' },
    { id: 'b', orderNumber: 5, status: 'cancelled' },
    { id: 'c', orderNumber: 8, status: 'preparing' },
    { id: 'd', orderNumber: null, status: null },
  ]);

  expect(sentences).toEqual([
    'Orders 3 and 8 were already started.',
    'Order 5 was cancelled.',
    '1 order could not be found.',
  ]);
});
