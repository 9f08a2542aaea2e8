import { pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getSheet, getTextbox } from '../support/locators';
import { openManageScreen, pressCalendarDay } from '../support/managerActions';

const CLOSED_DAYS = [
  { startDate: '2027-01-13', endDate: '2027-01-13', reason: 'Snow day' },
  { startDate: '2027-02-15', endDate: '2027-02-19', reason: 'Winter break' },
  {
    startDate: '2027-03-29',
    endDate: '2027-04-02',
    reason: 'Spring break, while the kitchen is deep-cleaned and the big ovens are replaced',
  },
];

test.describe('with closed days', () => {
  test.beforeEach(async ({ page, openApp, server }) => {
    for (const closedDay of CLOSED_DAYS) {
      await server.callApi('manager', 'POST', '/staff/closed-days', closedDay);
    }
    await openApp({ caller: 'manager' });
    await openManageScreen(page, /^Closed days/);
  });

  test('closed days', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await expectText(page, 'Winter break');
    await captureScreen(page);
  });

  test('closed days removal', async ({ page }) => {
    await pressButton(page, 'Remove Feb 15–19');
    await expect(getSheet(page, 'Reopen Feb 15–19?')).toBeVisible();
    await captureScreen(page);
  });
});

test.describe('without closed days', () => {
  test.beforeEach(async ({ page, openApp, server }) => {
    await server.createOrder();
    await openApp({ caller: 'manager' });
    await openManageScreen(page, /^Closed days/);
  });

  test('closed days empty', async ({ page }) => {
    await expectText(page, 'No closed days coming up');
    await captureScreen(page);
  });

  test('closed days form', { tag: '@screen' }, async ({ page }) => {
    await pressButton(page, 'Add closed days');
    await pressCalendarDay(page, 13);
    await pressCalendarDay(page, 19);
    await getTextbox(page, 'Reason').fill('Kitchen repairs');
    await expect(page.getByText('Today already has 1 open order.')).toBeVisible();
    await captureScreen(page);
  });

  test('closed days form errors', async ({ page }) => {
    await pressButton(page, 'Add closed days');
    await pressButton(page, 'Close these days');
    await expect(page.getByText('Choose a day on the calendar')).toBeVisible();
    await captureScreen(page);
  });
});
