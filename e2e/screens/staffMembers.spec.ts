import { pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getSheet, getTextbox } from '../support/locators';
import { openManageScreen } from '../support/managerActions';

test('team first run', async ({ page, openApp, server }) => {
  await server.resetData('empty');
  await openApp({ caller: 'manager' });
  await openManageScreen(page, /^Team/);
  await expectText(page, 'Add your kitchen staff');
  await captureScreen(page);
});

test.describe('with kitchen staff', () => {
  test.beforeEach(async ({ page, openApp, server }) => {
    await server.callApi('manager', 'POST', '/staff/members', {
      email: 'wilhelmina.featherstonehaugh-montgomery@caterer.example',
      firstName: 'Wilhelmina Alexandrina Guadalupe Theresa',
      lastName: 'Featherstonehaugh-Montgomery de la Torre',
      role: 'staff',
    });
    await openApp({ caller: 'manager' });
    await openManageScreen(page, /^Team/);
  });

  test('team', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await expectText(page, 'Sam Rivera');
    await captureScreen(page);
  });

  test('team new member', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, 'Add a person');
    await expect(getSheet(page, 'Add a person')).toBeVisible();
    await captureScreen(page);
  });

  test('team new member errors', async ({ page }) => {
    await pressButton(page, 'Add a person');
    await getTextbox(page, 'Email').fill('Kitchen@caterer.example');
    await pressButton(page, 'Add to the team');
    await expect(page.getByText('This person is already on the team')).toBeVisible();
    await captureScreen(page);
  });

  test('team member', async ({ page }) => {
    await pressButton(page, /^Sam Rivera/);
    await expect(getSheet(page, 'Sam Rivera')).toBeVisible();
    await captureScreen(page);
  });

  test('team member removal', async ({ page }) => {
    await pressButton(page, /^Sam Rivera/);
    await pressButton(page, 'Remove from the team');
    await expect(getSheet(page, 'Remove Sam Rivera?')).toBeVisible();
    await captureScreen(page);
  });

  test('team last manager', async ({ page }) => {
    await pressButton(page, /^Dana Brooks/);
    await expect(getSheet(page, 'Dana Brooks')).toContainText('You are the only manager.');
    await captureScreen(page);
  });
});
