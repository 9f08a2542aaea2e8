import type { ReactNode } from 'react';

import { BrowseMenuButton } from '@/components/features/cart/BrowseMenuButton';
import { LineRow } from '@/components/features/cart/LineRow';
import { OrderingClosedNotice } from '@/components/features/menu/OrderingClosedNotice';
import { Sheet } from '@/components/ui/Sheet';
import type { OmittedLine } from '@/lib/cart/reorder';

type ReorderUnavailableSheetProps = { omittedLines: OmittedLine[]; onClose: () => void };

export function ReorderUnavailableSheet({
  omittedLines,
  onClose,
}: ReorderUnavailableSheetProps): ReactNode {
  return (
    <Sheet
      title="Not available right now"
      footer={<BrowseMenuButton onPress={onClose} />}
      onClose={onClose}
    >
      <OrderingClosedNotice />
      {omittedLines.map(({ menuItemId, name, reason }) => (
        <LineRow key={menuItemId} menuItemId={menuItemId} title={name} subtitle={reason} isDimmed />
      ))}
    </Sheet>
  );
}
