import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useSchedule } from '@/hooks/useAvailability';
import { describeOrderingClosed } from '@/lib/schedule/schedule';

/** Renders nothing while any meal period is open. */
export function OrderingClosedNotice(): ReactNode {
  const schedule = useSchedule();
  const message = schedule && describeOrderingClosed(schedule);
  return message === null ? null : <Notice icon="time-outline" message={message} />;
}
