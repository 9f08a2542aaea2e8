import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { formatCount } from '@/lib/text';
import type { Category } from '@/services/generated';

import { EditorItemImage } from './EditorItemImage';
import { EntrySummary } from './EntrySummary';

type CategoryRowProps = {
  category: Category;
  itemCount: number;
  isFirst: boolean;
  isLast: boolean;
  onEdit: () => void;
  onMove: (offset: number) => void;
};

export function CategoryRow({
  category,
  itemCount,
  isFirst,
  isLast,
  onEdit,
  onMove,
}: CategoryRowProps): ReactNode {
  return (
    <View className="flex-row items-center py-2.5">
      <Pressable
        role="button"
        accessibilityHint="Edits this category"
        onPress={onEdit}
        className="flex-1 flex-row active:opacity-60"
      >
        <EntrySummary
          image={<EditorItemImage category={category} isDimmed={!category.active} />}
          name={category.name}
          detail={formatCount(itemCount, 'item')}
          isHidden={!category.active}
        />
      </Pressable>
      <IconButton
        icon="arrow-up"
        label={`Move ${category.name} up`}
        color="infoText"
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${category.name} down`}
        color="infoText"
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </View>
  );
}
