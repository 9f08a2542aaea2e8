import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** Groups skeleton blocks into one "Loading" element for screen readers. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {children}
    </View>
  );
}

/** `className` gives the block its size. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-control bg-surfaceMuted', className)} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <SkeletonBlock className="h-20 w-20" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-3.5 w-2/3" />
            <SkeletonBlock className="h-3.5 w-11/12" />
            <SkeletonBlock className="h-3.5 w-1/3" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
