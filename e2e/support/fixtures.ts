import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { PREVIEW_PORT, PREVIEW_URL } from './addresses';
import { TestServer, type Caller } from './TestServer';

type OpenAppOptions = {
  caller?: Caller;
  deviceId?: string;
  permissions?: 'granted' | 'denied';
  /** Defaults to the test's `page`. */
  page?: Page;
};

type Fixtures = {
  /** Starts each test with the `menu` dataset at 9:41 on a Wednesday. */
  server: TestServer;
  openApp: (options?: OpenAppOptions) => Promise<void>;
  /** A page with its own storage, as on another phone. */
  secondPage: Page;
};

/** Collects the uncaught errors, console errors and requests to other hosts in `context`. */
function collectViolations(context: BrowserContext, serverUrl: string): string[] {
  const violations: string[] = [];
  context.on('weberror', (webError) => violations.push(`Uncaught ${webError.error().stack}`));
  context.on('console', (message) => {
    // Chromium itself logs each 4xx response and failed connection as an error.
    const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
    if (message.type() === 'error' && !isNetworkLog) violations.push(message.text());
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    const isAllowed = protocol === 'data:' || [PREVIEW_URL, serverUrl].includes(origin);
    if (!isAllowed) violations.push(`Request to ${origin}`);
  });
  return violations;
}

async function fetchHealthStatus(serverUrl: string): Promise<number | undefined> {
  const response = await fetch(`${serverUrl}/health`).catch(() => undefined);
  return response?.status;
}

export const test = baseTest.extend<Fixtures, { serverUrl: string }>({
  serverUrl: [
    async ({}, provide, { parallelIndex }) => {
      const port = PREVIEW_PORT + 1 + parallelIndex;
      const serverUrl = `http://127.0.0.1:${port}`;
      const serverProcess = spawn('.venv/bin/python', ['-m', 'dev', '--e2e', '--port', `${port}`], {
        cwd: 'server',
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      const exit = once(serverProcess, 'exit');
      try {
        await expect.poll(() => fetchHealthStatus(serverUrl), { timeout: 60_000 }).toBe(204);
        await provide(serverUrl);
      } finally {
        serverProcess.kill();
        await exit;
      }
    },
    { scope: 'worker' },
  ],

  server: async ({ serverUrl }, provide) => {
    const server = new TestServer(serverUrl);
    await server.resetData('menu');
    await provide(server);
  },

  context: async ({ context, serverUrl }, provide) => {
    const violations = collectViolations(context, serverUrl);
    await provide(context);
    expect(violations).toEqual([]);
  },

  secondPage: async ({ browser, serverUrl }, provide) => {
    const context = await browser.newContext();
    const violations = collectViolations(context, serverUrl);
    await provide(await context.newPage());
    await context.close();
    expect(violations).toEqual([]);
  },

  openApp: async ({ page: defaultPage, server }, provide) => {
    await provide(
      async ({
        caller = 'guest',
        deviceId = randomUUID(),
        permissions = 'granted',
        page = defaultPage,
      } = {}) => {
        const session = caller === 'guest' ? null : await server.signIn(caller);
        const credentials = JSON.stringify(
          session && { token: session.token, userId: session.user.id },
        );
        await page.addInitScript(
          (identity) => {
            // A reload keeps what the app has stored since the first load.
            if (localStorage.getItem('deviceId') === null) Object.assign(localStorage, identity);
          },
          { deviceId, credentials },
        );
        await page.goto(`/?${new URLSearchParams({ apiUrl: server.url, permissions })}`);
      },
    );
  },
});

export { expect };
