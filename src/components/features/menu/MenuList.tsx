import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactNode } from 'react';

import { Heading } from '@/components/ui/Heading';
import { useSchedule } from '@/hooks/useAvailability';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { getItemRestriction, getRemainingStock } from '@/lib/menu/itemAvailability';
import { buildMenuListRows, type MenuListRow, type MenuSection } from '@/lib/menu/menuSections';
import type { Menu } from '@/services/generated';

import { MenuItemRow } from './MenuItemRow';
import { MenuListFooter } from './MenuListFooter';
import { MenuListHeader } from './MenuListHeader';
import { useAddToCart } from './useAddToCart';
import { useMenuScroll } from './useMenuScroll';
import type { ScrollRequest } from './useMenuView';

type MenuListProps = {
  menu: Menu;
  sections: MenuSection[];
  scrollRequest: ScrollRequest;
  /** Holds the visible rows still when the rows above them change. */
  keepsScrollPosition: boolean;
  onOpenItem: (menuItemId: string) => void;
};

export function MenuList({
  menu,
  sections,
  scrollRequest,
  keepsScrollPosition,
  onOpenItem,
}: MenuListProps): ReactNode {
  const schedule = useSchedule();
  const addToCart = useAddToCart(menu, schedule);
  const refreshControl = useRefreshControl();
  const rows = useMemo(() => buildMenuListRows(sections), [sections]);
  const scrollProps = useMenuScroll(rows, scrollRequest);

  const renderRow = useCallback<ListRenderItem<MenuListRow>>(
    ({ item: row }) => {
      switch (row.type) {
        case 'header':
          return <Heading className="px-4 pb-2.5 pt-2">{row.category.name}</Heading>;
        case 'item':
          return (
            <MenuItemRow
              item={row.item}
              restriction={getItemRestriction(row.item, menu.specials, schedule)}
              remainingStock={getRemainingStock(row.id, schedule)}
              onOpen={onOpenItem}
              onAdd={addToCart}
            />
          );
        case 'footer':
          return <MenuListFooter lastSectionItemCount={row.lastSectionItemCount} />;
      }
    },
    [menu.specials, schedule, onOpenItem, addToCart],
  );

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: !keepsScrollPosition }}
      ListHeaderComponent={MenuListHeader}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
