import type { Locator, Page } from '@playwright/test';

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await scope.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openStaffTab(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Open side menu');
  await pressButton(page.getByRole('navigation'), 'Staff area');
  await page.getByRole('tab', { name: 'Prep', exact: true }).waitFor();
  await openTab(page, name);
}
