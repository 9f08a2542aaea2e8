import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { expect, test } from '../support/fixtures';
import { chooseFile, downloadFile } from '../support/managerActions';
import { failRequests } from '../support/network';

const BYTE_ORDER_MARK = '\uFEFF';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ caller: 'manager' });
  await openStaffTab(page, 'Manage');
});

test('the exported menu imports back unchanged', async ({ page }) => {
  const file = await downloadFile(page, /^Export the menu/);

  await pressButton(page, /^Import a menu/);
  await chooseFile(page, 'Choose a file', { ...file, mimeType: 'text/csv' });

  await expect(page.getByRole('tab', { name: /^Unchanged [1-9]/, selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: /^(Added|Changed|Skipped) 0$/ })).toHaveCount(3);
});

test("the week's orders export with accents and a byte order mark", async ({ page, server }) => {
  await server.createOrder({ lastName: 'Núñez' });
  await pressButton(page, /Sales$/);
  await openTab(page, 'Week');

  const { name, buffer } = await downloadFile(page, 'Export these orders');

  expect(name).toBe('lunchbell-orders-2027-01-11-to-2027-01-15.csv');
  expect(buffer.toString()).toMatch(new RegExp(`^${BYTE_ORDER_MARK}.*Núñez`, 's'));
});

test('a failed export gives its cause', async ({ page }) => {
  await failRequests(page, '/staff/menu/export');

  await pressButton(page, /^Export the menu/);

  await expectText(page, /The cafeteria system is busy/);
});
