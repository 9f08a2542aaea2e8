import { pickChangedFields } from '@/lib/changes';
import {
  createCategory,
  deleteCategory,
  reorderCategories,
  updateCategory,
} from '@/services/categories';
import type { Category, CategoryCreate } from '@/services/generated';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { useErrorToast } from './useErrorToast';
import { MENU_EDIT_QUERY_KEYS } from './useStaffMenu';

/** Creates a category, or sends the fields that differ from `category`. */
export function useSaveCategory(
  category: Category | undefined,
): ApiMutation<CategoryCreate, Category> {
  return useApiMutation(
    (api, fields) =>
      category
        ? updateCategory(api, category.id, pickChangedFields(fields, category))
        : createCategory(api, fields),
    MENU_EDIT_QUERY_KEYS,
  );
}

export function useDeleteCategory(): ApiMutation<string> {
  return useApiMutation(deleteCategory, MENU_EDIT_QUERY_KEYS);
}

export function useReorderCategories(): ApiMutation<Category[]> {
  return useApiMutation(reorderCategories, MENU_EDIT_QUERY_KEYS, {
    scope: { id: 'categoryOrder' },
    onError: useErrorToast(),
  });
}
