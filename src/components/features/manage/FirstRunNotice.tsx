import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePermissions } from '@/hooks/useAccount';
import { useMenu } from '@/hooks/useMenu';

import { NextStepNotice } from './NextStepNotice';

/** Leads a manager from the staff area's first screen to set-up, while the menu is empty. */
export function FirstRunNotice(): ReactNode {
  const { isManager } = usePermissions();
  const isMenuEmpty = useMenu().data?.items.length === 0;
  if (!isManager || !isMenuEmpty) return null;

  return (
    <View className="pb-2">
      <NextStepNotice />
    </View>
  );
}
