import { formatShortInstant, MILLISECONDS_PER_MINUTE } from '@/lib/time';
import type { PeriodAvailability } from '@/services/generated';

import { getPeriodState, type PeriodState, type Schedule } from './schedule';

const COUNTDOWN_MINUTES = 30;

export type PeriodStatus = { kind: PeriodState | 'closing'; label: string };

/** An open period is `closing`, with a countdown, in its last `COUNTDOWN_MINUTES`. */
export function getPeriodStatus(schedule: Schedule, period: PeriodAvailability): PeriodStatus {
  const kind = getPeriodState(schedule, period);
  if (kind === 'closed') return { kind, label: 'Closed' };
  if (kind === 'upcoming') return { kind, label: `Opens at ${formatShortInstant(period.opensAt)}` };

  const remainingMinutes = Math.ceil(
    (Date.parse(period.closesAt) - schedule.nowMs) / MILLISECONDS_PER_MINUTE,
  );
  return remainingMinutes <= COUNTDOWN_MINUTES
    ? { kind: 'closing', label: `Closes in ${remainingMinutes} min` }
    : { kind, label: `Order by ${formatShortInstant(period.closesAt)}` };
}
