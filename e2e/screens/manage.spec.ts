import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openManageScreen } from '../support/managerActions';

test.describe('with a month of orders', () => {
  test.beforeEach(async ({ page, openApp, server }) => {
    await server.resetData('demo');
    await openApp({ caller: 'manager' });
    await openStaffTab(page, 'Manage');
  });

  test('manage', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await expectText(page, /still open$/);
    await captureScreen(page);
  });

  test('manage paused', async ({ page }) => {
    await page.getByRole('switch', { name: 'Taking orders' }).click();
    await expectText(page, /has paused ordering/);
    await captureScreen(page);
  });

  test('sales day', async ({ page }) => {
    await pressButton(page, /Sales$/);
    await expect(page.getByRole('img', { name: 'Wednesday, January 13' })).toBeVisible();
    await captureScreen(page);
  });

  test('sales week', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await pressButton(page, /Sales$/);
    await openTab(page, 'Week');
    await pressButton(page, 'Previous week');
    await expect(page.getByRole('img', { name: 'Monday, January 4' })).toBeVisible();
    await captureScreen(page);
  });

  test('sales month', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, /Sales$/);
    await openTab(page, 'Month');
    await pressButton(page, 'Previous month');
    await expect(page.getByRole('img', { name: 'December 31' })).toBeVisible();
    await captureScreen(page);
  });

  test('sales best sellers', async ({ page }) => {
    await pressButton(page, /Sales$/);
    const bestSellers = page.getByRole('group', { name: /ordered$/ });
    await expect(bestSellers).toHaveCount(10);
    await bestSellers.last().scrollIntoViewIfNeeded();
    await captureScreen(page);
  });
});

test.describe('with an empty database', () => {
  test.beforeEach(async ({ openApp, server }) => {
    await server.resetData('empty');
    await openApp({ caller: 'manager' });
  });

  test('manage first run', async ({ page }) => {
    await openStaffTab(page, 'Manage');
    await expect(page.getByRole('button', { name: 'Add items' })).toBeVisible();
    await captureScreen(page);
  });

  test('sales empty', async ({ page }) => {
    await openManageScreen(page, /Sales$/);
    await expectText(page, 'No orders for this day');
    await captureScreen(page);
  });
});
