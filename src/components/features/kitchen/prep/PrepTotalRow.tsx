import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { LineImage } from '@/components/features/menu/ItemImage';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { PrepTotal } from '@/lib/kitchen/prepTotals';

export const PrepTotalRow = memo(function PrepTotalRow({
  menuItemId,
  name,
  orderedCount,
  remainingCount,
}: PrepTotal): ReactNode {
  const madeCount = orderedCount - remainingCount;
  const progress = `${madeCount} of ${orderedCount} made`;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${remainingCount} to make, ${progress}`}
      className="flex-row items-center gap-3 py-3"
    >
      <LineImage menuItemId={menuItemId} size={48} />
      <View className="flex-1">
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" color="textTertiary" isTabular className="mb-1.5">
          {progress}
        </Text>
        <ProgressBar ratio={madeCount / orderedCount} color="successIndicator" />
      </View>
      <View className="min-w-11 items-end">
        {remainingCount === 0 ? (
          <Icon name="checkmark-circle" size={28} color="successText" />
        ) : (
          <Text variant="display" isTabular>
            {remainingCount}
          </Text>
        )}
      </View>
    </View>
  );
});
