import type { Menu } from '@/services/generated';

import type { TestServer } from './TestServer';

/** Imports numbered copies of the menu's items until it has `itemCount` items. */
export async function extendMenu(server: TestServer, itemCount: number): Promise<void> {
  const { categories, items } = await server.callApi<Menu>('guest', 'GET', '/menu');
  const rows = Array.from({ length: itemCount - items.length }, (_, index) => {
    const { name, categoryId, description } = items[index % items.length]!;
    const category = categories.find(({ id }) => id === categoryId)!;
    return `${name} ${index},${category.name},3.50,"${description}"`;
  });

  const body = new FormData();
  body.set('file', new Blob([['Name,Category,Price,Description', ...rows].join('\n')]), 'menu.csv');
  const { token } = await server.signIn('manager');
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/staff/menu/import?dryRun=false`, {
    method: 'POST',
    headers,
    body,
  });
  if (!response.ok) throw new Error(`POST /staff/menu/import answered ${response.status}`);
}
