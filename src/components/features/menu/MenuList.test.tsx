import { userEvent } from '@testing-library/react-native';

import { ItemImage } from './ItemImage';
import { MenuList } from './MenuList';
import { ControllableServer } from '../../../../test/ControllableServer';
import { buildMenu, buildMenuItem } from '../../../../test/factories';
import { getAddButton, listRenderedItemNames } from '../../../../test/menuActions';
import { renderApp } from '../../../../test/renderApp';

// Each render of a row renders its ItemImage once, so the mock's calls count the row renders.
jest.mock('./ItemImage', () => ({ ItemImage: jest.fn(() => null) }));
jest.mock('./MenuList', () => ({ MenuList: jest.fn(jest.requireActual('./MenuList').MenuList) }));

function renderLargeMenu() {
  const server = new ControllableServer();
  const items = Array.from({ length: 1000 }, (_, index) =>
    buildMenuItem({ name: `Item ${index}` }),
  );
  server.stubResponse('GET /menu', buildMenu({ items, specials: [] }));
  return renderApp({ server, route: 'Menu' });
}

it('mounts only the rows near the viewport', async () => {
  await renderLargeMenu();

  expect(listRenderedItemNames()).toContain('Item 0');
  expect(listRenderedItemNames().length).toBeLessThan(20);
});

it('re-renders only the row of an added item', async () => {
  await renderLargeMenu();
  jest.mocked(ItemImage).mockClear();

  await userEvent.press(getAddButton('Item 1'));

  expect(jest.mocked(ItemImage).mock.calls.map(([{ item }]) => item)).toMatchObject([
    { name: 'Item 1' },
  ]);
});

it('does not re-render the list on an add', async () => {
  await renderLargeMenu();
  expect(MenuList).toHaveBeenCalled();
  jest.mocked(MenuList).mockClear();

  await userEvent.press(getAddButton('Item 1'));

  expect(MenuList).not.toHaveBeenCalled();
});
