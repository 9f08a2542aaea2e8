import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TotalRow } from '@/components/features/cart/TotalRow';
import { LineImage } from '@/components/features/menu/ItemImage';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { CartLine } from '@/lib/cart/cart';
import { formatCents } from '@/lib/money';
import type { PriceChangedBody } from '@/services/generated';

type ChangedLineProps = { line: CartLine; newPriceCents: number };

function ChangedLine({ line, newPriceCents }: ChangedLineProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  if (newPriceCents === line.unitPriceCents) return null;
  const oldPrice = formatCents(line.unitPriceCents);
  const newPrice = formatCents(newPriceCents);
  return (
    <View
      accessible
      role="group"
      aria-label={`${line.name} was ${oldPrice} and is now ${newPrice}`}
      className="flex-row items-center gap-2.5"
    >
      {!isNarrow && <LineImage menuItemId={line.menuItemId} size={38} />}
      <Text weight="semibold" className="flex-1">
        {line.name}
      </Text>
      <View className={isNarrow ? 'items-end' : 'flex-row gap-2.5'}>
        <Text color="textTertiary" isTabular className="line-through">
          {oldPrice}
        </Text>
        <Text weight="bold" isTabular>
          {newPrice}
        </Text>
      </View>
    </View>
  );
}

type PriceChangeSheetProps = {
  lines: CartLine[];
  priceChange: PriceChangedBody;
  onConfirm: () => void;
  onClose: () => void;
};

export function PriceChangeSheet({
  lines,
  priceChange,
  ...handlers
}: PriceChangeSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title="A price has changed"
      message="Your order has not been sent yet. Check the new total first."
      confirmLabel="Confirm and send"
      confirmVariant="primary"
      cancelLabel="Back to my order"
      {...handlers}
    >
      <View className="gap-3 rounded-card bg-background p-4">
        {lines.map((line) => (
          <ChangedLine
            key={line.menuItemId}
            line={line}
            newPriceCents={priceChange.unitPrices[line.menuItemId] ?? line.unitPriceCents}
          />
        ))}
        <Divider />
        <TotalRow label="New total" totalCents={priceChange.totalCents} />
      </View>
    </ConfirmSheet>
  );
}
