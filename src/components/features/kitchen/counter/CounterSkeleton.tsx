import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

export function CounterSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-[52px]" />
      <SkeletonBlock className="h-60" />
    </Skeleton>
  );
}
