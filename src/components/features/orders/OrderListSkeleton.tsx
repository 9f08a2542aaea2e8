import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function OrderListSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <SkeletonBlock className="h-12 w-12" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-3/5" />
              <SkeletonBlock className="h-3 w-5/6" />
            </View>
            <SkeletonBlock className="h-5 w-16" />
          </View>
        ))}
      </ListCard>
    </Skeleton>
  );
}
