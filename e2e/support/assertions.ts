import { expect, type Page } from '@playwright/test';

import { getVisibleText } from './locators';

export async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
}

export async function expectSheet(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('dialog', { name: title })).toBeInViewport({ ratio: 0.99 });
}

export async function expectTicket(page: Page, orderNumber: number): Promise<void> {
  const name = `Order number ${orderNumber}`;
  await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}
