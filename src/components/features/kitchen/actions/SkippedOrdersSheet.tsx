import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { describeSkippedOrders } from '@/lib/kitchen/orderActions';
import type { SkippedOrder } from '@/services/generated';

type SkippedOrdersSheetProps = {
  summary: string;
  skippedOrders: SkippedOrder[];
  onClose: () => void;
};

export function SkippedOrdersSheet({
  summary,
  skippedOrders,
  onClose,
}: SkippedOrdersSheetProps): ReactNode {
  return (
    <Sheet
      title={`${summary}, ${skippedOrders.length} skipped`}
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <Text color="textSecondary">Orders that changed in the meantime were left as they are.</Text>
      {describeSkippedOrders(skippedOrders).map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </Sheet>
  );
}
