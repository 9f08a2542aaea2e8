import type { MenuItem } from '@/services/generated';

import { ControllableServer } from './ControllableServer';
import { buildMenuItem } from './factories';
import { fillField, pressButton, pressControl } from './formActions';
import { renderApp } from './renderApp';

export const CREATE_ITEM_ROUTE = 'POST /staff/items';
export const UPDATE_ITEM_ROUTE = 'PATCH /staff/items/{id}';

/** Opens Milk from the editor's list, on a server that applies updates but emits no event. */
export async function openExistingItemForm(fields: Partial<MenuItem> = {}) {
  const server = new ControllableServer();
  const item = buildMenuItem({ name: 'Milk', ...fields });
  server.items = [item];
  server.stubRoute(UPDATE_ITEM_ROUTE, ({ body }) => ({
    status: 200,
    body: Object.assign(item, body),
  }));
  const app = await renderApp({ server, route: 'MenuEditor', role: 'manager' });
  await pressButton(/^Milk/);
  return app;
}

/** Opens an empty form and fills its required fields. */
export async function fillNewItemForm() {
  const app = await renderApp({ route: 'ItemForm', role: 'manager' });
  const item = buildMenuItem({ name: 'Lemonade' });
  app.server.stubResponse(CREATE_ITEM_ROUTE, item, 201);
  app.server.stubResponse(UPDATE_ITEM_ROUTE, item);
  await fillField('Name', 'Lemonade');
  await fillField('Price', '4,35');
  await pressButton('Category, Choose');
  await pressControl('radio', 'Drinks');
  return app;
}
