import type { ReactNode } from 'react';

import { ItemsSection } from '@/components/features/menu-editor/ItemsSection';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { BackHeader } from '@/components/navigation/BackHeader';
import { useStaffMenu } from '@/hooks/useStaffMenu';

export function MenuEditorScreen(): ReactNode {
  const menuQuery = useStaffMenu();
  return (
    <Screen header={<BackHeader title="Menu editor" />}>
      <QueryContent query={menuQuery} subject="the menu">
        {(menu) => <ItemsSection menu={menu} />}
      </QueryContent>
    </Screen>
  );
}
