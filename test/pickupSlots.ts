import type { PickupSlot } from '@/services/generated';

import type { ControllableServer } from './ControllableServer';
import { buildAvailability } from './factories';

function formatNoonOffset(minutes: number) {
  return `12:${String(minutes).padStart(2, '0')}:00`;
}

/** Builds five-minute slots from 12:00, one for each of `remainingCapacities`. */
export function buildSlots(remainingCapacities: number[]): PickupSlot[] {
  return remainingCapacities.map((remainingCapacity, index) => ({
    start: formatNoonOffset(index * 5),
    end: formatNoonOffset(index * 5 + 5),
    remainingCapacity,
  }));
}

export function stubLunchSlots(server: ControllableServer, remainingCapacities: number[]) {
  const periods = buildAvailability().periods.map((entry) =>
    entry.period === 'lunch' ? { ...entry, slots: buildSlots(remainingCapacities) } : entry,
  );
  server.stubAvailability({ periods });
}
