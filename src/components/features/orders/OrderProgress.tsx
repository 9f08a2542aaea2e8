import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { ORDER_STATUS_LABELS } from '@/constants/labels';
import { ORDER_APPEARANCES } from '@/constants/orderAppearances';
import type { OrderStatus } from '@/services/generated';

const STEPS: OrderStatus[] = ['received', 'preparing', 'ready', 'collected'];

export function OrderProgress({ status }: { status: OrderStatus }): ReactNode {
  const { progressColor } = ORDER_APPEARANCES[status];
  const currentIndex = STEPS.indexOf(status);
  if (progressColor === null) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`${ORDER_STATUS_LABELS[status]}, step ${currentIndex + 1} of ${STEPS.length}`}
      className="flex-row gap-1"
    >
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <ProgressBar ratio={index <= currentIndex ? 1 : 0} color={progressColor} />
          <Text
            variant="caption"
            weight={index === currentIndex ? 'bold' : 'regular'}
            color={index === currentIndex ? 'text' : 'textTertiary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            adjustsFontSizeToFit
            className="text-center"
          >
            {ORDER_STATUS_LABELS[step]}
          </Text>
        </View>
      ))}
    </View>
  );
}
