import type { ApiClient } from './apiClient';
import type { Category, CategoryCreate, CategoryUpdate } from './generated';

export function createCategory(api: ApiClient, fields: CategoryCreate): Promise<Category> {
  return api.request({ method: 'POST', url: '/staff/categories', data: fields });
}

export function updateCategory(
  api: ApiClient,
  id: string,
  changes: CategoryUpdate,
): Promise<Category> {
  return api.request({ method: 'PATCH', url: `/staff/categories/${id}`, data: changes });
}

export function deleteCategory(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/staff/categories/${id}` });
}

export function reorderCategories(api: ApiClient, categories: Category[]): Promise<void> {
  const categoryIds = categories.map(({ id }) => id);
  return api.request({ method: 'PUT', url: '/staff/categories/order', data: { categoryIds } });
}
