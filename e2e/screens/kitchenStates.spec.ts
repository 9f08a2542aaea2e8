import { buildSchoolInstant } from '../../test/schoolTime';
import { openStaffTab, pressButton } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { disconnectServer, failRequests, stallRequests } from '../support/network';

const SCREENS = [
  { name: 'staff orders', tab: 'Orders', emptyText: 'No orders waiting', loadedText: 'Maya Núñez' },
  { name: 'prep totals', tab: 'Prep', emptyText: 'Nothing to make', loadedText: '0 of 1 made' },
  { name: 'pickup counter', tab: 'Pickup', emptyText: "Who's next?", loadedText: "Who's next?" },
];

for (const { name, tab, emptyText, loadedText } of SCREENS) {
  test(`${name} loading`, async ({ page, openApp }) => {
    await stallRequests(page, '/staff/orders');
    await openApp({ caller: 'staff' });
    await openStaffTab(page, tab);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page);
  });

  test(`${name} error`, async ({ page, openApp }) => {
    await failRequests(page, '/staff/orders');
    await openApp({ caller: 'staff' });
    await openStaffTab(page, tab);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
    await captureScreen(page);
  });

  test(`${name} empty`, async ({ page, openApp }) => {
    await openApp({ caller: 'staff' });
    await openStaffTab(page, tab);
    await expectText(page, emptyText);
    await captureScreen(page);
  });

  test(`${name} offline`, async ({ page, server, openApp }) => {
    await server.createOrder();
    await openApp({ caller: 'staff' });
    await openStaffTab(page, tab);
    await expectText(page, loadedText);
    await disconnectServer(page, server.url);
    await expectText(page, /^No connection. Updated/);
    await captureScreen(page);
  });
}

test.describe('on the day after an order was left', () => {
  test.beforeEach(async ({ page, server, openApp }) => {
    await server.createOrder({ specialRequest: 'Extra crispy' });
    await server.advanceOrder(
      await server.createOrder({ firstName: 'Jordan', lastName: 'Lee' }),
      'ready',
    );
    await server.setTime(buildSchoolInstant('06:30', '2027-01-14'));
    await openApp({ caller: 'staff' });
    await openStaffTab(page, 'Orders');
  });

  test('staff orders with unfinished orders', async ({ page }) => {
    await expectText(page, '2 orders left from earlier days');
    await captureScreen(page);
  });

  test('unfinished orders list', { tag: ['@screen', '@tablet'] }, async ({ page }) => {
    await pressButton(page, 'Review');
    await expectText(page, 'Jordan Lee');
    await captureScreen(page);
  });

  test('unfinished orders empty', async ({ page }) => {
    await pressButton(page, 'Review');
    await pressButton(page, 'Start preparing order 1');
    await pressButton(page, 'Mark ready order 1');
    await expectText(page, 'Jan 13 · Ready · 2 orders');
    await pressButton(page, /^Mark all no-show/);
    await pressButton(page, 'Mark 2 orders no-show');
    await expectText(page, 'All caught up');
    await captureScreen(page);
  });
});
