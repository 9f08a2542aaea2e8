import { screen } from '@testing-library/react-native';

import { renderCheckout } from '../../../../test/checkoutActions';
import { ControllableServer } from '../../../../test/ControllableServer';
import { buildUser, DEVICE_ID } from '../../../../test/factories';
import { fillField, pressButton, pressControl } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { dumpStorage } from '../../../../test/storage';

const { id: userId } = buildUser('student');

function renderAccount(server = new ControllableServer()) {
  server.addOrder({ userId, orderNumber: 142 });
  return renderApp({ route: 'Account', role: 'student', server });
}

/** The row and the button of its confirmation sheet have the same `name`. */
async function confirmAction(name: string) {
  await pressButton(name);
  await pressButton(name);
}

describe.each(['Sign out', 'Delete account'])('%s', (action) => {
  it('leaves nothing of the account on any screen', async () => {
    await renderAccount();
    await pressControl('tab', 'Home');
    await pressControl('tab', 'Account');

    await confirmAction(action);

    expect(
      screen.queryByText(/Maya|Núñez|142/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('leaves nothing of the account in storage', async () => {
    const { services } = await renderAccount();
    expect(await dumpStorage()).toContain('Maya');

    await confirmAction(action);

    expect(await dumpStorage()).not.toMatch(new RegExp(`maya|student_id|${userId}`, 'i'));
    expect(await services.tokenStorage.loadCredentials()).toBeNull();
  });

  it('clears the special request that the user had typed', async () => {
    await renderCheckout();
    await fillField('Special request (optional)', 'Lactose free');
    await pressControl('tab', 'Account');

    await confirmAction(action);
    await pressControl('tab', 'Order');

    expect(screen.getByLabelText('Special request (optional)')).toHaveDisplayValue('');
  });

  it('ends the session on the server', async () => {
    const { server } = await renderAccount();

    await confirmAction(action);

    expect(server.usersByToken.size).toBe(0);
  });

  it("gives the numbers of the account's open orders only", async () => {
    const server = new ControllableServer();
    server.addOrder({ userId, orderNumber: 18, mealPeriod: 'snack', status: 'ready' });
    server.addOrder({ userId, orderNumber: 3, mealPeriod: 'breakfast', status: 'collected' });
    server.addOrder({ deviceId: DEVICE_ID, orderNumber: 77 });
    await renderAccount(server);

    await pressButton(action);

    expect(screen.getByText(/^Orders #18 and #142 stay with the kitchen/)).toBeOnTheScreen();
  });
});

it('signs out offline, and stays signed out after a relaunch', async () => {
  const { server, restartApp } = await renderAccount();
  await server.setOnline(false);

  await confirmAction('Sign out');
  await restartApp();

  expect(screen.getByRole('button', { name: 'Log in' })).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is declined', async () => {
  const { server } = await renderAccount();
  await pressButton('Delete account');

  await pressButton('Keep my account');

  expect(server.listRequests('DELETE /account')).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Maya Núñez' })).toBeOnTheScreen();
});

it('keeps the session when deletion fails offline', async () => {
  const { server, services } = await renderAccount();
  await server.setOnline(false);

  await confirmAction('Delete account');

  expect(screen.getByRole('alert')).toHaveTextContent(/^No connection/);
  expect(await services.tokenStorage.loadCredentials()).toMatchObject({ userId });
});

it('tells the last manager to appoint another before deleting', async () => {
  const { server } = await renderAccount();
  server.stubError('DELETE /account', 409, { code: 'last_manager' });

  await confirmAction('Delete account');

  expect(screen.getByRole('alert')).toHaveTextContent(/Make someone else a manager first/);
});
