import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SCHOOL_WEEKDAYS } from '@/lib/dates';

export function SpecialsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card className="h-[168px] flex-row items-center gap-6 p-[18px]">
        <View className="flex-1 gap-3">
          <SkeletonBlock className="h-5 w-2/3" />
          <SkeletonBlock className="h-7 w-full" />
          <SkeletonBlock className="h-5 w-1/2" />
        </View>
        <SkeletonBlock className="h-28 w-28" />
      </Card>
      <SkeletonBlock className="mt-1 h-[26px] w-48" />
      <View className="flex-row gap-1.5">
        {SCHOOL_WEEKDAYS.map((weekday) => (
          <Card key={weekday} className="flex-1 items-center gap-3 py-4">
            <SkeletonBlock className="h-3 w-1/2" />
            <SkeletonBlock className="h-10 w-10" />
            <SkeletonBlock className="h-3 w-2/3" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
