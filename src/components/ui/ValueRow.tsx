import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A label with its value at the trailing edge, or below it when both do not fit. */
export function ValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      className="flex-row flex-wrap justify-between gap-x-3"
    >
      <Text variant="small" color="textTertiary" className="shrink">
        {label}
      </Text>
      <Text variant="small" weight="semibold" className="shrink">
        {value}
      </Text>
    </View>
  );
}
