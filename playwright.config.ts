import { defineConfig } from '@playwright/test';

import { PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

const SCREENS_DIRECTORY = 'e2e/screens';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    screenshot: 'only-on-failure',
  },
  webServer: { command: `expo serve dist/preview --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', use: { deviceScaleFactor: 1 } },
    { name: 'accessibility', testDir: SCREENS_DIRECTORY, grep: /@screen/ },
    { name: 'benchmark', testDir: 'e2e/benchmarks', use: { deviceScaleFactor: 1 } },
    { name: 'light', testDir: SCREENS_DIRECTORY },
    { name: 'dark', testDir: SCREENS_DIRECTORY, grep: /@screen/, use: { colorScheme: 'dark' } },
    {
      name: 'small',
      testDir: SCREENS_DIRECTORY,
      grep: /@screen/,
      use: { viewport: { width: 320, height: 568 } },
    },
    {
      name: 'tablet',
      testDir: SCREENS_DIRECTORY,
      grep: /@tablet/,
      use: { viewport: { width: 1180, height: 820 }, deviceScaleFactor: 1 },
    },
  ],
});
