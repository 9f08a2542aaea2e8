import { openStaffTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getSheet, getTextbox } from '../support/locators';
import {
  applyLongestNames,
  LONGEST_CATEGORY_NAME,
  LONGEST_ITEM_NAME,
} from '../support/longestNames';
import { openEditorSection, pickTime } from '../support/managerActions';

test('editor items', { tag: ['@screen', '@tablet'] }, async ({ page, openApp, server }) => {
  await server.updateItem('Chicken Katsu Curry', { dailyStock: 20 });
  await server.updateItem('Meatball Pasta', { soldOut: true });
  await server.updateItem('Miso Ramen', { active: false });
  await server.createOrder({ items: { 'Chicken Katsu Curry': 6 } });
  await openApp({ caller: 'manager' });
  await openStaffTab(page, 'Menu');
  await expectText(page, /14 of 20 left/);
  await captureScreen(page);
});

test('editor items for kitchen staff', async ({ page, openApp }) => {
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Menu');
  await expect(page.getByRole('switch', { name: 'Miso Ramen in stock' })).toBeVisible();
  await captureScreen(page);
});

test('editor items without a match', async ({ page, openApp }) => {
  await openApp({ caller: 'manager' });
  await openStaffTab(page, 'Menu');
  await page.getByRole('searchbox', { name: 'Search items' }).fill('lobster');
  await expectText(page, 'No items match');
  await captureScreen(page);
});

for (const section of ['Items', 'Specials']) {
  test(`editor ${section} empty menu`, async ({ page, openApp, server }) => {
    await server.resetData('empty');
    await openApp({ caller: 'manager' });
    await openEditorSection(page, section);
    await expect(page.getByRole('button', { name: 'Import a menu' })).toBeVisible();
    await captureScreen(page);
  });
}

for (const [section, expectedText] of [
  ['Items', LONGEST_ITEM_NAME],
  ['Categories', LONGEST_CATEGORY_NAME],
  ['Specials', LONGEST_ITEM_NAME],
] as const) {
  test(`editor ${section} longest names`, async ({ page, openApp, server }) => {
    await applyLongestNames(server);
    await openApp({ caller: 'manager' });
    await openEditorSection(page, section);
    await expectText(page, expectedText);
    await captureScreen(page);
  });
}

test.describe('categories', () => {
  test.beforeEach(async ({ page, openApp, server }) => {
    const category = { name: 'Desserts', illustration: 'cookie', active: false };
    await server.callApi('manager', 'POST', '/staff/categories', category);
    await openApp({ caller: 'manager' });
    await openEditorSection(page, 'Categories');
  });

  test('editor categories', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Move Breakfast up' })).toBeVisible();
    await captureScreen(page);
  });

  test('editor category form', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, /^Breakfast/);
    await expect(getSheet(page, 'Edit category')).toBeVisible();
    await captureScreen(page);
  });

  test('editor category duplicate name', async ({ page }) => {
    await pressButton(page, 'New category');
    await getTextbox(page, 'Name').fill('pizza');
    await pressButton(page, 'Save category');
    await expect(page.getByText('That name is already in use.')).toBeVisible();
    await captureScreen(page);
  });

  test('editor category deletion', async ({ page }) => {
    await pressButton(page, /^Desserts/);
    await pressButton(page, 'Delete category');
    await expect(getSheet(page, 'Delete Desserts?')).toBeVisible();
    await captureScreen(page);
  });
});

test.describe('hours', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ caller: 'manager' });
    await openEditorSection(page, 'Hours');
  });

  test('editor hours', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await expect(page.getByText('50 orders every 5 min')).toBeVisible();
    await captureScreen(page);
  });

  test('editor hours form', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, /^Lunch/);
    await expect(page.getByText('7 pickup times, up to 350 orders in all')).toBeVisible();
    await captureScreen(page);
  });

  test('editor hours errors', async ({ page }) => {
    await pressButton(page, /^Lunch/);
    await getTextbox(page, 'Orders each').fill('0');
    await pickTime(page, 'Ordering opens', '11:30');
    await expect(page.getByText('Ordering must close after it opens.')).toBeVisible();
    await captureScreen(page);
  });
});
