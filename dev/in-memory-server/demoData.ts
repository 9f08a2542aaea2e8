import type { Category, MealWindow, MenuItem, User, WeeklySpecial } from '@/services/generated';

import { buildId } from './ids';
import logins from '../demo-data/logins.json';
import menu from '../demo-data/menu.json';
import school from '../demo-data/school.json';

const CREATED_AT = '2026-08-24T15:00:00Z';

export const DEMO_WINDOWS = school.windows.map(
  (window) => ({ ...window, slotMinutes: null, slotCapacity: null }) as MealWindow,
);

export function buildDemoUsers(): User[] {
  return logins.users.map((login, index) => ({
    ...login,
    id: buildId('user', index),
    role: login.role as User['role'],
    schoolVerified: login.email.endsWith(`@${school.emailDomain}`),
    createdAt: CREATED_AT,
  }));
}

export function buildDemoCategories(): Category[] {
  return menu.categories.map(({ name, illustration }, index) => ({
    id: buildId('category', index),
    name,
    illustration,
    sortOrder: index,
    active: true,
  }));
}

export function buildDemoItems(): MenuItem[] {
  return menu.categories
    .flatMap(({ items }, categoryIndex) =>
      items.map((item) => ({ ...item, categoryId: buildId('category', categoryIndex) })),
    )
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(
      (item, index) =>
        ({
          ...item,
          id: buildId('item', index),
          active: true,
          dailyStock: null,
          photoId: null,
          updatedAt: CREATED_AT,
        }) as MenuItem,
    );
}

export function findItemByName(items: MenuItem[], name: string): MenuItem {
  const item = items.find((candidate) => candidate.name === name);
  if (!item) throw new Error(`The menu has no item named "${name}"`);
  return item;
}

/** Omits a special whose item is not in `items`. */
export function buildDemoSpecials(items: MenuItem[], weekStart: string): WeeklySpecial[] {
  return menu.specials.flatMap(({ weekday, itemName, note }) =>
    items
      .filter(({ name }) => name === itemName)
      .map(({ id }) => ({
        id: buildId('special', weekday),
        weekStart,
        weekday,
        menuItemId: id,
        note,
      })),
  );
}
