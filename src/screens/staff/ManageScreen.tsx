import type { ReactNode } from 'react';

import { ManageLinks } from '@/components/features/manage/ManageLinks';
import { NextStepNotice } from '@/components/features/manage/NextStepNotice';
import { OrderingSwitches } from '@/components/features/manage/OrderingSwitches';
import { TodaySalesCard } from '@/components/features/manage/TodaySalesCard';
import { OrderingClosedNotice } from '@/components/features/menu/OrderingClosedNotice';
import { QueryContent } from '@/components/layout/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { BackHeader } from '@/components/navigation/BackHeader';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useOrderingSettings } from '@/hooks/useStaffSchedule';

function ManageSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-28" />
      <SkeletonBlock className="h-32" />
      <SkeletonBlock className="h-64" />
    </Skeleton>
  );
}

export function ManageScreen(): ReactNode {
  const settingsQuery = useOrderingSettings();
  return (
    <Screen header={<BackHeader title="Manage" />}>
      <ScreenScrollView isRefreshable>
        <QueryContent query={settingsQuery} subject="your settings" skeleton={<ManageSkeleton />}>
          {(settings) => (
            <>
              <NextStepNotice />
              <TodaySalesCard />
              <OrderingSwitches settings={settings} />
              <OrderingClosedNotice />
              <ManageLinks />
            </>
          )}
        </QueryContent>
      </ScreenScrollView>
    </Screen>
  );
}
