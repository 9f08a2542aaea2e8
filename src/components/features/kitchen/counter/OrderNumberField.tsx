import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { Order } from '@/services/generated';

import { NameSearchSheet } from './NameSearchSheet';
import type { PickupCounterState } from './usePickupCounter';
import { useBlockTouches } from '../TouchGuard';

type OrderNumberFieldProps = { counter: PickupCounterState; todaysOrders: Order[] };

export function OrderNumberField({ counter, todaysOrders }: OrderNumberFieldProps): ReactNode {
  const { digits, lookup, enterInput } = counter;
  const blockTouches = useBlockTouches();
  const isNarrow = useIsNarrowLayout();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const searchButtonProps = { label: 'Search by name', onPress: () => setIsSearchOpen(true) };
  useAnnouncement(digits);

  function selectOrder({ orderNumber }: Order): void {
    enterInput({ digits: String(orderNumber) });
    setIsSearchOpen(false);
    blockTouches();
  }

  return (
    <View className="min-h-[52px] flex-row items-center rounded-control border-2 border-primary bg-surface px-3.5">
      {digits === '' ? (
        <Text color="textTertiary" numberOfLines={1} className="shrink">
          Order number
        </Text>
      ) : (
        <Text variant="display" isTabular>
          {digits}
        </Text>
      )}
      {lookup.kind !== 'empty' && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label="Clear"
          onPress={() => enterInput({ digits: '' })}
        />
      )}
      <View className="ml-auto">
        {isNarrow ? (
          <IconButton icon="search" color="infoText" {...searchButtonProps} />
        ) : (
          <TextButton {...searchButtonProps} />
        )}
      </View>
      {isSearchOpen && (
        <NameSearchSheet
          orders={todaysOrders}
          onSelect={selectOrder}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </View>
  );
}
