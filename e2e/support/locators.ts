import type { Locator, Page } from '@playwright/test';

/** Screens under the current one stay in the page, so a plain `getByText` also matches them. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function getSheet(page: Page, name: string | RegExp): Locator {
  return page.getByRole('dialog', { name, exact: true });
}
