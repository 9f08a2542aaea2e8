import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import type { OrderStage } from '@/lib/kitchen/staffOrders';
import type { Order } from '@/services/generated';

import { OrderList } from './OrderList';

const EMPTY_STATES = {
  received: {
    illustration: ILLUSTRATIONS.bell,
    title: 'No orders waiting',
    message: 'New orders appear here by themselves.',
  },
  preparing: {
    illustration: ILLUSTRATIONS.cook,
    title: 'Nothing being prepared',
    message: 'Start a received order and it moves here.',
  },
  ready: {
    illustration: ILLUSTRATIONS.shoppingBags,
    title: 'Nothing to hand over',
    message: 'Orders that you mark ready wait here for pickup.',
  },
  done: {
    illustration: ILLUSTRATIONS.receipt,
    title: 'No finished orders',
    message: 'Collected, cancelled and no-show orders appear here.',
  },
};

export type StageListProps = {
  stage: OrderStage;
  orders: Order[];
  allOrders: Order[];
  initialOrderId?: string;
};

export function StageList({ stage, ...listProps }: StageListProps): ReactNode {
  return (
    <OrderList
      key={stage}
      {...listProps}
      hasGroupActions={stage !== 'done'}
      emptyState={<EmptyState isCompact {...EMPTY_STATES[stage]} />}
    />
  );
}
