import { buildSchoolInstant } from '../../test/schoolTime';
import { openTab, pressButton } from '../support/actions';
import { expectSheet, expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { applyLongestNames, LONGEST_ITEM_NAME } from '../support/longestNames';
import { storeCart, storeSlice } from '../support/storage';

const FULL_CART = {
  [LONGEST_ITEM_NAME]: 10,
  'Pepperoni Slice': 2,
  'Apple Juice': 1,
  Milk: 1,
  'Tomato Soup': 1,
  'Turkey Club': 1,
  'Garden Salad': 1,
  'Falafel Pita': 1,
  'Fresh Fruit Cup': 1,
  'Berry Smoothie': 1,
};

test('cart preview with items', { tag: '@screen' }, async ({ page, server, openApp }) => {
  await storeCart(page, server);
  await openApp();
  await openTab(page, 'Menu');
  await pressButton(page, 'Cart, 3 items');
  await expectSheet(page, 'Your cart');
  await captureScreen(page);
});

test('cart preview empty', async ({ page, openApp }) => {
  await openApp();
  await pressButton(page, 'Cart, 0 items');
  await expectText(page, 'Lunch orders are open until 11:15 AM.');
  await captureScreen(page);
});

test.describe('with a full cart', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    await applyLongestNames(server);
    await storeCart(page, server, FULL_CART);
    await openApp();
  });

  test('cart preview 20 units and longest names', async ({ page }) => {
    await pressButton(page, 'Cart, 20 items');
    await expectSheet(page, 'Your cart');
    await captureScreen(page);
  });

  test('order 20 units and longest names', async ({ page }) => {
    await openTab(page, 'Order');
    await expectText(page, 'Limit 10 per order');
    await captureScreen(page);
  });
});

test('order empty', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Order');
  await expectText(page, 'Lunch orders are open until 11:15 AM.');
  await captureScreen(page);
});

test('order empty at the weekend', async ({ page, server, openApp }) => {
  await server.setTime(buildSchoolInstant('10:00', '2027-01-16'));
  await openApp();
  await openTab(page, 'Order');
  await expectText(page, /closed for the weekend/);
  await captureScreen(page);
});

test('order line notes', async ({ page, server, openApp }) => {
  await storeCart(page, server, { 'Teriyaki Chicken Bento': 8, 'Soup of the Day': 1, Milk: 1 });
  await storeSlice(page, 'preferences', {
    avoidedAllergens: ['sesame'],
    hasConfirmedStudent: false,
    lastPaymentMethod: null,
    lastPickupSlotStarts: {},
  });
  await server.updateItem('Milk', { priceCents: 125 });
  await openApp();
  await openTab(page, 'Order');
  await expectText(page, 'Contains sesame');
  await captureScreen(page);
});
