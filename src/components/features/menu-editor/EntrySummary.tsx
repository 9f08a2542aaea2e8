import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';

type EntrySummaryProps = {
  image: ReactNode;
  name: string;
  detail: string;
  isHidden: boolean;
  isSoldOut?: boolean;
};

/** The content of an item's or a category's row. It fills the width of a row container. */
export function EntrySummary({
  image,
  name,
  detail,
  isHidden,
  isSoldOut = false,
}: EntrySummaryProps): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      {image}
      <View className="flex-1">
        <Text weight="semibold">{name}</Text>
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
