import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSkeleton } from '@/components/ui/Skeleton';

/** A list skeleton with page margins, for content that brings its own scroll view. */
export function ScreenSkeleton(): ReactNode {
  return (
    <View className="flex-1 overflow-hidden px-4">
      <ListSkeleton />
    </View>
  );
}
