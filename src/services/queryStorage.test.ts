import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadQueryClient, saveQueriesOnChange, saveQueryData } from './queryStorage';
import {
  buildAvailability,
  buildMenu,
  buildMenuItem,
  buildOrder,
  buildUser,
} from '../../test/factories';
import { dumpStorage } from '../../test/storage';

const menu = buildMenu();
const orderPages = { pages: [{ orders: [buildOrder()], nextCursor: null }], pageParams: [null] };

function buildLargeMenu(itemCount: number, description: string) {
  return buildMenu({
    items: Array.from({ length: itemCount }, (_, index) =>
      buildMenuItem({ name: `Item ${index}`, description }),
    ),
  });
}

async function startGuestClient() {
  const queryClient = await loadQueryClient(undefined);
  const onError = jest.fn();
  saveQueriesOnChange(queryClient, undefined, onError);
  return { queryClient, onError };
}

async function loadGuestData(...queryKey: string[]) {
  return (await loadQueryClient(undefined)).getQueryData(queryKey);
}

it('restores a menu of 1,000 items with the longest descriptions', async () => {
  const largeMenu = buildLargeMenu(1000, 'x'.repeat(500));
  const { queryClient } = await startGuestClient();

  queryClient.setQueryData(['menu'], largeMenu);

  expect(await loadGuestData('menu')).toEqual(largeMenu);
});

it('writes only the query whose data changed', async () => {
  await saveQueryData(['menu'], menu);
  const setItem = jest.mocked(AsyncStorage.setItem).mockClear();
  const { queryClient } = await startGuestClient();

  await queryClient.fetchQuery({ queryKey: ['menu'], queryFn: () => buildMenu() });
  queryClient.setQueryData(['availability'], {
    availability: buildAvailability(),
    clockOffsetMs: 0,
  });
  await queryClient.invalidateQueries();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['query:availability']);
});

it('reports a query over the row limit, and drops its outdated row', async () => {
  await saveQueryData(['menu'], menu);
  const { queryClient, onError } = await startGuestClient();

  queryClient.setQueryData(['menu'], buildLargeMenu(1200, '飯'.repeat(500)));
  await jest.runOnlyPendingTimersAsync();

  expect(onError.mock.calls).toMatchObject([
    [{ message: expect.stringContaining('storage limit') }],
  ]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('keeps the stored data when a refetch fails', async () => {
  await saveQueryData(['menu'], menu);
  const { queryClient } = await startGuestClient();

  await queryClient.prefetchQuery({
    queryKey: ['menu'],
    queryFn: () => Promise.reject(new Error()),
  });

  expect(await loadGuestData('menu')).toEqual(menu);
});

it('discards only the query that has an invalid nested field', async () => {
  await saveQueryData(['menu'], { ...menu, items: [{ ...buildMenuItem(), mealPeriods: null }] });
  await saveQueryData(['orders', 'guest'], orderPages);

  expect(await loadGuestData('menu')).toBeUndefined();
  expect(await loadGuestData('orders', 'guest')).toEqual(orderPages);
});

it('treats an unreadable row as missing', async () => {
  await saveQueryData(['menu'], menu);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Row too big'));

  expect(await loadGuestData('menu')).toBeUndefined();
});

it('deletes at launch what an interrupted sign-out left', async () => {
  const user = buildUser();
  await saveQueryData(['account', user.id], user);
  await saveQueryData(['orders', user.id], orderPages);

  await loadQueryClient(undefined);

  expect(await dumpStorage()).toBe('');
});

it('does not store a response that arrives for a user who has signed out', async () => {
  const { queryClient } = await startGuestClient();

  queryClient.setQueryData(['orders', buildUser().id], orderPages);

  expect(await dumpStorage()).toBe('');
});
