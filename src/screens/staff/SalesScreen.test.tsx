import { fireEvent, screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../test/ControllableServer';
import { pressButton, pressControl } from '../../../test/formActions';
import { buildSalesReport } from '../../../test/managerFactories';
import { renderApp } from '../../../test/renderApp';
import { buildSchoolInstant } from '../../../test/schoolTime';
import { flushUpdates } from '../../../test/timers';

const SALES_ROUTE = 'GET /staff/reports/sales';

function renderSales(reportFields: object, now?: string) {
  const server = new ControllableServer();
  server.stubRoute(SALES_ROUTE, ({ query }) => ({
    status: 200,
    body: buildSalesReport({ ...query, ...reportFields }),
  }));
  return renderApp({ server, route: 'Sales', role: 'manager', now });
}

it('shows every figure of the report', async () => {
  await renderSales({
    paidCents: 841_225,
    paidCentsByMethod: { cash: 142_675, card: 235_500, student_id: 463_050 },
    orderCount: 1318,
    cancelledCount: 9,
    expiredCount: 3,
    noShowCount: 14,
    collectedUnpaidCount: 2,
    collectedUnpaidCents: 1050,
    readyOnTimeRatio: 0.958,
    bestSellers: [{ menuItemId: 'deleted', name: 'Pepperoni Slice', quantity: 412 }],
  });

  expect(screen.getAllByRole('group').map(({ props }) => props['aria-label'])).toEqual([
    'Paid, $8,412.25',
    'Ready on time, 96%',
    'Orders, 1,318',
    'No-shows, 14',
    'Cash, $1,426.75',
    'Credit card, $2,355.00',
    'Student ID, $4,630.50',
    'Collected but unpaid, 2 orders · $10.50',
    'Cancelled, 9 orders',
    'Left unfinished, 3 orders',
    'Pepperoni Slice, 412 ordered',
  ]);
});

it('draws the chart once it has a width', async () => {
  await renderSales({
    orderCount: 1,
    days: [{ serviceDate: '2027-01-11', orderCount: 241, paidCents: 0 }],
  });
  const chart = screen.getByLabelText('Monday, January 11: 241 orders');

  await flushUpdates(() => fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } }));

  expect(screen.getByText('241')).toBeOnTheScreen();
});

it.each([
  ['Day', '2027-01-12', '2027-01-12'],
  ['Week', '2027-01-04', '2027-01-08'],
  ['Month', '2026-12-01', '2026-12-31'],
])('steps back one %s to %s–%s', async (tabName, startDate, endDate) => {
  const { server } = await renderSales({});

  await pressControl('tab', tabName);
  await pressButton(/^Previous/);

  expect(server.listRequests(SALES_ROUTE).at(-1).query).toEqual({ startDate, endDate });
});

it('steps forward no further than today at the weekend', async () => {
  await renderSales({}, buildSchoolInstant('10:00', '2027-01-16'));
  await pressButton('Previous day');

  await pressButton('Next day');

  expect(screen.getByText('Today · Sat, Jan 16')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

it('says when a period has no orders', async () => {
  await renderSales({});

  expect(screen.getByText('No orders for this day')).toBeOnTheScreen();
});
