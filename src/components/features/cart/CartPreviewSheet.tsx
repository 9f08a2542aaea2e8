import { Fragment, type ReactNode } from 'react';

import { useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { calculateTotalCents, countUnits } from '@/lib/cart/cart';
import { formatCents } from '@/lib/money';
import { formatCount } from '@/lib/text';

import { EmptyCart } from './EmptyCart';
import { LineRow } from './LineRow';
import { TotalRow } from './TotalRow';
import { useCartLines } from './useCartLines';

export function CartPreviewSheet({ onClose }: { onClose: () => void }): ReactNode {
  const lines = useCartLines();
  const openStudentTab = useOpenStudentTab();

  if (lines.length === 0) {
    return (
      <Sheet title="Your cart" isTitleHidden onClose={onClose}>
        <EmptyCart isCompact onBrowseMenu={onClose} />
      </Sheet>
    );
  }

  function openOrderTab(): void {
    onClose();
    openStudentTab({ screen: 'Order' });
  }

  return (
    <Sheet
      title="Your cart"
      titleAccessory={
        <Text variant="small" color="textTertiary">
          {formatCount(countUnits(lines), 'item')}
        </Text>
      }
      footer={
        <>
          <Divider className="mb-1" />
          <TotalRow label="Subtotal" totalCents={calculateTotalCents(lines)} />
          <Button
            label="Place your order"
            trailingIcon="arrow-forward"
            onPress={openOrderTab}
            className="mt-2"
          />
        </>
      }
      onClose={onClose}
    >
      {lines.map((line, index) => (
        <Fragment key={line.menuItemId}>
          {index > 0 && <Divider />}
          <LineRow
            menuItemId={line.menuItemId}
            title={line.name}
            subtitle={`Quantity ${line.quantity}`}
          >
            <Text weight="semibold" isTabular>
              {formatCents(calculateTotalCents([line]))}
            </Text>
          </LineRow>
        </Fragment>
      ))}
    </Sheet>
  );
}
