import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../test/ControllableServer';
import { DEVICE_ID } from '../../test/factories';
import { pressButton } from '../../test/formActions';
import { renderApp } from '../../test/renderApp';

describe('for a guest', () => {
  it('offers Log in and Register, and no account actions', async () => {
    await renderApp({ route: 'Account' });

    expect(screen.getByRole('button', { name: 'Log in' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Register' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign out|Delete account/ })).not.toBeOnTheScreen();
  });

  it("lists today's orders of this device", async () => {
    const server = new ControllableServer();
    server.addOrder({ deviceId: DEVICE_ID, orderNumber: 142 });

    await renderApp({ route: 'Account', server });

    expect(screen.getByText(/#142/)).toBeOnTheScreen();
  });

  it('says when ordering needs an account', async () => {
    const server = new ControllableServer();
    server.stubAvailability({ guestOrdersAllowed: false });

    await renderApp({ route: 'Account', server });

    expect(screen.getByText('You need an account to order.')).toBeOnTheScreen();
  });

  it('summarizes the avoided allergens', async () => {
    await renderApp({
      route: 'Account',
      preferences: { avoidedAllergens: ['milk', 'soy', 'sesame'] },
    });

    expect(screen.getByText('Milk +2')).toBeOnTheScreen();
  });

  it('opens the avoided allergens sheet', async () => {
    await renderApp({
      route: 'Account',
      preferences: { avoidedAllergens: ['soy'] },
    });

    await pressButton(/Allergens I avoid/);

    expect(await screen.findByRole('checkbox', { name: 'Soy' })).toBeChecked();
  });
});

describe('for a user', () => {
  it('shows the name, email and school', async () => {
    await renderApp({ route: 'Account', role: 'student' });

    expect(screen.getByRole('heading', { name: 'Maya Núñez' })).toBeOnTheScreen();
    expect(screen.getByText('maya@westview.example')).toBeOnTheScreen();
    expect(screen.getByText('Westview High student')).toBeOnTheScreen();
  });

  it('shows the profile after an offline launch', async () => {
    const { server, restartApp } = await renderApp({ route: 'Account', role: 'student' });
    await server.setOnline(false);

    await restartApp();

    expect(screen.getByRole('heading', { name: 'Maya Núñez' })).toBeOnTheScreen();
  });

  it('hides the staff area from a student', async () => {
    await renderApp({ route: 'Account', role: 'student' });

    expect(screen.queryByRole('button', { name: 'Staff area' })).not.toBeOnTheScreen();
  });

  it('opens the staff area for staff', async () => {
    await renderApp({ route: 'Account', role: 'staff' });

    await pressButton('Staff area');

    expect(await screen.findByRole('tab', { name: 'Orders' })).toBeSelected();
  });
});
