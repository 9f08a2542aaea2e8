import { formatCents } from '@/lib/money';
import { filterBySearch } from '@/lib/search';
import type { Category, MenuItem, StaffMenu } from '@/services/generated';

export type EditorItemRow = {
  type: 'item';
  category: Category;
  item: MenuItem;
  isFirst: boolean;
  isLast: boolean;
};

export type EditorRow = { type: 'header'; category: Category } | EditorItemRow;

/** Lists each category that has items matching `searchText`, followed by those items. */
export function buildEditorRows({ categories, items }: StaffMenu, searchText: string): EditorRow[] {
  return categories.flatMap((category): EditorRow[] => {
    const categoryItems = items.filter((item) => item.categoryId === category.id);
    const matches = filterBySearch(
      categoryItems,
      searchText,
      ({ name }) => `${name} ${category.name}`,
    );
    const itemRows = matches.map((item, index): EditorItemRow => ({
      type: 'item',
      category,
      item,
      isFirst: index === 0,
      isLast: index === matches.length - 1,
    }));
    return itemRows.length > 0 ? [{ type: 'header', category }, ...itemRows] : [];
  });
}

/** Formats "$6.75 · 4 of 20 left". `remainingStock` is null when it is unknown. */
export function describePriceAndStock(item: MenuItem, remainingStock: number | null): string {
  const price = formatCents(item.priceCents);
  if (item.dailyStock === null) return price;
  if (remainingStock === null) return `${price} · ${item.dailyStock} a day`;
  return `${price} · ${remainingStock} of ${item.dailyStock} left`;
}

export function isItemHidden(item: MenuItem, category: Category): boolean {
  return !item.active || !category.active;
}
