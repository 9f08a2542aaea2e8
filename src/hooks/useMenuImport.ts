import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '@/context/PlatformContext';
import type { UploadFile } from '@/platform/types';
import type { MenuImportResult } from '@/services/generated';
import { importMenu, previewMenuImport } from '@/services/staffMenu';

import { useApiMutation } from './useApiMutation';
import { MENU_EDIT_QUERY_KEYS } from './useStaffMenu';

type MenuImport = {
  preview: { file: UploadFile; result: MenuImportResult } | undefined;
  importResult: MenuImportResult | undefined;
  error: Error | null;
  isReading: boolean;
  isImporting: boolean;
  /** Opens the file picker, then loads a preview. Cancelling keeps the current one. */
  chooseFile: () => void;
  importFile: (file: UploadFile) => void;
};

export function useMenuImport(): MenuImport {
  const { files } = usePlatform();
  const previewMutation = useApiMutation(previewMenuImport, []);
  const importMutation = useApiMutation(importMenu, MENU_EDIT_QUERY_KEYS);
  const pickMutation = useMutation({
    mutationFn: () => files.pickMenuFile(),
    onSuccess: (file) => {
      if (file === null) return;
      importMutation.reset();
      previewMutation.mutate(file);
    },
  });

  return {
    preview: previewMutation.isSuccess
      ? { file: previewMutation.variables, result: previewMutation.data }
      : undefined,
    importResult: importMutation.data,
    error: pickMutation.error ?? previewMutation.error ?? importMutation.error,
    isReading: pickMutation.isPending || previewMutation.isPending,
    isImporting: importMutation.isPending,
    chooseFile: pickMutation.mutate,
    importFile: importMutation.mutate,
  };
}
