import { openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { expect, test } from '../support/fixtures';
import { getAddButton, selectDrawerEntry } from '../support/menuActions';
import { stallRequests } from '../support/network';
import { waitForStoredMenu } from '../support/storage';

test('acceptance check 1: add to cart', async ({ page, openApp }) => {
  await openApp();
  await selectDrawerEntry(page, 'Pizza');

  await getAddButton(page, 'Pepperoni Slice').click();

  await expectText(page, 'Added to cart');
  await expect(page.getByRole('button', { name: 'Cart, 1 item' })).toContainText('1');
  await pressButton(page, 'Cart, 1 item');
  await expect(page.getByRole('dialog')).toContainText(/Pepperoni Slice.*Subtotal.*\$3\.50/);
});

test('the cached menu shows before the network answers', async ({ page, openApp }) => {
  await openApp();
  await waitForStoredMenu(page);
  await stallRequests(page, '/menu');
  await stallRequests(page, '/availability');

  await page.reload();
  await openTab(page, 'Menu');

  await expect(getAddButton(page, 'Chicken Katsu Curry')).toBeEnabled();
});

test('a menu change arrives without a reload', async ({ page, server, openApp }) => {
  const { id } = await server.findItem('Tomato Soup');
  await openApp();
  await selectDrawerEntry(page, 'Soup');
  await expect(getAddButton(page, 'Tomato Soup')).toBeEnabled();

  await server.callApi('staff', 'PUT', `/staff/items/${id}/sold-out`, { soldOut: true });

  await expect(getAddButton(page, 'Tomato Soup')).toBeDisabled();
  await expect(getAddButton(page, 'Tomato Soup')).toBeInViewport();
});

test('the closed side menu is hidden from screen readers', async ({ page, openApp }) => {
  await openApp();

  await selectDrawerEntry(page, 'Soup');

  await expect(page.getByRole('navigation')).toHaveCount(0);
});
