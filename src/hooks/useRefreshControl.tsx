import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

/** Returns a list's `refreshControl`. A pull refetches every active query. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const queryClient = useQueryClient();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchActiveQueries(): Promise<void> {
    setIsRefreshing(true);
    await queryClient.invalidateQueries();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refetchActiveQueries}
      tintColor={colors.textTertiary}
      colors={[colors.infoText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
