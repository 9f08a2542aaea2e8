import { openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LONGEST_ITEM_NAME } from '../support/longestNames';
import { chooseMenuFile, openManageScreen } from '../support/managerActions';
import { disconnectServer } from '../support/network';

const CSV_LINES = [
  'Name,Category,Price,Allergens',
  'Chocolate Chip Cookie,Desserts,1.15,"milk, wheat"',
  'Lemonade,Drinks,1.75,none',
  `${LONGEST_ITEM_NAME},Daily Entree,8.95,`,
  'Pepperoni Slice,Pizza,3.75,"milk, wheat, soy"',
  'Milk,Drinks,1.00,',
  'Trail Mix,Healthy Snacks,2.00,nuts',
  'Minestrone,Soup,,',
];

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ caller: 'manager' });
  await openManageScreen(page, /^Import a menu/);
});

test('import', { tag: '@screen' }, async ({ page }) => {
  await expectText(page, 'Bring in your spreadsheet');
  await captureScreen(page);
});

test('import preview', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await chooseMenuFile(page, CSV_LINES);
  await expectText(page, 'Chocolate Chip Cookie');
  await captureScreen(page);
});

test('import preview changed', async ({ page }) => {
  await chooseMenuFile(page, CSV_LINES);
  await openTab(page, 'Changed 1');
  await expect(page.getByText('Price: $3.50 → $3.75')).toBeVisible();
  await captureScreen(page);
});

test('import preview skipped', async ({ page }) => {
  await chooseMenuFile(page, CSV_LINES);
  await openTab(page, 'Skipped 2');
  await expectText(page, 'Row 8');
  await captureScreen(page);
});

test('import preview without changes', async ({ page }) => {
  await chooseMenuFile(page, ['Name,Category,Price', 'Milk,Drinks,1.00']);
  await expectText(page, 'Milk');
  await captureScreen(page);
});

test('import preview of 2,000 rows', async ({ page }) => {
  const rows = Array.from({ length: 2000 }, (_, index) => `Dish ${index},Station ${index % 40},4`);
  await chooseMenuFile(page, ['Name,Category,Price', ...rows]);
  await expectText(page, 'Dish 0');
  expect(await page.getByText(/^Dish \d+$/).count()).toBeLessThan(50);
  await captureScreen(page);
});

test('import rejected file', async ({ page }) => {
  await chooseMenuFile(page, ['Name,Category', 'Milk,Drinks']);
  await expect(page.getByRole('alert')).toContainText('Price');
  await captureScreen(page);
});

test('import offline', async ({ page, server }) => {
  await disconnectServer(page, server.url);
  await chooseMenuFile(page, CSV_LINES);
  await expect(page.getByRole('alert')).toContainText('No connection');
  await captureScreen(page);
});

test('import finished', async ({ page }) => {
  await chooseMenuFile(page, CSV_LINES);
  await pressButton(page, 'Import 4 items');
  await expectText(page, 'Menu imported');
  await captureScreen(page);
});
