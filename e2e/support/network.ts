import type { Page } from '@playwright/test';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Leaves requests for `path` unanswered, which keeps a screen in its loading state. */
export async function stallRequests(page: Page, path: string): Promise<void> {
  await page.route(
    (url) => url.pathname === path,
    () => undefined,
  );
}

/** Answers requests for `path` with an API error, by default a database outage. */
export async function failRequests(
  page: Page,
  path: string,
  status = 503,
  body: object = { code: 'database_unavailable' },
): Promise<void> {
  await page.route(
    (url) => url.pathname === path,
    (route) => route.fulfill({ status, headers: CORS_HEADERS, json: { message: '', ...body } }),
  );
}

/**
 * Fails every request to the server, but not to the bundle, so that a reload is a cold start.
 * Returns a function that ends the outage without telling the page.
 */
export async function disconnectServer(
  page: Page,
  serverUrl: string,
): Promise<() => Promise<void>> {
  const urlPattern = `${serverUrl}/**`;
  await page.route(urlPattern, (route) => route.abort('internetdisconnected'));
  // NetInfo probes the server when the browser reports a network change.
  await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
  return () => page.unroute(urlPattern);
}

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
