import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { isItemHidden } from '@/lib/menuEditorRows';
import type { Category, MenuItem } from '@/services/generated';

import { EditorItemImage } from './EditorItemImage';

type ItemSummaryProps = { item: MenuItem; category: Category; detail: string; isSoldOut?: boolean };

export function ItemSummary({
  item,
  category,
  detail,
  isSoldOut = item.soldOut,
}: ItemSummaryProps): ReactNode {
  const isHidden = isItemHidden(item, category);
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <EditorItemImage item={item} category={category} isDimmed={isSoldOut || isHidden} />
      <View className="flex-1">
        <Text weight="semibold">{item.name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
          {detail !== '' && (
            <Text variant="small" color="textTertiary" className="shrink">
              {detail}
            </Text>
          )}
          {isSoldOut && <Pill label="Sold out" tone="danger" />}
          {isHidden && <Pill label="Hidden" icon="eye-off-outline" />}
        </View>
      </View>
    </View>
  );
}
