import { useMemo, useState } from 'react';

import {
  EMPTY_MENU_FILTERS,
  filterMenuItems,
  relaxFiltersForTarget,
  type MenuFilters,
} from '@/lib/menu/menuFilters';
import type { MenuTarget } from '@/lib/menu/menuSections';
import type { Menu, MenuItem } from '@/services/generated';
import { selectAvoidedAllergens } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

/** The list scrolls once for each new object. */
export type ScrollRequest = { target: MenuTarget; isAnimated?: boolean };

export type MenuView = {
  filters: MenuFilters;
  filteredItems: MenuItem[];
  scrollRequest: ScrollRequest;
  detailItem: MenuItem | undefined;
  /** Also scrolls to the first result. */
  updateFilters: (changes: Partial<MenuFilters>) => void;
  scrollToCategory: (categoryId: string) => void;
  setDetailItemId: (menuItemId: string | null) => void;
};

/** Holds what Menu shows. Each new `routeTarget` is revealed once, as soon as `menu` has loaded. */
export function useMenuView(menu: Menu | undefined, routeTarget: MenuTarget | undefined): MenuView {
  const avoidedAllergens = useAppSelector(selectAvoidedAllergens);
  const [filters, setFilters] = useState(EMPTY_MENU_FILTERS);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>({ target: {} });
  const [detailItemId, setDetailItemId] = useState<string | null>(null);
  const [revealedTarget, setRevealedTarget] = useState<MenuTarget>();
  const filteredItems = useMemo(
    () => (menu ? filterMenuItems(menu, filters, avoidedAllergens) : []),
    [menu, filters, avoidedAllergens],
  );

  // Otherwise the sheet of an item that left the menu would reopen when the item returns.
  const detailItem = menu?.items.find(({ id }) => id === detailItemId);
  if (detailItemId !== null && !detailItem) setDetailItemId(null);

  if (menu && routeTarget && routeTarget !== revealedTarget) {
    setRevealedTarget(routeTarget);
    setFilters(relaxFiltersForTarget(menu, filters, avoidedAllergens, routeTarget));
    setScrollRequest({ target: routeTarget });
    setDetailItemId(routeTarget.menuItemId ?? null);
  }

  function updateFilters(changes: Partial<MenuFilters>): void {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
    setScrollRequest({ target: {} });
  }

  function scrollToCategory(categoryId: string): void {
    setScrollRequest({ target: { categoryId }, isAnimated: true });
  }

  return {
    filters,
    filteredItems,
    scrollRequest,
    detailItem,
    updateFilters,
    scrollToCategory,
    setDetailItemId,
  };
}
