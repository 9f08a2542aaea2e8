import type { ReactNode } from 'react';

import { ItemForm } from '@/components/features/item-form/ItemForm';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenSkeleton } from '@/components/layout/ScreenSkeleton';
import { BackHeader } from '@/components/navigation/BackHeader';
import type { RootScreenProps } from '@/components/navigation/routes';
import { useStaffMenu } from '@/hooks/useStaffMenu';

export function ItemFormScreen({ route }: RootScreenProps<'ItemForm'>): ReactNode {
  const menuQuery = useStaffMenu();
  if (menuQuery.data) {
    return <ItemForm menu={menuQuery.data} menuItemId={route.params?.menuItemId} />;
  }
  return (
    <Screen header={<BackHeader />}>
      <QueryContent query={menuQuery} subject="the menu" skeleton={<ScreenSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
