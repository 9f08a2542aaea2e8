import { buildSchoolInstant } from '../../test/schoolTime';
import { openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getHeading, getVisibleText } from '../support/locators';
import {
  applyLongestNames,
  LONGEST_CATEGORY_NAME,
  LONGEST_ITEM_NAME,
} from '../support/longestNames';
import {
  addItemToCart,
  applyFilters,
  getAddButton,
  getSearchField,
  selectDrawerEntry,
  selectFilters,
} from '../support/menuActions';
import { disconnectServer, failRequests, stallRequests } from '../support/network';

test('menu after an add', { tag: '@screen' }, async ({ page, server, openApp }) => {
  await server.resetData('demo');
  await openApp();
  await selectDrawerEntry(page, 'Bento Bowls');
  await getAddButton(page, 'California Roll Box').click();
  await expectText(page, 'Added to cart');
  await captureScreen(page);
});

test('menu first category', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Menu');
  await expectText(page, 'Served Monday');
  await captureScreen(page);
});

test('menu closed period and allergen flags', async ({ page, openApp }) => {
  await openApp();
  await applyFilters(page, ['Eggs']);
  await selectDrawerEntry(page, 'Breakfast');
  await expect(getVisibleText(page, 'Contains eggs').first()).toBeVisible();
  await captureScreen(page);
});

test('menu loading', async ({ page, openApp }) => {
  await stallRequests(page, '/menu');
  await openApp();
  await openTab(page, 'Menu');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page);
});

test('menu error', async ({ page, openApp }) => {
  await failRequests(page, '/menu');
  await openApp();
  await openTab(page, 'Menu');
  await expect(getHeading(page, "Couldn't load the menu")).toBeVisible();
  await captureScreen(page);
});

test('menu empty', async ({ page, server, openApp }) => {
  await server.resetData('empty');
  await openApp();
  await openTab(page, 'Menu');
  await expect(getHeading(page, "The menu isn't posted yet")).toBeVisible();
  await captureScreen(page);
});

test('menu offline', async ({ page, server, openApp }) => {
  await openApp();
  await selectDrawerEntry(page, 'Drinks');
  await disconnectServer(page, server.url);
  await expectText(page, /This menu may be out of date/);
  await captureScreen(page);
});

test('menu weekend', async ({ page, server, openApp }) => {
  await server.setTime(buildSchoolInstant('10:00', '2027-01-16'));
  await openApp();
  await selectDrawerEntry(page, 'Pizza');
  await expectText(page, /closed for the weekend/);
  await captureScreen(page);
});

test('menu weekend on a small phone', async ({ page, server, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await server.setTime(buildSchoolInstant('10:00', '2027-01-16'));
  await openApp();
  await selectDrawerEntry(page, 'Menu');
  await expect(getVisibleText(page, /closed for the weekend/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page);
});

test('menu longest names', async ({ page, server, openApp }) => {
  await applyLongestNames(server);
  await openApp();
  await selectDrawerEntry(page, LONGEST_CATEGORY_NAME);
  await expect(getAddButton(page, LONGEST_ITEM_NAME)).toBeVisible();
  await captureScreen(page);
});

test('menu search with filters', async ({ page, openApp }) => {
  await openApp();
  await applyFilters(page, ['Lunch', 'Vegetarian']);
  await getSearchField(page).fill('tomato');
  await expect(getAddButton(page, 'Tomato Soup')).toBeVisible();
  await captureScreen(page);
});

test('menu search without results', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Menu');
  await getSearchField(page).fill('lobster');
  await expect(getHeading(page, 'Nothing matches')).toBeVisible();
  await captureScreen(page);
});

test('menu stock limit', async ({ page, server, openApp }) => {
  await server.createOrder({ items: { 'Teriyaki Chicken Bento': 7 } });
  await openApp();
  await addItemToCart(page, 'Teriyaki Chicken Bento');
  await addItemToCart(page, 'Teriyaki Chicken Bento');
  await expectText(page, /^Only 1 left today/);
  await captureScreen(page);
});

test('menu meal period conflict', async ({ page, server, openApp }) => {
  await server.setTime(buildSchoolInstant('07:00'));
  await openApp();
  await addItemToCart(page, 'Bagel & Cream Cheese');
  await addItemToCart(page, 'Tomato Soup');
  await expectText(page, /for a different meal/);
  await captureScreen(page);
});

test('menu filters', { tag: '@screen' }, async ({ page, openApp }) => {
  await openApp();
  await selectFilters(page, ['Lunch', 'Vegetarian', 'Sesame', 'Hide what I avoid']);
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page);
});

test('avoided allergens selected', { tag: '@screen' }, async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Account');
  await pressButton(page, /^Allergens I avoid/);
  await page.getByRole('checkbox', { name: 'Peanuts' }).check();
  await captureScreen(page);
});

test('side menu open', { tag: '@screen' }, async ({ page, openApp }) => {
  await openApp({ caller: 'staff' });
  await selectDrawerEntry(page, 'Bento Bowls');
  await pressButton(page, 'Open side menu');
  await expect(page.getByRole('navigation')).toBeInViewport({ ratio: 1 });
  await captureScreen(page);
});

test('side menu longest names', async ({ page, server, openApp }) => {
  await applyLongestNames(server);
  await openApp();
  await pressButton(page, 'Open side menu');
  await expect(page.getByRole('button', { name: LONGEST_CATEGORY_NAME })).toBeInViewport({
    ratio: 1,
  });
  await captureScreen(page);
});
