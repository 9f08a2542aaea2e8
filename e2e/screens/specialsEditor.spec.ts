import { buildSchoolInstant } from '../../test/schoolTime';
import { pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getSheet } from '../support/locators';
import { openEditorSection } from '../support/managerActions';

test('editor specials weekend', async ({ page, openApp, server }) => {
  await server.setTime(buildSchoolInstant('10:00', '2027-01-16'));
  await openApp({ caller: 'manager' });
  await openEditorSection(page, 'Specials');
  await expect(page.getByRole('button', { name: 'Monday, January 18' })).toBeVisible();
  await captureScreen(page);
});

test.describe('with an empty Friday', () => {
  test.beforeEach(async ({ page, openApp, server }) => {
    await server.callApi('manager', 'DELETE', '/staff/specials/2027-01-11/5');
    await openApp({ caller: 'manager' });
    await openEditorSection(page, 'Specials');
  });

  test('editor specials', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await expectText(page, 'Choose a special');
    await captureScreen(page);
  });

  test('editor special item picker', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, /^Friday/);
    await expect(getSheet(page, 'Choose an item').getByText('Meatball Pasta')).toBeVisible();
    await captureScreen(page);
  });

  test('editor special form', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, /^Wednesday/);
    await expect(getSheet(page, 'Special for Wed, Jan 13')).toBeVisible();
    await captureScreen(page);
  });

  test('editor special removal', async ({ page }) => {
    await pressButton(page, /^Wednesday/);
    await pressButton(page, 'Remove special');
    await expect(getSheet(page, "Remove Wednesday's special?")).toBeVisible();
    await captureScreen(page);
  });
});
