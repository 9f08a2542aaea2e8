import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { LineImage } from '@/components/features/menu/ItemImage';
import { Text } from '@/components/ui/Text';

type LineRowProps = PropsWithChildren<{
  menuItemId: string | undefined;
  title: string;
  subtitle: string;
  /** Truncates `subtitle` after this many lines. */
  subtitleLineCount?: number;
  isDimmed?: boolean;
  hasImage?: boolean;
}>;

/** An item's picture and two texts. `children` sit at the trailing edge. */
export function LineRow({
  menuItemId,
  title,
  subtitle,
  subtitleLineCount,
  isDimmed,
  hasImage = true,
  children,
}: LineRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {hasImage && <LineImage menuItemId={menuItemId} size={48} isDimmed={isDimmed} />}
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="small" color="textTertiary" numberOfLines={subtitleLineCount}>
          {subtitle}
        </Text>
      </View>
      {children}
    </View>
  );
}
