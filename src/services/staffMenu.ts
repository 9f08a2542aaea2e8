import type { UploadFile } from '@/platform/types';

import type { ApiClient } from './apiClient';
import type { MenuImportResult, StaffMenu } from './generated';

export function fetchStaffMenu(api: ApiClient): Promise<StaffMenu> {
  return api.request({ url: '/staff/menu' });
}

export function previewMenuImport(api: ApiClient, file: UploadFile): Promise<MenuImportResult> {
  return api.uploadFile(
    { method: 'POST', url: '/staff/menu/import', params: { dryRun: true } },
    file,
  );
}

export function importMenu(api: ApiClient, file: UploadFile): Promise<MenuImportResult> {
  return api.uploadFile(
    { method: 'POST', url: '/staff/menu/import', params: { dryRun: false } },
    file,
  );
}

export function downloadMenuCsv(api: ApiClient): Promise<ArrayBuffer> {
  return api.downloadCsv({ url: '/staff/menu/export' });
}
