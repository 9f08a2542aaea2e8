import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../../test/ControllableServer';
import { fillField, pressButton } from '../../../test/formActions';
import { buildSalesReport } from '../../../test/managerFactories';
import { renderApp } from '../../../test/renderApp';

function renderClosedDays() {
  const server = new ControllableServer();
  const closedDays = [
    { id: 'break', startDate: '2027-02-15', endDate: '2027-02-19', reason: 'Winter break' },
  ];
  server.stubResponse('GET /staff/closed-days', { closedDays });
  server.stubResponse('GET /staff/reports/sales', buildSalesReport({ openCount: 12 }));
  server.stubRoute('POST /staff/closed-days', ({ body }) => {
    closedDays.push({ id: 'created', ...body });
    return { status: 201, body };
  });
  server.stubRoute('DELETE /staff/closed-days/break', () => {
    closedDays.shift();
    return { status: 204 };
  });
  return renderApp({ server, route: 'ClosedDays', role: 'manager' });
}

it('adds the range picked on the calendar to the list', async () => {
  await renderClosedDays();

  await pressButton('Add closed days');
  await pressButton(/18 January/);
  await pressButton(/20 January/);
  await fillField('Reason', 'Kitchen repairs');
  await pressButton('Close Jan 18–20');

  expect(screen.getByText('Jan 18–20')).toBeOnTheScreen();
  expect(screen.getByText('Kitchen repairs')).toBeOnTheScreen();
});

it.each([
  [/13 January/, 1],
  [/14 January/, 0],
])("picking %s shows %i warnings about today's orders", async (dayName, expectedCount) => {
  await renderClosedDays();

  await pressButton('Add closed days');
  await pressButton(dayName);

  expect(screen.queryAllByText(/Today already has 12 open orders/)).toHaveLength(expectedCount);
});

it('reopens closed days after confirmation', async () => {
  await renderClosedDays();

  await pressButton('Remove Feb 15–19');
  await pressButton('Reopen');

  expect(screen.getByText('No closed days coming up')).toBeOnTheScreen();
});
