import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { LIST_CONTENT_STYLE } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { buildEditorRows, type EditorItemRow, type EditorRow } from '@/lib/manage/menuEditorRows';
import type { Category, StaffMenu } from '@/services/generated';

type GroupedItemListProps = {
  menu: StaffMenu;
  renderCategory: (category: Category) => ReactElement;
  renderItem: (row: EditorItemRow) => ReactElement;
};

/** A search field above the menu's items, grouped by category. */
export function GroupedItemList({
  menu,
  renderCategory,
  renderItem,
}: GroupedItemListProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const rows = useMemo(() => buildEditorRows(menu, searchText), [menu, searchText]);
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const refreshControl = useRefreshControl();

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1 gap-1">
      <SearchField
        placeholder="Search items"
        value={searchText}
        onChangeText={changeSearchText}
        className="mx-4"
      />
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => (row.type === 'item' ? row.item.id : row.category.id)}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) =>
          row.type === 'item' ? renderItem(row) : renderCategory(row.category)
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration={ILLUSTRATIONS.magnifier}
            title="No items match"
            message="Check the spelling, or try a shorter word."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </View>
  );
}
