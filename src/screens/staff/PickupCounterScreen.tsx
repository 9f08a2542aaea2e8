import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CounterSkeleton } from '@/components/features/kitchen/counter/CounterSkeleton';
import { PickupCounter } from '@/components/features/kitchen/counter/PickupCounter';
import { KitchenScreen } from '@/components/features/kitchen/KitchenScreen';
import { QueryContent } from '@/components/layout/QueryContent';
import { useSchedule } from '@/hooks/useAvailability';
import { useStaffOrders } from '@/hooks/useStaffOrders';

export function PickupCounterScreen(): ReactNode {
  const query = useStaffOrders(useSchedule()?.serviceDate);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <KitchenScreen title="Pickup" query={query} isFullWidth={isLandscape} staleNoticePosition="top">
      <QueryContent query={query} subject="today's orders" skeleton={<CounterSkeleton />}>
        {(orders) => <PickupCounter todaysOrders={orders} isLandscape={isLandscape} />}
      </QueryContent>
    </KitchenScreen>
  );
}
