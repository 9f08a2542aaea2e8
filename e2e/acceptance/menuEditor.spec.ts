import { openStaffTab, openTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { expect, test } from '../support/fixtures';
import { getTextbox, getVisibleText } from '../support/locators';
import {
  choosePhoto,
  INVALID_PHOTO,
  openEditorSection,
  pickTime,
  selectEditorItem,
} from '../support/managerActions';
import { getSearchField } from '../support/menuActions';
import { muteLiveEvents } from '../support/network';

// The socket stays silent, so each change must reach the student's screens without an event.
test.beforeEach(({ page }) => muteLiveEvents(page));

test('acceptance check 11: weekly specials', async ({ page, openApp, server }) => {
  await server.callApi('manager', 'DELETE', '/staff/specials/2027-01-11/3');
  await openApp({ caller: 'manager' });
  await openEditorSection(page, 'Specials');

  await pressButton(page, /^Wednesday, January 13/);
  await selectEditorItem(page, 'Turkey Club');
  await getTextbox(page, 'Note (optional)').fill('With a pickle');
  await pressButton(page, 'Save special');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Wednesday, today: Turkey Club' })).toBeVisible();
  await expectText(page, /Check the cafeteria whiteboard/);
});

test("a new price shows on the student's menu", async ({ page, openApp }) => {
  await openApp({ caller: 'manager' });
  await openTab(page, 'Menu');
  await getSearchField(page).fill('Turkey Club');
  await openStaffTab(page, 'Menu');

  await selectEditorItem(page, 'Turkey Club');
  await getTextbox(page, 'Price').fill('8,95');
  await pressButton(page, 'Save changes');
  await page.getByRole('switch', { name: 'Turkey Club in stock' }).waitFor();
  await pressButton(page, 'Back');

  await expect(getSearchField(page)).toBeVisible();
  await expectText(page, '$8.95');
});

test('a new cutoff shows on Home', async ({ page, openApp }) => {
  await openApp({ caller: 'manager' });
  await openEditorSection(page, 'Hours');

  await pressButton(page, /^Lunch/);
  await pickTime(page, 'Ordering closes', '11:45');
  await pressButton(page, 'Save hours');
  await pressButton(page, 'Back');

  await expect(page.getByRole('group', { name: /^Lunch: .*11:45/ })).toBeVisible();
});

test('a new item gets its photo after a rejected one', async ({ page, openApp, server }) => {
  await openApp({ caller: 'manager' });
  await openStaffTab(page, 'Menu');
  await pressButton(page, 'New item');
  await getTextbox(page, 'Name').fill('Baked Ziti');
  await getTextbox(page, 'Price').fill('4.35');
  await pressButton(page, 'Category, Choose');
  await page.getByRole('radio', { name: 'Daily Entree' }).click();
  await choosePhoto(page, INVALID_PHOTO);
  await pressButton(page, 'Save item');
  await getVisibleText(page, /its photo isn't/).waitFor();

  await choosePhoto(page);
  await pressButton(page, 'Save item');

  const photo = page.getByRole('button', { name: 'Baked Ziti' }).locator('img[src*="/photos/"]');
  await expect(photo).toHaveJSProperty('naturalWidth', 400);
  expect(await server.findItem('Baked Ziti')).toMatchObject({ priceCents: 435 });
});
