import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CardSegment } from '@/components/ui/CardSegment';
import { Switch } from '@/components/ui/Switch';
import { describePriceAndStock, type EditorItemRow } from '@/lib/manage/menuEditorRows';
import type { SoldOutChange } from '@/services/menuItems';

import { ItemSummary } from './ItemSummary';

type ItemStockRowProps = EditorItemRow & {
  soldOut: boolean;
  remainingStock: number | null;
  onSoldOutChange: (change: SoldOutChange) => void;
  /** Undefined for a role that cannot edit items. */
  onEdit: ((menuItemId: string) => void) | undefined;
};

export const ItemStockRow = memo(function ItemStockRow({
  item,
  category,
  isFirst,
  isLast,
  soldOut,
  remainingStock,
  onSoldOutChange,
  onEdit,
}: ItemStockRowProps): ReactNode {
  const summary = (
    <ItemSummary
      item={item}
      category={category}
      detail={describePriceAndStock(item, remainingStock)}
      isSoldOut={soldOut || remainingStock === 0}
    />
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View className="flex-row items-center gap-3 py-3">
        {onEdit ? (
          <Pressable
            role="button"
            accessibilityHint="Edits this item"
            onPress={() => onEdit(item.id)}
            className="flex-1 flex-row active:opacity-60"
          >
            {summary}
          </Pressable>
        ) : (
          summary
        )}
        <Switch
          // Without the key, a recycled row would animate from the previous item's value.
          key={item.id}
          label={`${item.name} in stock`}
          value={!soldOut}
          onChange={(isInStock) => onSoldOutChange({ id: item.id, soldOut: !isInStock })}
        />
      </View>
    </CardSegment>
  );
});
