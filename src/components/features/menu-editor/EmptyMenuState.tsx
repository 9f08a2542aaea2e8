import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { usePermissions } from '@/hooks/useAccount';

export function EmptyMenuState({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  const { isManager } = usePermissions();
  const message = isManager
    ? 'Import the spreadsheet you already have, or add items one at a time.'
    : 'They will show here once a manager adds them.';

  return (
    <ScreenScrollView isRefreshable>
      <EmptyState illustration={ILLUSTRATIONS.cook} title={title} message={message}>
        {isManager && (
          <>
            <Button label="Import a menu" onPress={() => navigation.navigate('MenuImport')} />
            <Button
              label="Add an item"
              variant="tonal"
              onPress={() => navigation.navigate('ItemForm')}
            />
          </>
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
