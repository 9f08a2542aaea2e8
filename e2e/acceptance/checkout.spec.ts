import { buildSchoolInstant } from '../../test/schoolTime';
import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText, expectTicket } from '../support/assertions';
import { fillGuestForm, getCartButton, getSendButton } from '../support/checkoutActions';
import { expect, test } from '../support/fixtures';
import { getTextbox } from '../support/locators';
import { addItemToCart } from '../support/menuActions';
import { disconnectServer, muteLiveEvents } from '../support/network';
import { storeCart, waitForStoredMenu } from '../support/storage';

test('acceptance check 3: preview limit', async ({ page, openApp }) => {
  await openApp();
  await addItemToCart(page, 'Pepperoni Slice');
  await addItemToCart(page, 'Apple Juice');

  await getCartButton(page, '2 items').click();

  const preview = page.getByRole('dialog', { name: 'Your cart' });
  await expect(preview.getByRole('group', { name: 'Subtotal $5.00' })).toBeVisible();
  await expect(preview.getByRole('button')).toHaveAccessibleName('Place your order');
  await pressButton(preview, 'Place your order');
  await expect(page.getByRole('tab', { name: 'Order', selected: true })).toBeVisible();
});

test('acceptance check 4: quantity and total', async ({ page, server, openApp }) => {
  await storeCart(page, server, { 'Pepperoni Slice': 1 });
  await openApp();
  await openTab(page, 'Order');
  const increaseButton = page.getByRole('button', { name: 'Increase Pepperoni Slice' });

  await increaseButton.click();
  await increaseButton.click();

  await expect(increaseButton.locator('..').getByText('3')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total $10.50' })).toBeVisible();

  await pressButton(page, 'Decrease Pepperoni Slice');
  await pressButton(page, 'Decrease Pepperoni Slice');
  await pressButton(page, 'Decrease Pepperoni Slice');

  await expectText(page, 'Your cart is empty');
});

test.describe('with a stored cart', () => {
  test.beforeEach(({ page, server }) => storeCart(page, server));

  test('the last pickup time shows without scrolling', async ({ page, openApp }) => {
    await openApp();

    await openTab(page, 'Order');

    await expect(page.getByRole('radio', { name: '12:30' })).toBeInViewport();
  });

  test('acceptance check 5: name required', async ({ page, server, openApp }) => {
    await openApp();
    await fillGuestForm(page, 'Maya', '');

    await getSendButton(page).click();

    await expectText(page, 'Enter your last name');
    await expect(getTextbox(page, 'Last name')).toBeFocused();
    expect(await server.listOrders()).toEqual([]);
  });

  test('acceptance check 6: successful send', async ({ page, secondPage, server, openApp }) => {
    await openApp();
    await fillGuestForm(page);

    await getSendButton(page).click();

    await expectText(page, 'Thank you, Maya!');
    await expectTicket(page, 1);
    await pressButton(page, 'Back to menu');
    await expect(getCartButton(page, '0 items')).toBeVisible();
    await openApp({ caller: 'staff', page: secondPage });
    await openStaffTab(secondPage, 'Orders');
    await expect(secondPage.getByRole('tab', { name: /^Received/, selected: true })).toBeVisible();
    await expect(secondPage.getByRole('button', { name: 'Start preparing order 1' })).toBeVisible();
    expect(await server.listOrders()).toMatchObject([
      { status: 'received', paymentMethod: 'student_id', totalCents: 850 },
    ]);
  });

  test('acceptance check 7: cutoff', async ({ page, server, openApp }) => {
    await page.clock.setSystemTime(buildSchoolInstant('09:41'));
    await openApp();
    await fillGuestForm(page);
    await server.setTime(buildSchoolInstant('11:16'));
    await page.clock.setSystemTime(buildSchoolInstant('11:16'));

    await getSendButton(page).click();

    await expectText(page, 'Ordering for lunch has closed');
    expect(await server.listOrders()).toEqual([]);
  });

  test('acceptance check 8: sold out mid-order', async ({ page, secondPage, server, openApp }) => {
    // With live events, the line would be flagged before the student could send.
    await muteLiveEvents(page);
    await openApp();
    await fillGuestForm(page);
    await openApp({ caller: 'staff', page: secondPage });
    await openStaffTab(secondPage, 'Menu');
    await secondPage.getByRole('searchbox', { name: 'Search items' }).fill('Pepperoni');
    await secondPage.getByRole('switch', { name: 'Pepperoni Slice in stock' }).click();
    await expect.poll(async () => (await server.findItem('Pepperoni Slice')).soldOut).toBe(true);

    await getSendButton(page).click();

    await expectText(page, 'No longer available');
    await expect(getSendButton(page)).toBeDisabled();
    await pressButton(page, 'Remove Pepperoni Slice');
    await getSendButton(page).click();
    await expectTicket(page, 1);
  });

  test('acceptance check 10: offline', async ({ page, server, openApp }) => {
    await openApp();
    await waitForStoredMenu(page);
    await disconnectServer(page, server.url);
    await page.reload();

    await openTab(page, 'Menu');

    await expectText(page, 'Chicken Katsu Curry');
    await expectText(page, 'No connection. This menu may be out of date.');
    await openTab(page, 'Order');
    await expectText(page, 'No connection');
    await expect(getSendButton(page)).toBeDisabled();
  });

  for (const [firstName, lastName] of [
    ['Zoë', 'O’Brien'],
    ['Thảo', 'Nguyễn'],
  ]) {
    test(`${firstName} ${lastName} can order`, async ({ page, server, openApp }) => {
      await openApp();
      await fillGuestForm(page, firstName.normalize('NFD'), lastName.normalize('NFD'));

      await getSendButton(page).click();

      await expectText(page, `${firstName} ${lastName}`);
      expect(await server.listOrders()).toMatchObject([{ firstName, lastName }]);
    });
  }
});
