import type { Page } from '@playwright/test';

import { openStaffTab } from '../support/actions';
import { expectText } from '../support/assertions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openEditorSection, openManageScreen } from '../support/managerActions';
import { disconnectServer, failRequests, stallRequests } from '../support/network';

const SCREENS: [name: string, path: string, openScreen: (page: Page) => Promise<void>][] = [
  ['editor items', '/staff/menu', (page) => openStaffTab(page, 'Menu')],
  ['editor specials', '/staff/specials/2027-01-11', (page) => openEditorSection(page, 'Specials')],
  ['manage', '/staff/ordering-settings', (page) => openStaffTab(page, 'Manage')],
  ['closed days', '/staff/closed-days', (page) => openManageScreen(page, /^Closed days/)],
  ['team', '/staff/members', (page) => openManageScreen(page, /^Team/)],
  ['sales', '/staff/reports/sales', (page) => openManageScreen(page, /Sales$/)],
];

for (const [name, path, openScreen] of SCREENS) {
  test(`${name} loading`, async ({ page, openApp }) => {
    await stallRequests(page, path);
    await openApp({ caller: 'manager' });
    await openScreen(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await captureScreen(page);
  });

  test(`${name} error`, async ({ page, openApp }) => {
    await failRequests(page, path);
    await openApp({ caller: 'manager' });
    await openScreen(page);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
    await captureScreen(page);
  });

  test(`${name} offline`, async ({ page, openApp, server }) => {
    await openApp({ caller: 'manager' });
    await Promise.all([
      page.waitForResponse((response) => response.url().includes(path)),
      openScreen(page),
    ]);
    await disconnectServer(page, server.url);
    await expectText(page, 'No connection. This may be out of date.');
    await captureScreen(page);
  });
}
