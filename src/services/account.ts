import type { ApiClient } from './apiClient';
import type { User } from './generated';

export function fetchAccount(api: ApiClient): Promise<User> {
  return api.request({ url: '/account' });
}
