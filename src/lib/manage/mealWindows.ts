import { formatCount } from '@/lib/text';
import { parseTimeOfDay } from '@/lib/time';
import type { MealWindow } from '@/services/generated';

function countMinutesSinceMidnight(timeOfDay: string): number {
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  return hour * 60 + minute;
}

/** Formats "7 pickup times, up to 350 orders in all". Returns null for a window without slots. */
export function describeSlotTotals({
  pickupStart,
  pickupEnd,
  slotMinutes,
  slotCapacity,
}: Omit<MealWindow, 'period'>): string | null {
  if (slotMinutes === null || slotCapacity === null) return null;
  const pickupMinutes =
    countMinutesSinceMidnight(pickupEnd) - countMinutesSinceMidnight(pickupStart);
  // The last slot may be shorter than `slotMinutes`.
  const slotCount = Math.ceil(pickupMinutes / slotMinutes);
  const orders = formatCount(slotCount * slotCapacity, 'order');
  return `${formatCount(slotCount, 'pickup time')}, up to ${orders} in all`;
}
