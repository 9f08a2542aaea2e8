import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useOpenMenuEditor } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { summarizeImport } from '@/lib/manage/menuImport';
import type { MenuImportResult } from '@/services/generated';

export function ImportSuccess({ result }: { result: MenuImportResult }): ReactNode {
  const openMenuEditor = useOpenMenuEditor();
  const summary = summarizeImport(result);
  useAnnouncement(summary);

  return (
    <ScreenScrollView>
      <EmptyState illustration={ILLUSTRATIONS.partyPopper} title="Menu imported" message={summary}>
        <Button label="See the items" onPress={() => openMenuEditor('items')} />
        <Button label="Check the hours" variant="tonal" onPress={() => openMenuEditor('windows')} />
        <Button
          label="Set the specials"
          variant="tonal"
          onPress={() => openMenuEditor('specials')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
