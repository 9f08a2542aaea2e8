import { buildSchoolInstant } from '../../test/schoolTime';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { applyLongestNames } from '../support/longestNames';
import { disconnectServer, failRequests, stallRequests } from '../support/network';

test('home signed in', { tag: '@screen' }, async ({ page, server, openApp }) => {
  await server.resetData('demo');
  await openApp({ caller: 'student' });
  await expectText(page, 'Order again');
  await expectText(page, "Today's special");
  await captureScreen(page);
});

const CLOSED_STATES = [
  { state: 'before opening', now: buildSchoolInstant('05:30'), message: /opens today at 6:00 AM/ },
  { state: 'after the last cutoff', now: buildSchoolInstant('13:00'), message: /opens tomorrow/ },
  { state: 'weekend', now: buildSchoolInstant('18:00', '2027-01-16'), message: /for the weekend/ },
];

for (const { state, now, message } of CLOSED_STATES) {
  test(`home ${state}`, async ({ page, server, openApp }) => {
    await server.setTime(now);
    await openApp();
    await expectText(page, message);
    await captureScreen(page);
  });
}

test('home closed day', async ({ page, server, openApp }) => {
  await server.callApi('manager', 'POST', '/staff/closed-days', {
    startDate: '2027-01-13',
    endDate: '2027-01-14',
    reason: 'Teacher training',
  });
  await openApp();
  await expectText(page, /Teacher training/);
  await captureScreen(page);
});

test('home sold out special and a day without one', async ({ page, server, openApp }) => {
  const { id } = await server.findItem('Chicken Katsu Curry');
  await server.callApi('staff', 'PUT', `/staff/items/${id}/sold-out`, { soldOut: true });
  await server.callApi('manager', 'DELETE', '/staff/specials/2027-01-11/4');
  await openApp();
  await expect(page.getByRole('button', { name: 'Thursday: No special' })).toBeDisabled();
  await captureScreen(page);
});

test('home empty', async ({ page, server, openApp }) => {
  await server.resetData('empty');
  await openApp();
  await expectText(page, 'No specials posted this week');
  await captureScreen(page);
});

test('home loading', async ({ page, openApp }) => {
  await stallRequests(page, '/menu');
  await openApp();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page);
});

test('home error', async ({ page, openApp }) => {
  await failRequests(page, '/menu');
  await failRequests(page, '/availability');
  await openApp();
  await expectText(page, "Couldn't load the specials");
  await captureScreen(page);
});

test('home offline', async ({ page, server, openApp }) => {
  await openApp();
  await expectText(page, "Today's special");
  await disconnectServer(page, server.url);
  await expectText(page, /^No connection/);
  await captureScreen(page);
});

test('home longest names', async ({ page, server, openApp }) => {
  await applyLongestNames(server);
  await openApp();
  await expectText(page, '$999.99');
  await captureScreen(page);
});
