import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MenuContent } from '@/components/features/menu/MenuContent';
import { MenuSearchBar } from '@/components/features/menu/MenuSearchBar';
import { MenuSkeleton } from '@/components/features/menu/MenuSkeleton';
import { OrderingClosedNotice } from '@/components/features/menu/OrderingClosedNotice';
import { useMenuView } from '@/components/features/menu/useMenuView';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import type { StudentTabParams } from '@/components/navigation/routes';
import { StudentHeader } from '@/components/navigation/StudentHeader';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useMenu } from '@/hooks/useMenu';

export function MenuScreen({ route }: BottomTabScreenProps<StudentTabParams, 'Menu'>): ReactNode {
  const menuQuery = useMenu();
  const isNarrow = useIsNarrowLayout();
  const view = useMenuView(menuQuery.data, route.params?.target);

  return (
    <Screen
      header={<StudentHeader title="Menu" />}
      offlineMessage={menuQuery.data ? 'No connection. This menu may be out of date.' : null}
    >
      <View className="gap-2.5 px-4 pt-0.5">
        {!isNarrow && <OrderingClosedNotice />}
        <MenuSearchBar view={view} />
      </View>
      <QueryContent query={menuQuery} subject="the menu" skeleton={<MenuSkeleton />}>
        {(menu) => <MenuContent menu={menu} view={view} />}
      </QueryContent>
    </Screen>
  );
}
