import type { ReactNode } from 'react';

import { useAppNavigation, useOpenMenuEditor } from '@/components/navigation/useAppNavigation';
import { Notice } from '@/components/ui/Notice';
import { useSchedule } from '@/hooks/useAvailability';
import { useMenu } from '@/hooks/useMenu';
import { useStaffMembers } from '@/hooks/useStaffMembers';

/** Names the first set-up step that is still missing, if any. */
export function NextStepNotice(): ReactNode {
  const navigation = useAppNavigation();
  const openMenuEditor = useOpenMenuEditor();
  const menu = useMenu().data;
  const memberCount = useStaffMembers().data?.members.length;
  const isWeekend = useSchedule()?.closure?.kind === 'weekend';

  if (menu?.items.length === 0) {
    return (
      <Notice
        icon="flag-outline"
        message="Start here: students have nothing to order yet."
        action={{ label: 'Add items', onPress: () => openMenuEditor('items') }}
      />
    );
  }
  if (menu?.specials.length === 0 && !isWeekend) {
    return (
      <Notice
        icon="flag-outline"
        message="This week has no specials yet."
        action={{ label: 'Set specials', onPress: () => openMenuEditor('specials') }}
      />
    );
  }
  if (memberCount === 1) {
    return (
      <Notice
        icon="flag-outline"
        message="Only you can see the orders so far."
        action={{ label: 'Add staff', onPress: () => navigation.navigate('StaffMembers') }}
      />
    );
  }
  return null;
}
