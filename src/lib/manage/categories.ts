import type { Category, MenuItem, StaffMenu } from '@/services/generated';

export function findCategory(
  menu: StaffMenu,
  categoryId: string | undefined,
): Category | undefined {
  return menu.categories.find(({ id }) => id === categoryId);
}

export function countCategoryItems(menu: StaffMenu, categoryId: string): number {
  return menu.items.filter((item) => item.categoryId === categoryId).length;
}

export function moveCategory(
  categories: Category[],
  fromIndex: number,
  toIndex: number,
): Category[] {
  const reordered = [...categories];
  const moved = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...moved);
  return reordered;
}

export function findItemWithCategory(
  menu: StaffMenu,
  menuItemId: string | undefined,
): { item: MenuItem; category: Category } | undefined {
  const item = menu.items.find(({ id }) => id === menuItemId);
  const category = findCategory(menu, item?.categoryId);
  return item && category && { item, category };
}
