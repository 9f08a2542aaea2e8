import { screen, userEvent } from '@testing-library/react-native';

import { ControllableServer } from '../../../../test/ControllableServer';
import { buildCartLine } from '../../../../test/factories';
import { pressButton } from '../../../../test/formActions';
import { getAddButton } from '../../../../test/menuActions';
import { renderApp, type RenderAppOptions } from '../../../../test/renderApp';

const ITEM_NAME = 'Bean & Cheese Burrito';

async function renderMenuAndAddItem(options: RenderAppOptions = {}) {
  const app = await renderApp({ route: 'Menu', ...options });
  await userEvent.press(getAddButton(ITEM_NAME));
  return app;
}

function expectOutcome(toastMessage: string | RegExp, cartLabel: string) {
  expect(screen.getByText(toastMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: cartLabel })).toBeOnTheScreen();
}

it('adds one item and confirms it', async () => {
  const { services } = await renderMenuAndAddItem();

  expectOutcome('Added to cart', 'Cart, 1 item');
  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

it("opens Order from the toast's View button", async () => {
  await renderMenuAndAddItem();

  await pressButton('View');

  expect(await screen.findByRole('tab', { name: 'Order', selected: true })).toBeOnTheScreen();
});

it('rejects an add past the line limit', async () => {
  await renderMenuAndAddItem({ cartLines: [buildCartLine({ name: ITEM_NAME, quantity: 10 })] });

  expectOutcome('You can order up to 10 of each item.', 'Cart, 10 items');
});

it('rejects an add past the cart limit', async () => {
  await renderMenuAndAddItem({
    cartLines: ['Milk', 'Apple Juice'].map((name) => buildCartLine({ name, quantity: 10 })),
  });

  expectOutcome('Your cart holds up to 20 items.', 'Cart, 20 items');
});

it('rejects an add past the remaining stock', async () => {
  const line = buildCartLine({ name: ITEM_NAME, quantity: 2 });
  const server = new ControllableServer();
  server.stubAvailability({ remainingStock: { [line.menuItemId]: 2 } });

  await renderMenuAndAddItem({ server, cartLines: [line] });

  expectOutcome(/^Only 2 left today/, 'Cart, 2 items');
});

it('warns at once about an item that shares no meal period with the cart', async () => {
  await renderMenuAndAddItem({ cartLines: [buildCartLine({ name: 'Hot Cocoa' })] });

  expectOutcome(/a different meal than Hot Cocoa/, 'Cart, 2 items');
});
