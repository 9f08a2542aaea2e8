import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { renderBagLabels } from '@/lib/kitchen/printDocuments';
import { formatCount } from '@/lib/text';
import type { Order } from '@/services/generated';

import { usePrintDocument } from './usePrintDocument';

type PrintLabelsRowProps = { orders: Order[]; onPrint: () => void };

export function PrintLabelsRow({ orders, onPrint }: PrintLabelsRowProps): ReactNode {
  const printDocument = usePrintDocument();
  return (
    <ListRow
      icon="pricetag-outline"
      iconTone="info"
      title={`Print ${formatCount(orders.length, 'bag label')}`}
      subtitle="Number, name, pickup time and items"
      onPress={() => {
        printDocument(renderBagLabels(orders));
        onPrint();
      }}
    />
  );
}
