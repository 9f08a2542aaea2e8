import { openStaffTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getSheet, getTextbox } from '../support/locators';
import { choosePhoto, INVALID_PHOTO, selectEditorItem } from '../support/managerActions';
import { disconnectServer } from '../support/network';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ caller: 'manager', permissions: 'denied' });
  await openStaffTab(page, 'Menu');
});

test('item form new', async ({ page }) => {
  await pressButton(page, 'New item');
  await expect(getTextbox(page, 'Name')).toBeEmpty();
  await captureScreen(page);
});

test('item form errors', async ({ page }) => {
  await pressButton(page, 'New item');
  await getTextbox(page, 'Portions a day').fill('2.5');
  await pressButton(page, 'Save item');
  await expect(getTextbox(page, 'Name')).toBeFocused();
  await captureScreen(page);
});

test.describe('for an existing item', () => {
  test.beforeEach(({ page }) => selectEditorItem(page, 'Chicken Katsu Curry'));

  test('item form', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await expect(getTextbox(page, 'Name')).toHaveValue('Chicken Katsu Curry');
    await captureScreen(page);
  });

  test('item form scrolled', async ({ page }) => {
    await page.getByText('Sold only on days when it is the special').scrollIntoViewIfNeeded();
    await expect(page.getByRole('switch', { name: 'Only as a special' })).toBeChecked();
    await captureScreen(page);
  });

  test('item form illustration picker', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, 'Change illustration');
    await expect(page.getByRole('radio', { name: 'Curry' })).toBeChecked();
    await captureScreen(page);
  });

  test('item form category picker', async ({ page }) => {
    await pressButton(page, 'Category, Daily Entree');
    await expect(getSheet(page, 'Choose a category')).toBeVisible();
    await captureScreen(page);
  });

  test('item form with a photo', async ({ page }) => {
    await choosePhoto(page);
    await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
    await captureScreen(page);
  });

  test('item form camera denied', async ({ page }) => {
    await pressButton(page, 'Add a photo');
    await pressButton(page, 'Take a photo');
    await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
    await captureScreen(page);
  });

  test('item form photo rejected', async ({ page }) => {
    await choosePhoto(page, INVALID_PHOTO);
    await pressButton(page, 'Save changes');
    await expect(page.getByRole('alert')).toContainText("its photo isn't");
    await captureScreen(page);
  });

  test('item form offline', async ({ page, server }) => {
    await getTextbox(page, 'Price').fill('7');
    await disconnectServer(page, server.url);
    await pressButton(page, 'Save changes');
    await expectText(page, /Check your Wi-Fi/);
    await captureScreen(page);
  });

  test('item form unsaved changes', async ({ page }) => {
    await getTextbox(page, 'Price').fill('7');
    await pressButton(page, 'Back');
    await expect(getSheet(page, 'Discard your changes?')).toBeVisible();
    await captureScreen(page);
  });

  test('item form deletion', async ({ page }) => {
    await pressButton(page, 'Delete item');
    await expect(page.getByRole('dialog')).toContainText('Its special on Jan 13 goes too.');
    await captureScreen(page);
  });
});
