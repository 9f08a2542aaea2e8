import { formatTime } from '@/lib/time';
import type { MealPeriod, Order, PickupSlot } from '@/services/generated';

export function listAvailableSlotStarts(slots: PickupSlot[]): string[] {
  return slots.filter((slot) => slot.remainingCapacity > 0).map((slot) => slot.start);
}

/** Returns `lastSlotStart` if it has room, else the earliest slot with room. */
export function getDefaultSlotStart(
  slots: PickupSlot[],
  lastSlotStart: string | undefined,
): string | null {
  const availableStarts = listAvailableSlotStarts(slots);
  return availableStarts.find((start) => start === lastSlotStart) ?? availableStarts[0] ?? null;
}

/** Returns the slot of the newest of `orders` that had one in `mealPeriod`. */
export function findLastSlotStart(orders: Order[], mealPeriod: MealPeriod): string | undefined {
  const lastOrder = orders.find(
    (order) => order.mealPeriod === mealPeriod && order.pickupSlotStart,
  );
  return lastOrder?.pickupSlotStart ?? undefined;
}

/** Returns null if `slotStart` is null, or is one of `slots` and has room. */
export function describeUnavailableSlot(
  slots: PickupSlot[],
  slotStart: string | null,
): string | null {
  if (slotStart === null || listAvailableSlotStarts(slots).includes(slotStart)) return null;
  const isListed = slots.some(({ start }) => start === slotStart);
  return `${formatTime(slotStart)} ${isListed ? 'has filled up' : 'is no longer offered'}.`;
}
