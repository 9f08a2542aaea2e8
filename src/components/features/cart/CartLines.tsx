import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { useScrollIntoView } from '@/context/ScrollContext';
import {
  calculateTotalCents,
  countUnits,
  getMaxLineQuantity,
  MAX_CART_UNITS,
  type CartLine,
} from '@/lib/cart/cart';
import {
  describeCartError,
  getLineError,
  getLineStock,
  type CartValidationContext,
} from '@/lib/cart/cartValidation';

import { CartLineRow } from './CartLineRow';
import { TotalRow } from './TotalRow';

type CartLinesProps = { lines: CartLine[]; context: CartValidationContext };

export function CartLines({ lines, context }: CartLinesProps): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  const hasRejectedLine = context.rejection !== null && describeCartError(lines, context) !== null;

  useEffect(() => {
    if (hasRejectedLine) scrollIntoView(viewRef.current);
  }, [hasRejectedLine, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} className="gap-3">
      <ListCard>
        {lines.map((line) => (
          <CartLineRow
            key={line.menuItemId}
            line={line}
            error={getLineError(line, context)}
            maxQuantity={getMaxLineQuantity(lines, line.menuItemId)}
            remainingStock={getLineStock(line.menuItemId, context)}
          />
        ))}
        <View className="py-3">
          <TotalRow label="Total" variant="body" totalCents={calculateTotalCents(lines)} />
        </View>
      </ListCard>
      {countUnits(lines) >= MAX_CART_UNITS && (
        <Notice message={`Your cart is full. An order holds up to ${MAX_CART_UNITS} items.`} />
      )}
    </View>
  );
}
