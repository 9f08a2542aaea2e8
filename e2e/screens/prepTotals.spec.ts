import { buildSchoolInstant } from '../../test/schoolTime';
import { openStaffTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { selectPeriod } from '../support/kitchenActions';

test.beforeEach(async ({ page, server, openApp }) => {
  await server.resetData('demo', buildSchoolInstant('10:30'));
  await openApp({ caller: 'staff' });
  await openStaffTab(page, 'Prep');
  await selectPeriod(page, 'Lunch');
});

test('prep totals lunch', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
  await expectText(page, '2 orders have a special request');
  await captureScreen(page);
});

test('prep totals one pickup time', async ({ page }) => {
  await page.getByRole('radio', { name: '12:05' }).check();
  await captureScreen(page);
});

test('prep totals special requests', async ({ page }) => {
  await pressButton(page, 'View');
  await expectText(page, 'Extra crispy');
  await captureScreen(page);
});
