import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

type OrderNumberTileProps = { orderNumber: number; isNew?: boolean };

export function OrderNumberTile({ orderNumber, isNew = false }: OrderNumberTileProps): ReactNode {
  return (
    <View
      className={clsx(
        'min-h-11 min-w-14 items-center justify-center rounded-control px-2',
        isNew ? 'bg-accent' : 'bg-surfaceMuted',
      )}
    >
      <Text variant="title" weight="extrabold" color={isNew ? 'onAccent' : 'text'} isTabular>
        {orderNumber}
      </Text>
      {isNew && (
        <Text variant="caption" weight="bold" color="onAccent" className="-mt-1">
          New
        </Text>
      )}
    </View>
  );
}
