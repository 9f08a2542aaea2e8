import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { applyLongestNames, LONGEST_ITEM_NAME } from '../support/longestNames';
import { addItemToCart, applyFilters, openItemDetail } from '../support/menuActions';

test('item detail avoided allergen', { tag: '@screen' }, async ({ page, server, openApp }) => {
  await server.resetData('demo');
  await openApp();
  await applyFilters(page, ['Sesame']);
  const sheet = await openItemDetail(page, 'Teriyaki Chicken Bento');
  await expect(sheet).toContainText('Contains sesame, which you avoid.');
  await captureScreen(page);
});

const ITEM_STATES = [
  { state: 'allergens not listed', itemName: 'Soup of the Day', text: 'Allergens not listed.' },
  { state: 'no listed allergen', itemName: 'Apple Juice', text: 'lists none' },
  { state: 'sold out', itemName: 'Veggie Dumpling Bowl', text: 'Sold out' },
  { state: 'served another day', itemName: 'Smash Burger', text: 'Served Friday' },
];

for (const { state, itemName, text } of ITEM_STATES) {
  test(`item detail ${state}`, async ({ page, openApp }) => {
    await openApp();
    await expect(await openItemDetail(page, itemName)).toContainText(text);
    await captureScreen(page);
  });
}

test('item detail stock limit', async ({ page, server, openApp }) => {
  await server.createOrder({ items: { 'Teriyaki Chicken Bento': 7 } });
  await openApp();
  await addItemToCart(page, 'Teriyaki Chicken Bento');
  await expect(await openItemDetail(page, 'Teriyaki Chicken Bento')).toContainText('Only 1 left');
  await captureScreen(page);
});

test('item detail longest names', async ({ page, server, openApp }) => {
  await applyLongestNames(server);
  await openApp();
  await expect(await openItemDetail(page, LONGEST_ITEM_NAME)).toContainText('$999.99');
  await captureScreen(page);
});
