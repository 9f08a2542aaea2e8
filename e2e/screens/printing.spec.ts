import { openStaffTab, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { LARGEST_ORDER, selectPeriod } from '../support/kitchenActions';

/** US Letter less half-inch margins, in CSS pixels. */
const PRINTABLE_AREA = { width: 720, height: 960 };
const SPECIAL_REQUEST = '<b>No onions</b> & "extra" sauce <3';

for (const [name, buttonName] of [
  ['bag labels', /^Print \d+ bag labels/],
  ['pickup list', /^Print pickup list/],
]) {
  test(`printed ${name}`, async ({ page, secondPage, server, openApp }) => {
    await server.resetData('demo');
    await server.createOrder(LARGEST_ORDER);
    await server.createOrder({ specialRequest: SPECIAL_REQUEST });
    await openApp({ caller: 'staff' });
    await openStaffTab(page, 'Orders');
    await selectPeriod(page, 'Lunch');
    await pressButton(page, 'Print');
    await pressButton(page, buttonName);

    await secondPage.setViewportSize(PRINTABLE_AREA);
    await secondPage.setContent((await page.locator('#print-frame').getAttribute('srcdoc'))!);
    await expect(secondPage.getByText(SPECIAL_REQUEST)).toBeVisible();
    await captureScreen(secondPage);
  });
}
