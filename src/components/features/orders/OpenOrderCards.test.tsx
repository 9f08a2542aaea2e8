import { screen } from '@testing-library/react-native';

import { renderTicket } from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { buildUser } from '../../../../test/factories';
import { pressButton } from '../../../../test/formActions';

it("shows today's open orders only, earliest pickup first", async () => {
  const server = new ControllableServer();
  const userId = buildUser().id;
  server.addOrder({ userId, serviceDate: '2027-01-12', status: 'ready' });
  server.addOrder({ userId, status: 'cancelled' });
  server.addOrder({ userId, status: 'ready', mealPeriod: 'snack' });

  await renderTicket({ mealPeriod: 'lunch' }, { server, route: 'Home' });

  expect(screen.getAllByText(/^#\d+$/).map(({ props }) => props.children)).toEqual(['#2', '#3']);
});

it('opens the ticket', async () => {
  await renderTicket({}, { route: 'Home' });

  await pressButton('Order 1, Order received, Lunch · 12:00–12:35');

  expect(screen.getByLabelText('Order number 1')).toBeOnTheScreen();
});
