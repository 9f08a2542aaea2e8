import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { MEAL_PERIOD_LABELS } from '@/constants/labels';
import { formatDate } from '@/lib/dates';
import { renderPickupList } from '@/lib/kitchen/printDocuments';
import { isOrderUnfinished } from '@/lib/orders/orders';
import type { Order } from '@/services/generated';

import { useOrderActions } from './OrderActionsContext';
import { PrintLabelsRow } from './PrintLabelsRow';
import { usePrintDocument } from './usePrintDocument';

export function PrintSheet({ periodOrders }: { periodOrders: Order[] }): ReactNode {
  const { closeSheet } = useOrderActions();
  const printDocument = usePrintDocument();
  const orders = periodOrders.filter(isOrderUnfinished);
  const [firstOrder] = orders;

  if (firstOrder === undefined) {
    return (
      <Sheet title="Print" onClose={closeSheet}>
        <EmptyState
          isCompact
          illustration={ILLUSTRATIONS.document}
          title="Nothing to print"
          message="This meal has no open orders. Choose another meal or day."
        />
      </Sheet>
    );
  }

  const subtitle = `${MEAL_PERIOD_LABELS[firstOrder.mealPeriod]} · ${formatDate(firstOrder.serviceDate, 'long')}`;
  return (
    <Sheet title="Print" onClose={closeSheet}>
      <Text color="textSecondary">{subtitle}</Text>
      <View>
        <PrintLabelsRow orders={orders} onPrint={closeSheet} />
        <ListRow
          icon="list-outline"
          iconTone="info"
          title="Print pickup list"
          subtitle="By last name, in case the Wi-Fi fails"
          onPress={() => {
            printDocument(renderPickupList(orders, subtitle));
            closeSheet();
          }}
        />
      </View>
    </Sheet>
  );
}
