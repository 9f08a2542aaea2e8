import type { ReactNode } from 'react';

import { OrderLoader } from '@/components/features/orders/OrderLoader';
import { Ticket } from '@/components/features/orders/Ticket';
import type { RootScreenProps } from '@/components/navigation/routes';
import { useOpenMenu } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';

export function OrderConfirmationScreen({
  route,
}: RootScreenProps<'OrderConfirmation'>): ReactNode {
  const openMenu = useOpenMenu();
  const footer = <Button label="Back to menu" onPress={() => openMenu({})} />;
  return (
    <OrderLoader orderId={route.params.orderId}>
      {(order) => <Ticket order={order} isConfirmation footer={footer} />}
    </OrderLoader>
  );
}
