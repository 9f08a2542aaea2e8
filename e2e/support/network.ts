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
