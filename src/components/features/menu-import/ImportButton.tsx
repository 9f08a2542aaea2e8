import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { countImportChanges } from '@/lib/manage/menuImport';
import { formatCount } from '@/lib/text';
import type { MenuImportResult } from '@/services/generated';

type ImportButtonProps = { result: MenuImportResult; isLoading: boolean; onPress: () => void };

export function ImportButton({ result, ...buttonProps }: ImportButtonProps): ReactNode {
  const changeCount = countImportChanges(result);
  const hasChanges = changeCount > 0;
  return (
    <>
      <Text variant="small" color="textTertiary" className="text-center">
        {hasChanges
          ? 'This is a preview. Nothing has changed yet.'
          : 'This file has nothing to add or change.'}
      </Text>
      <Button
        label={hasChanges ? `Import ${formatCount(changeCount, 'item')}` : 'Import'}
        isDisabled={!hasChanges}
        {...buttonProps}
      />
    </>
  );
}
