import type { ReactNode } from 'react';

import { ImportButton } from '@/components/features/menu-import/ImportButton';
import { ImportInstructions } from '@/components/features/menu-import/ImportInstructions';
import { ImportPreview } from '@/components/features/menu-import/ImportPreview';
import { ImportSuccess } from '@/components/features/menu-import/ImportSuccess';
import { Screen } from '@/components/layout/Screen';
import { BackHeader } from '@/components/navigation/BackHeader';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useMenuImport } from '@/hooks/useMenuImport';
import { describeError } from '@/services/errorMessages';

export function MenuImportScreen(): ReactNode {
  const { preview, importResult, error, isReading, isImporting, chooseFile, importFile } =
    useMenuImport();
  const header = <BackHeader title="Import a menu" />;

  if (importResult) {
    return (
      <Screen header={header}>
        <ImportSuccess result={importResult} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      offlineMessage="No connection. Importing has to wait."
      footer={
        <>
          {error && <Notice tone="danger" message={describeError(error)} />}
          {preview ? (
            <ImportButton
              result={preview.result}
              isLoading={isImporting}
              onPress={() => importFile(preview.file)}
            />
          ) : (
            <Button
              label="Choose a file"
              icon="document-attach-outline"
              isLoading={isReading}
              onPress={chooseFile}
            />
          )}
        </>
      }
    >
      {preview ? (
        <ImportPreview
          fileName={preview.file.name}
          result={preview.result}
          isImporting={isImporting}
          onChooseFile={chooseFile}
        />
      ) : (
        <ImportInstructions />
      )}
    </Screen>
  );
}
