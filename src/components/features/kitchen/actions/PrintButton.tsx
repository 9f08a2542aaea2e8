import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import type { Order } from '@/services/generated';

import { useOrderActions } from './OrderActionsContext';

export function PrintButton({ periodOrders }: { periodOrders: Order[] }): ReactNode {
  const { openSheet } = useOrderActions();
  return (
    <IconButton
      icon="print-outline"
      label="Print"
      onPress={() => openSheet({ name: 'print', periodOrders })}
    />
  );
}
