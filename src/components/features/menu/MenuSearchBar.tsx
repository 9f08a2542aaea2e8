import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { countActiveFilters } from '@/lib/menu/menuFilters';

import { MenuFilterSheet } from './MenuFilterSheet';
import type { MenuView } from './useMenuView';

export function MenuSearchBar({ view }: { view: MenuView }): ReactNode {
  const { filters, filteredItems, updateFilters } = view;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filterCount = countActiveFilters(filters);

  return (
    <View className="flex-row items-center gap-2">
      <SearchField
        placeholder="Search the menu"
        value={filters.searchText}
        onChangeText={(searchText) => updateFilters({ searchText })}
        className="flex-1"
      />
      <IconButton
        icon="options-outline"
        variant="outlined"
        label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
        color={filterCount > 0 ? 'infoText' : 'text'}
        badgeCount={filterCount}
        onPress={() => setIsFilterSheetOpen(true)}
      />
      {isFilterSheetOpen && (
        <MenuFilterSheet
          filters={filters}
          resultCount={filteredItems.length}
          onChange={updateFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </View>
  );
}
