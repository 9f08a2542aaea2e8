import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/components/navigation/useAppNavigation';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/useAccount';
import { useSchedule } from '@/hooks/useAvailability';
import { usePendingSoldOut, useSetSoldOut } from '@/hooks/useSoldOut';
import { getRemainingStock } from '@/lib/menu/itemAvailability';
import type { StaffMenu } from '@/services/generated';

import { EmptyMenuState } from './EmptyMenuState';
import { GroupedItemList } from './GroupedItemList';
import { ItemStockRow } from './ItemStockRow';

export function ItemsSection({ menu }: { menu: StaffMenu }): ReactNode {
  const navigation = useAppNavigation();
  const schedule = useSchedule();
  const { isManager } = usePermissions();
  const { mutate: setSoldOut } = useSetSoldOut();
  const pendingSoldOut = usePendingSoldOut();
  const openItemForm = useCallback(
    (menuItemId: string) => navigation.navigate('ItemForm', { menuItemId }),
    [navigation],
  );

  if (menu.items.length === 0) return <EmptyMenuState title="No items yet" />;
  return (
    <GroupedItemList
      menu={menu}
      renderCategory={(category) => (
        <View className="flex-row items-center gap-3 pb-2.5 pr-3 pt-3">
          <Heading className="flex-1">{category.name}</Heading>
          <Text aria-hidden variant="caption" weight="semibold" color="textTertiary">
            In stock
          </Text>
        </View>
      )}
      renderItem={(row) => (
        <ItemStockRow
          {...row}
          soldOut={pendingSoldOut.get(row.item.id) ?? row.item.soldOut}
          remainingStock={getRemainingStock(row.item.id, schedule)}
          onSoldOutChange={setSoldOut}
          onEdit={isManager ? openItemForm : undefined}
        />
      )}
    />
  );
}
