import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { getNextGroupAction, GROUP_ACTIONS } from '@/lib/kitchen/groupActions';
import type { OrderGroup } from '@/lib/kitchen/orderListRows';
import type { Schedule } from '@/lib/schedule/schedule';
import { formatCount } from '@/lib/text';
import type { Order } from '@/services/generated';

import { useOrderActions } from '../actions/OrderActionsContext';

type OrderGroupHeaderProps = {
  group: OrderGroup;
  displayedOrders: Order[];
  schedule: Schedule | null;
  hasActions: boolean;
};

export function OrderGroupHeader({
  group,
  displayedOrders,
  schedule,
  hasActions,
}: OrderGroupHeaderProps): ReactNode {
  const { openSheet } = useOrderActions();
  const { title, orders } = group;
  const actionName = getNextGroupAction(orders[0], schedule);

  return (
    <View className="min-h-11 flex-row items-center gap-1">
      <Heading variant="small" weight="semibold" color="textSecondary" className="flex-1">
        {`${title} · ${formatCount(orders.length, 'order')}`}
      </Heading>
      {hasActions && actionName !== null && (
        <TextButton
          className="max-w-[45%]"
          label={GROUP_ACTIONS[actionName].label}
          accessibilityLabel={`${GROUP_ACTIONS[actionName].label}, ${title}`}
          onPress={() =>
            openSheet({
              name: 'groupAction',
              actionName,
              groupTitle: title,
              orders,
              displayedOrders,
            })
          }
        />
      )}
      {hasActions && (
        <IconButton
          icon="ellipsis-horizontal"
          color="textSecondary"
          label={`More for ${title}`}
          onPress={() => openSheet({ name: 'groupMenu', group, displayedOrders })}
        />
      )}
    </View>
  );
}
