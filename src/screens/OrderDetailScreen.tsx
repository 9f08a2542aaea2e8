import type { ReactNode } from 'react';

import { OrderLoader } from '@/components/features/orders/OrderLoader';
import { ReorderButton } from '@/components/features/orders/ReorderButton';
import { Ticket } from '@/components/features/orders/Ticket';
import type { RootScreenProps } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/hooks/useToday';
import { isOrderPast } from '@/lib/orders/orders';

export function OrderDetailScreen({
  route,
  navigation,
}: RootScreenProps<'OrderDetail'>): ReactNode {
  const today = useToday();
  return (
    <OrderLoader orderId={route.params.orderId}>
      {(order) => (
        <Ticket
          order={order}
          footer={
            isOrderPast(order, today) ? (
              <ReorderButton order={order} label="Order again" icon="repeat" />
            ) : (
              <Button label="Done" variant="tonal" onPress={navigation.goBack} />
            )
          }
        />
      )}
    </OrderLoader>
  );
}
