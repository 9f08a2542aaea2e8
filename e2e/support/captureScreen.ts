import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

/** Saves a screenshot named after the test, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page): Promise<void> {
  const { project, title } = test.info();
  const fileName = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  // A toast fades in with JavaScript, which `animations: 'disabled'` does not finish.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[aria-live]')].every(
      (region) => getComputedStyle(region).opacity === '1',
    ),
  );
  await page.screenshot({
    path: `screenshots/${project.name}/${fileName}.png`,
    animations: 'disabled',
  });

  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  expect(seriousViolations).toEqual([]);
}
