import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Order } from '@/services/generated';

/** An order's lines and special request. */
export function OrderContents({ order }: { order: Order }): ReactNode {
  return (
    <>
      <View>
        {/* Keyed by index, so that a recycled list row reuses its views. */}
        {order.lines.map(({ quantity, nameSnapshot }, index) => (
          <View key={index} className="flex-row gap-1">
            <Text weight="bold" isTabular className="min-w-7">{`${quantity}×`}</Text>
            <Text className="flex-1">{nameSnapshot}</Text>
          </View>
        ))}
      </View>
      {order.specialRequest !== '' && (
        <Notice tone="warning" icon="chatbubble-ellipses-outline" message={order.specialRequest} />
      )}
    </>
  );
}
