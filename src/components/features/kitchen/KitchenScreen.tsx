import { useFocusEffect } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { BackHeader } from '@/components/navigation/BackHeader';
import { usePlatform } from '@/context/PlatformContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { OrderActionsProvider } from './actions/OrderActionsProvider';
import { LivePill } from './LivePill';
import { StaleListNotice } from './StaleListNotice';
import { TouchGuard } from './TouchGuard';

type KitchenScreenProps = PropsWithChildren<{
  title: string;
  /** The query whose freshness the screen reports. */
  query: UseQueryResult;
  headerControls?: ReactNode;
  isFullWidth?: boolean;
  /** The edge at which the notice moves no control when it appears. */
  staleNoticePosition?: 'top' | 'bottom';
}>;

/** A screen that stays awake, says how current its orders are, and provides their actions. */
export function KitchenScreen({
  title,
  query,
  headerControls,
  isFullWidth,
  staleNoticePosition = 'bottom',
  children,
}: KitchenScreenProps): ReactNode {
  const isStale = !useIsOnline() || query.isError;
  const staleNotice = isStale && query.data !== undefined && (
    <StaleListNotice updatedAtMs={query.dataUpdatedAt} />
  );
  useFocusEffect(usePlatform().keepScreenAwake);

  return (
    <TouchGuard>
      <OrderActionsProvider>
        <Screen
          isFullWidth={isFullWidth}
          offlineMessage={null}
          header={
            <BackHeader title={title}>
              {headerControls}
              <LivePill isStale={isStale} />
            </BackHeader>
          }
        >
          <View className="flex-1 px-4">
            {staleNoticePosition === 'top' && staleNotice}
            {children}
            {staleNoticePosition === 'bottom' && staleNotice}
          </View>
        </Screen>
      </OrderActionsProvider>
    </TouchGuard>
  );
}
