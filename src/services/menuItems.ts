import type { UploadFile } from '@/platform/types';

import type { ApiClient } from './apiClient';
import type { MenuItem, MenuItemCreate, MenuItemUpdate } from './generated';

export type SoldOutChange = Pick<MenuItem, 'id' | 'soldOut'>;

export function createMenuItem(api: ApiClient, fields: MenuItemCreate): Promise<MenuItem> {
  return api.request({ method: 'POST', url: '/staff/items', data: fields });
}

export function updateMenuItem(
  api: ApiClient,
  id: string,
  changes: MenuItemUpdate,
): Promise<MenuItem> {
  return api.request({ method: 'PATCH', url: `/staff/items/${id}`, data: changes });
}

export function deleteMenuItem(api: ApiClient, id: string): Promise<void> {
  return api.request({ method: 'DELETE', url: `/staff/items/${id}` });
}

export function setSoldOut(api: ApiClient, { id, soldOut }: SoldOutChange): Promise<MenuItem> {
  return api.request({ method: 'PUT', url: `/staff/items/${id}/sold-out`, data: { soldOut } });
}

export function uploadItemPhoto(api: ApiClient, id: string, file: UploadFile): Promise<MenuItem> {
  return api.uploadFile({ method: 'PUT', url: `/staff/items/${id}/photo` }, file);
}

export function deleteItemPhoto(api: ApiClient, id: string): Promise<MenuItem> {
  return api.request({ method: 'DELETE', url: `/staff/items/${id}/photo` });
}
