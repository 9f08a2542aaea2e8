import type { ReactNode } from 'react';

import { OrderList } from '@/components/features/kitchen/board/OrderList';
import { KitchenScreen } from '@/components/features/kitchen/KitchenScreen';
import { QueryContent } from '@/components/layout/QueryContent';
import type { RootScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useUnfinishedOrders } from '@/hooks/useStaffOrders';
import { buildUnfinishedGroups } from '@/lib/kitchen/orderListRows';

export function UnfinishedOrdersScreen({
  navigation,
}: RootScreenProps<'UnfinishedOrders'>): ReactNode {
  const query = useUnfinishedOrders();
  return (
    <KitchenScreen title="Unfinished orders" query={query}>
      <QueryContent query={query} subject="the orders">
        {(orders) => (
          <OrderList
            orders={orders}
            allOrders={orders}
            buildGroups={buildUnfinishedGroups}
            hasGroupActions
            emptyState={
              <EmptyState
                illustration={ILLUSTRATIONS.checkMark}
                title="All caught up"
                message="Every order from earlier days is finished."
              >
                <Button label="Back to orders" onPress={navigation.goBack} />
              </EmptyState>
            }
          />
        )}
      </QueryContent>
    </KitchenScreen>
  );
}
