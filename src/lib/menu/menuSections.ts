import type { Category, MenuItem } from '@/services/generated';

/** With neither id, the target is the top of the menu. */
export type MenuTarget = { categoryId?: string; menuItemId?: string };

export type MenuSection = { category: Category; items: MenuItem[] };

export type MenuListRow =
  | { type: 'header'; id: string; category: Category }
  | { type: 'item'; id: string; category: Category; item: MenuItem }
  | { type: 'footer'; id: string; category: Category; lastSectionItemCount: number };

/** Keeps the order of `categories` and of `items`, and omits categories without items. */
export function buildMenuSections(categories: Category[], items: MenuItem[]): MenuSection[] {
  return categories
    .map((category) => ({
      category,
      items: items.filter(({ categoryId }) => categoryId === category.id),
    }))
    .filter((section) => section.items.length > 0);
}

function buildSectionRows({ category, items }: MenuSection): MenuListRow[] {
  const itemRows = items.map((item): MenuListRow => ({
    type: 'item',
    id: item.id,
    category,
    item,
  }));
  return [{ type: 'header', id: category.id, category }, ...itemRows];
}

/** The footer is a row because `scrollToIndex` never scrolls into `ListFooterComponent`. */
export function buildMenuListRows(sections: MenuSection[]): MenuListRow[] {
  const lastSection = sections.at(-1);
  if (!lastSection) return [];
  const { category, items } = lastSection;
  return [
    ...sections.flatMap(buildSectionRows),
    { type: 'footer', id: 'footer', category, lastSectionItemCount: items.length },
  ];
}

/** Returns 0 for the top of the menu, and for a `target` that is not in `rows`. */
export function findTargetRowIndex(rows: MenuListRow[], target: MenuTarget): number {
  const targetId = target.menuItemId ?? target.categoryId;
  const index = rows.findIndex(({ id }) => id === targetId);
  return index === -1 ? 0 : index;
}

export function includesTarget(items: MenuItem[], { categoryId, menuItemId }: MenuTarget): boolean {
  if (menuItemId !== undefined) return items.some((item) => item.id === menuItemId);
  if (categoryId !== undefined) return items.some((item) => item.categoryId === categoryId);
  return items.length > 0;
}
