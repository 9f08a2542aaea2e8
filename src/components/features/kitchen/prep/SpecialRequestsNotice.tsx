import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { formatPickupTime, groupByPickupTime, isOrderUnprepared } from '@/lib/kitchen/staffOrders';
import { formatCount } from '@/lib/text';
import type { Order } from '@/services/generated';

import { OrderSummaryRow } from '../OrderSummaryRow';

function renderSpecialRequest({ item: order }: { item: Order }): ReactElement {
  return (
    <View className="gap-2.5 py-3">
      <OrderSummaryRow
        order={order}
        accessory={<Pill tone="info" icon="time-outline" label={formatPickupTime(order)} />}
      />
      <Notice tone="warning" icon="chatbubble-ellipses-outline" message={order.specialRequest} />
    </View>
  );
}

/** Counts the special requests of the orders still to make, and lists them in a sheet. */
export function SpecialRequestsNotice({ orders }: { orders: Order[] }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const requestOrders = orders.filter(
    (order) => isOrderUnprepared(order) && order.specialRequest !== '',
  );

  return (
    <>
      {requestOrders.length > 0 && (
        <View className="mt-1">
          <Notice
            tone="warning"
            icon="chatbubble-ellipses-outline"
            message={`${formatCount(requestOrders.length, 'order has', 'orders have')} a special request`}
            action={{ label: 'View', onPress: () => setIsSheetOpen(true) }}
          />
        </View>
      )}
      {isSheetOpen && (
        <Sheet title="Special requests" isFullHeight onClose={() => setIsSheetOpen(false)}>
          <FlashList
            data={groupByPickupTime(requestOrders).flat()}
            renderItem={renderSpecialRequest}
            keyExtractor={(order) => order.id}
            ItemSeparatorComponent={Divider}
            tabIndex={0}
          />
        </Sheet>
      )}
    </>
  );
}
