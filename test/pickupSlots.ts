import type { PickupSlot } from '@/services/generated';

import type { ControllableServer } from './ControllableServer';
import { buildAvailability } from './factories';

/** Builds five-minute slots from 12:00, one for each of `remainingCapacities`. */
export function buildSlots(remainingCapacities: number[]): PickupSlot[] {
  const formatMinute = (minute: number) => `12:${String(minute).padStart(2, '0')}:00`;
  return remainingCapacities.map((remainingCapacity, index) => ({
    start: formatMinute(index * 5),
    end: formatMinute(index * 5 + 5),
    remainingCapacity,
  }));
}

export function stubLunchSlots(server: ControllableServer, remainingCapacities: number[]) {
  const periods = buildAvailability().periods.map((entry) =>
    entry.period === 'lunch' ? { ...entry, slots: buildSlots(remainingCapacities) } : entry,
  );
  server.stubResponse('GET /availability', buildAvailability({ periods }));
}
