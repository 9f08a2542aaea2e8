import type { ApiClient } from './apiClient';
import type { Menu } from './generated';

/** The platform's HTTP cache revalidates the response with its ETag. */
export function fetchMenu(api: ApiClient): Promise<Menu> {
  return api.request({ url: '/menu' });
}
