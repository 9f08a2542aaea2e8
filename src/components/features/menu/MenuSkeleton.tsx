import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSkeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function MenuSkeleton(): ReactNode {
  return (
    <View className="flex-1 gap-3 overflow-hidden px-4 pt-5">
      <SkeletonBlock className="h-6 w-36" />
      <ListSkeleton rowCount={6} />
    </View>
  );
}
