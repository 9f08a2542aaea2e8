import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import type { Order } from '@/services/generated';

type OrderContentsProps = { order: Order; isLarge?: boolean; requestTone?: Tone };

/** An order's lines and special request. */
export function OrderContents({
  order,
  isLarge = false,
  requestTone = 'warning',
}: OrderContentsProps): ReactNode {
  const variant = isLarge ? 'title' : 'body';
  return (
    <>
      <View>
        {/* Keyed by index, so that a recycled list row reuses its views. */}
        {order.lines.map(({ quantity, nameSnapshot }, index) => (
          <View key={index} className="flex-row gap-2">
            <Text
              variant={variant}
              weight="bold"
              isTabular
              className="min-w-6"
            >{`${quantity}×`}</Text>
            <Text variant={variant} weight="regular" className="min-w-0 flex-1">
              {nameSnapshot}
            </Text>
          </View>
        ))}
      </View>
      {order.specialRequest !== '' && (
        <Notice
          tone={requestTone}
          icon="chatbubble-ellipses-outline"
          message={order.specialRequest}
        />
      )}
    </>
  );
}
