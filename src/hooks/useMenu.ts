import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Category, Menu, MenuItem } from '@/services/generated';
import { fetchMenu } from '@/services/menu';
import { MENU_QUERY_KEY } from '@/services/queryKeys';

import { useApiClient } from './useApiClient';

export function useMenu(): UseQueryResult<Menu> {
  const api = useApiClient();
  return useQuery({ queryKey: MENU_QUERY_KEY, queryFn: () => fetchMenu(api) });
}

/** Reads part of the cached menu, and re-renders only when that part changes. */
function useMenuSelection<Selection>(select: (menu: Menu) => Selection): Selection | undefined {
  const api = useApiClient();
  return useQuery({
    queryKey: MENU_QUERY_KEY,
    queryFn: () => fetchMenu(api),
    select,
    enabled: false,
  }).data;
}

/** Returns undefined for an item that is hidden or deleted, and until the menu has loaded. */
export function useMenuItem(menuItemId: string | undefined): MenuItem | undefined {
  return useMenuSelection(
    useCallback((menu: Menu) => menu.items.find(({ id }) => id === menuItemId), [menuItemId]),
  );
}

export function useCategory(categoryId: string | undefined): Category | undefined {
  return useMenuSelection(
    useCallback((menu: Menu) => menu.categories.find(({ id }) => id === categoryId), [categoryId]),
  );
}
