import { clsx } from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

type CardSegmentProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a virtualized list. Adjacent segments look like a single ListCard. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View
      className={clsx('bg-surface px-3', isFirst && 'rounded-t-card', isLast && 'rounded-b-card')}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
