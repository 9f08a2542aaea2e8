import type { Page } from '@playwright/test';

/** Accepts the event socket and sends nothing on it, so that the page keeps stale data. */
export async function muteLiveEvents(page: Page): Promise<void> {
  await page.routeWebSocket('**/events', () => undefined);
}

/** Lets the server commit the next order, then fails the request before its response arrives. */
export async function dropNextOrderResponse(
  page: Page,
  onCommit?: () => Promise<unknown>,
): Promise<void> {
  await page.route(
    (url) => url.pathname === '/orders',
    async (route) => {
      await route.fetch();
      await onCommit?.();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}
