import type { ReactNode } from 'react';

import { Greeting } from '@/components/features/home/Greeting';
import { PeriodStatuses } from '@/components/features/home/PeriodStatuses';
import { SpecialsSkeleton } from '@/components/features/home/SpecialsSkeleton';
import { WeeklySpecials } from '@/components/features/home/WeeklySpecials';
import { OrderingClosedNotice } from '@/components/features/menu/OrderingClosedNotice';
import { OpenOrderCards } from '@/components/features/orders/OpenOrderCards';
import { ReorderCard } from '@/components/features/orders/ReorderCard';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StudentHeader } from '@/components/navigation/StudentHeader';
import { Notice } from '@/components/ui/Notice';
import { useMenu } from '@/hooks/useMenu';

export function HomeScreen(): ReactNode {
  const menuQuery = useMenu();
  return (
    <Screen
      header={<StudentHeader title="Lunchbell" />}
      offlineMessage={menuQuery.data ? undefined : null}
    >
      <ScreenScrollView isRefreshable>
        <Greeting />
        <OpenOrderCards />
        <PeriodStatuses />
        <OrderingClosedNotice />
        <QueryContent query={menuQuery} subject="the specials" skeleton={<SpecialsSkeleton />}>
          {(menu) => <WeeklySpecials menu={menu} />}
        </QueryContent>
        <Notice
          tone="warning"
          icon="easel-outline"
          message="Check the cafeteria whiteboard to confirm today's special."
        />
        <ReorderCard />
      </ScreenScrollView>
    </Screen>
  );
}
