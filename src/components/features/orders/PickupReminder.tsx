import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/Switch';
import { usePlatform } from '@/context/PlatformContext';
import { useSchedule } from '@/hooks/useAvailability';
import { usePickupReminder } from '@/hooks/useReminders';
import { formatInstant } from '@/lib/time';
import type { Order } from '@/services/generated';

/** Offers a local notification for an open order, until its pickup starts. */
export function PickupReminder({ order }: { order: Order }): ReactNode {
  const { openSystemSettings } = usePlatform();
  const schedule = useSchedule();
  const { isScheduled, isPermissionDenied, isUpdating, setIsScheduled } = usePickupReminder(order);
  if (!schedule || schedule.nowMs >= Date.parse(order.pickupStartsAt)) return null;

  const time = formatInstant(order.pickupStartsAt);
  return (
    <>
      <Card className="px-3">
        <SwitchRow
          label="Remind me at pickup"
          description={isScheduled ? `Reminder set for ${time}` : `Get a notification at ${time}`}
          value={isScheduled}
          isDisabled={isUpdating}
          onChange={setIsScheduled}
        />
      </Card>
      {isPermissionDenied && (
        <Notice
          tone="danger"
          icon="notifications-off-outline"
          message="Notifications are off for Lunchbell. Allow them, then try again."
          action={{ label: 'Settings', onPress: openSystemSettings }}
        />
      )}
    </>
  );
}
