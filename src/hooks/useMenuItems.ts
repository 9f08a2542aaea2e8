import { useState } from 'react';

import { pickChangedFields } from '@/lib/changes';
import type { PhotoPickResult } from '@/platform/types';
import type { ApiClient } from '@/services/apiClient';
import type { MenuItem, MenuItemCreate } from '@/services/generated';
import {
  createMenuItem,
  deleteItemPhoto,
  deleteMenuItem,
  updateMenuItem,
  uploadItemPhoto,
} from '@/services/menuItems';

import { useApiMutation, type ApiMutation } from './useApiMutation';
import { MENU_EDIT_QUERY_KEYS } from './useStaffMenu';

export type PhotoChange = Extract<PhotoPickResult, { status: 'picked' }> | { status: 'removed' };

type MenuItemSave = { fields: MenuItemCreate; photoChange: PhotoChange | null };

/** The item's fields were saved, but its photo was not. */
export class PhotoSaveError extends Error {
  constructor(readonly cause: unknown) {
    super('The photo request failed after the item fields were saved');
    this.name = 'PhotoSaveError';
  }
}

async function savePhoto(api: ApiClient, menuItemId: string, change: PhotoChange): Promise<void> {
  try {
    if (change.status === 'picked') await uploadItemPhoto(api, menuItemId, change.file);
    else await deleteItemPhoto(api, menuItemId);
  } catch (error) {
    throw new PhotoSaveError(error);
  }
}

/**
 * Creates an item, or sends the fields that differ from `initialItem`, then saves the photo.
 * A retry after PhotoSaveError continues from the fields that were saved.
 */
export function useSaveMenuItem(initialItem: MenuItem | undefined): ApiMutation<MenuItemSave> {
  // Holds what this form sent, not the response, which may include other people's changes.
  const [savedItem, setSavedItem] = useState<(MenuItemCreate & { id: string }) | undefined>(
    initialItem,
  );

  async function saveFields(api: ApiClient, fields: MenuItemCreate): Promise<{ id: string }> {
    if (!savedItem) return createMenuItem(api, fields);
    const changes = pickChangedFields(fields, savedItem);
    return Object.keys(changes).length > 0 ? updateMenuItem(api, savedItem.id, changes) : savedItem;
  }

  return useApiMutation(async (api, { fields, photoChange }) => {
    const { id } = await saveFields(api, fields);
    setSavedItem({ ...fields, id });
    if (photoChange) await savePhoto(api, id, photoChange);
  }, MENU_EDIT_QUERY_KEYS);
}

export function useDeleteMenuItem(): ApiMutation<string> {
  return useApiMutation(deleteMenuItem, MENU_EDIT_QUERY_KEYS);
}
