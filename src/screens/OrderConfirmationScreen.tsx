import type { ReactNode } from 'react';

import { OrderLoader } from '@/components/features/orders/OrderLoader';
import { Ticket } from '@/components/features/orders/Ticket';
import type { RootScreenProps } from '@/components/navigation/routes';
import { useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';

export function OrderConfirmationScreen({
  route,
}: RootScreenProps<'OrderConfirmation'>): ReactNode {
  const openStudentTab = useOpenStudentTab();
  const footer = <Button label="Back to menu" onPress={() => openStudentTab({ screen: 'Menu' })} />;
  return (
    <OrderLoader orderId={route.params.orderId}>
      {(order) => <Ticket order={order} isConfirmation footer={footer} />}
    </OrderLoader>
  );
}
