import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { formatCents } from '@/lib/money';
import type { StaffMenu } from '@/services/generated';

import { GroupedItemList } from './GroupedItemList';
import { ItemSummary } from './ItemSummary';

type ItemPickerSheetProps = {
  menu: StaffMenu;
  onSelect: (menuItemId: string) => void;
  onClose: () => void;
};

export function ItemPickerSheet({ menu, onSelect, onClose }: ItemPickerSheetProps): ReactNode {
  return (
    <Sheet
      title="Choose an item"
      titleAccessory={
        <IconButton icon="close" label="Cancel" color="textSecondary" onPress={onClose} />
      }
      isFullHeight
      onClose={onClose}
    >
      <View className="-mx-4 flex-1">
        <GroupedItemList
          menu={menu}
          renderCategory={(category) => (
            <Heading variant="small" weight="semibold" color="textSecondary" className="pb-1 pt-3">
              {category.name}
            </Heading>
          )}
          renderItem={({ item, category }) => (
            <Pressable
              role="button"
              onPress={() => onSelect(item.id)}
              className="flex-row py-1.5 active:opacity-60"
            >
              <ItemSummary item={item} category={category} detail={formatCents(item.priceCents)} />
            </Pressable>
          )}
        />
      </View>
    </Sheet>
  );
}
