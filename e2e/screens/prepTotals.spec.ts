import { getVisibleText, openStaffTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { selectPeriod } from '../support/kitchen';
import { buildSchoolInstant } from '../support/TestServer';

test.beforeEach(async ({ page, server, openApp }) => {
  await server.resetData('demo', buildSchoolInstant('10:30'));
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Prep');
  await selectPeriod(page, 'Lunch');
});

test('prep totals lunch', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await expect(getVisibleText(page, '2 orders have a special request')).toBeVisible();
  await captureScreen(page);
});

test('prep totals one pickup time', async ({ page }) => {
  await page.getByRole('radio', { name: '12:05' }).check();
  await captureScreen(page);
});

test('prep totals special requests', async ({ page }) => {
  await pressButton(page, 'View');
  await expect(getVisibleText(page, 'Extra crispy')).toBeVisible();
  await captureScreen(page);
});
