import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { buildMenuSections } from '@/lib/menu/menuSections';
import type { Menu } from '@/services/generated';

import { CategoryChips } from './CategoryChips';
import { ItemDetailSheet } from './ItemDetailSheet';
import { MenuEmptyState } from './MenuEmptyState';
import { MenuList } from './MenuList';
import type { MenuView } from './useMenuView';

export function MenuContent({ menu, view }: { menu: Menu; view: MenuView }): ReactNode {
  const sections = useMemo(
    () => buildMenuSections(menu.categories, view.filteredItems),
    [menu.categories, view.filteredItems],
  );
  if (sections.length === 0) return <MenuEmptyState hasItems={menu.items.length > 0} view={view} />;

  const categories = sections.map(({ category }) => category);
  const isSearching = view.filters.searchText !== '';
  const { detailItem } = view;

  return (
    <>
      <View className="px-4 py-1.5">
        {/* The key discards the chip positions that were measured for other categories. */}
        <CategoryChips
          key={categories.map(({ id }) => id).join()}
          categories={categories}
          onSelect={view.scrollToCategory}
        />
      </View>
      {/* Each set of filters has its own list, or FlashList would follow the first visible row. */}
      <MenuList
        key={JSON.stringify({ ...view.filters, searchText: isSearching })}
        menu={menu}
        sections={sections}
        scrollRequest={view.scrollRequest}
        keepsScrollPosition={!isSearching}
        onOpenItem={view.setDetailItemId}
      />
      {detailItem && (
        <ItemDetailSheet
          key={detailItem.id}
          menu={menu}
          item={detailItem}
          onClose={() => view.setDetailItemId(null)}
        />
      )}
    </>
  );
}
