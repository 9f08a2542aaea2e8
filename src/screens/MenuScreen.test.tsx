import { screen } from '@testing-library/react-native';

import { ControllableServer } from '../../test/ControllableServer';
import { buildMenu } from '../../test/factories';
import { pressButton } from '../../test/formActions';
import { getAddButton, getItemRow, searchMenu } from '../../test/menuActions';
import { renderApp } from '../../test/renderApp';
import { buildSchoolInstant } from '../../test/schoolTime';
import { advanceTime } from '../../test/timers';

const FIRST_ITEM_NAME = 'Bean & Cheese Burrito';

describe('a row', () => {
  it('shows the price and the meal periods', async () => {
    await renderApp({ route: 'Menu' });

    expect(getItemRow(FIRST_ITEM_NAME)).toHaveTextContent(/\$4\.75.*Lunch/);
  });

  it.each([
    ['Veggie Dumpling Bowl', /Sold out/],
    ['Smash Burger', /Served Friday/],
    ['Buttermilk Pancakes', /Ordering closed/],
  ])('says why %s cannot be added', async (itemName, expectedReason) => {
    await renderApp({ route: 'Menu' });

    await searchMenu(itemName);

    expect(getAddButton(itemName)).toBeDisabled();
    expect(getItemRow(itemName)).toHaveTextContent(expectedReason);
  });

  it.each([
    ['Tomato Soup', /Contains milk/],
    ['Soup of the Day', /Allergens not listed/],
  ])('flags %s for a student who avoids milk', async (itemName, expectedFlag) => {
    await renderApp({ route: 'Menu', preferences: { avoidedAllergens: ['milk'] } });

    await searchMenu(itemName);

    expect(getItemRow(itemName)).toHaveTextContent(expectedFlag);
  });

  it('is disabled at its cutoff without a refetch', async () => {
    const { server } = await renderApp({ route: 'Menu', now: buildSchoolInstant('11:14') });
    server.stallRequests('GET /availability');

    await advanceTime(61_000);

    expect(getAddButton(FIRST_ITEM_NAME)).toBeDisabled();
    expect(screen.getByText(/^Ordering has closed for today/)).toBeOnTheScreen();
  });

  it('shows a change that arrives as a live event', async () => {
    const { server } = await renderApp({ route: 'Menu' });

    server.findItem(FIRST_ITEM_NAME).priceCents = 500;
    await server.emitEvent('menu');

    expect(getItemRow(FIRST_ITEM_NAME)).toHaveTextContent(/\$5\.00/);
  });
});

describe('loading', () => {
  it('shows a skeleton until the first menu arrives', async () => {
    const server = new ControllableServer();
    server.stallRequests('GET /menu');

    await renderApp({ server, route: 'Menu' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('recovers from an error on Retry', async () => {
    const server = new ControllableServer();
    server.stubError('GET /menu');
    await renderApp({ server, route: 'Menu' });
    server.removeStub('GET /menu');

    await pressButton('Retry');

    expect(await screen.findByText(FIRST_ITEM_NAME)).toBeOnTheScreen();
  });

  it('says so when the menu has no items', async () => {
    const server = new ControllableServer();
    server.stubResponse('GET /menu', buildMenu({ items: [], specials: [] }));

    await renderApp({ server, route: 'Menu' });

    expect(screen.getByText("The menu isn't posted yet")).toBeOnTheScreen();
  });

  it('shows the cached menu before the network answers', async () => {
    const { server, restartApp } = await renderApp({ route: 'Menu' });
    await advanceTime(3000);
    server.stallRequests('GET /menu');
    server.stallRequests('GET /availability');

    await restartApp();

    expect(getAddButton(FIRST_ITEM_NAME)).toBeEnabled();
  });

  it("allows adding offline when only yesterday's availability is cached", async () => {
    const { server } = await renderApp({ route: 'Menu', now: buildSchoolInstant('15:00') });
    await server.setOnline(false);

    server.setTime(buildSchoolInstant('09:00', '2027-01-14'));
    await advanceTime(1000);

    expect(screen.getByText('No connection. This menu may be out of date.')).toBeOnTheScreen();
    expect(getAddButton(FIRST_ITEM_NAME)).toBeEnabled();
  });
});
