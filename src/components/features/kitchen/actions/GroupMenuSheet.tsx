import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OrderStatusPill } from '@/components/features/orders/OrderStatusPill';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSchedule } from '@/hooks/useAvailability';
import { GROUP_ACTIONS, type GroupActionName } from '@/lib/kitchen/groupActions';
import { describeNoShowRestriction } from '@/lib/kitchen/kitchenSchedule';
import type { OrderGroup } from '@/lib/kitchen/orderListRows';
import type { Order } from '@/services/generated';

import { useOrderActions } from './OrderActionsContext';
import { PrintLabelsRow } from './PrintLabelsRow';

type GroupMenuSheetProps = { group: OrderGroup; displayedOrders: Order[] };

export function GroupMenuSheet({ group, displayedOrders }: GroupMenuSheetProps): ReactNode {
  const { openSheet, closeSheet } = useOrderActions();
  const schedule = useSchedule();
  const { title, orders } = group;
  const [{ status }] = orders;
  const noShowRestriction = describeNoShowRestriction(orders[0], schedule);

  function confirmAction(actionName: GroupActionName): void {
    openSheet({ name: 'groupAction', actionName, groupTitle: title, orders, displayedOrders });
  }

  return (
    <Sheet title={title} titleAccessory={<OrderStatusPill status={status} />} onClose={closeSheet}>
      <View>
        <PrintLabelsRow orders={orders} onPrint={closeSheet} />
        {status === 'received' && (
          <ListRow
            icon="close-circle-outline"
            iconTone="danger"
            title={GROUP_ACTIONS.cancel.label}
            subtitle="Each student sees your reason"
            onPress={() => confirmAction('cancel')}
          />
        )}
        {status === 'ready' && (
          <ListRow
            icon="person-remove-outline"
            iconTone={noShowRestriction ? 'neutral' : 'danger'}
            title={GROUP_ACTIONS.markNoShow.label}
            subtitle={noShowRestriction ?? "These students didn't come"}
            isDisabled={noShowRestriction !== null}
            onPress={() => confirmAction('markNoShow')}
          />
        )}
      </View>
    </Sheet>
  );
}
