import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { OrderingClosedNotice } from './OrderingClosedNotice';

/** In a narrow layout the notice scrolls with the list, because above it few rows would fit. */
export function MenuListHeader(): ReactNode {
  const isNarrow = useIsNarrowLayout();
  return <View className="px-4">{isNarrow && <OrderingClosedNotice />}</View>;
}
