import { enterSignInCode, submitLogIn } from '../support/accountActions';
import { openStaffTab, openTab, pressButton } from '../support/actions';
import { fillGuestForm, getSendButton } from '../support/checkoutActions';
import { expect, test } from '../support/fixtures';
import { getRadio, getTextbox, getVisibleText } from '../support/locators';
import { chooseMenuFile, selectEditorItem } from '../support/managerActions';
import { addItemToCart } from '../support/menuActions';

const STAFF_EMAIL = 'ana@caterer.example';

test('an empty database leads to a collected order in Sales', async ({
  page,
  secondPage,
  openApp,
  server,
}) => {
  test.slow();
  await server.resetData('empty');
  await openApp({ caller: 'manager' });

  await test.step('the manager imports a menu', async () => {
    await openStaffTab(page, 'Manage');
    await pressButton(page, 'Add items');
    await pressButton(page, 'Import a menu');
    await chooseMenuFile(page, [
      'Item;Section;Price',
      'Lasagna;Daily Entree;4,35',
      'Cookie;Desserts;1,15',
    ]);
    await pressButton(page, 'Import 2 items');
  });

  await test.step("the manager sets today's special", async () => {
    await pressButton(page, 'Set the specials');
    await pressButton(page, /^Wednesday, January 13/);
    await selectEditorItem(page, 'Lasagna');
    await pressButton(page, 'Save special');
  });

  await test.step('the manager adds a staff member', async () => {
    await openTab(page, 'Manage');
    await pressButton(page, 'Add staff');
    await pressButton(page, 'Add a person');
    await getTextbox(page, 'First name').fill('Ana');
    await getTextbox(page, 'Last name').fill('Ortiz');
    await getTextbox(page, 'Email').fill(STAFF_EMAIL);
    await pressButton(page, 'Add to the team');
    await pressButton(page, 'Back');
  });

  await test.step('a guest orders the special', async () => {
    await openApp({ page: secondPage });
    await secondPage.getByRole('button', { name: 'Wednesday, today: Lasagna' }).waitFor();
    await addItemToCart(secondPage, 'Lasagna');
    await fillGuestForm(secondPage, 'Zoë', 'O’Brien');
    await getRadio(secondPage, 'Cash').click();
    await getSendButton(secondPage).click();
    await pressButton(secondPage, 'Back to menu');
  });

  await test.step('the staff member logs in', async () => {
    await submitLogIn(secondPage, STAFF_EMAIL);
    await enterSignInCode(secondPage);
    await getVisibleText(secondPage, 'Ana Ortiz').waitFor();
  });

  await test.step('the staff member hands the order over', async () => {
    await openStaffTab(secondPage, 'Orders');
    await pressButton(secondPage, 'Start preparing order 1');
    await openTab(secondPage, /^Preparing/);
    await pressButton(secondPage, 'Mark ready order 1');
    await openTab(secondPage, /^Ready/);
    await pressButton(secondPage, 'Paid and collected order 1');
  });

  await pressButton(page, /Sales$/);
  await expect(page.getByRole('group', { name: 'Cash, $4.35' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Lasagna, 1 ordered' })).toBeVisible();
});
