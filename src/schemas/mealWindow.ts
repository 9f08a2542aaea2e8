import { z } from 'zod';

import type { MealWindow } from '@/services/generated';

import { isWholeNumberInRange } from './fields';

const MAX_SLOT_MINUTES = 60;
const MAX_SLOT_CAPACITY = 2000;
const DEFAULT_SLOT_MINUTES = 5;
const DEFAULT_SLOT_CAPACITY = 50;

// Times are zero-padded "HH:MM:SS", so they compare as strings.
export const mealWindowSchema = z
  .object({
    orderOpen: z.string(),
    orderCutoff: z.string(),
    pickupStart: z.string(),
    pickupEnd: z.string(),
    hasSlots: z.boolean(),
    slotMinutes: z.string().trim(),
    slotCapacity: z.string().trim(),
  })
  .refine(({ orderOpen, orderCutoff }) => orderOpen < orderCutoff, {
    path: ['orderCutoff'],
    error: 'Ordering must close after it opens.',
  })
  .refine(({ orderCutoff, pickupEnd }) => orderCutoff <= pickupEnd, {
    path: ['orderCutoff'],
    error: 'Ordering must close by the time pickup ends.',
  })
  .refine(({ pickupStart, pickupEnd }) => pickupStart < pickupEnd, {
    path: ['pickupEnd'],
    error: 'Pickup must end after it starts.',
  })
  .refine(
    ({ hasSlots, slotMinutes }) =>
      !hasSlots || isWholeNumberInRange(slotMinutes, 1, MAX_SLOT_MINUTES),
    {
      path: ['slotMinutes'],
      error: `Enter 1 to ${MAX_SLOT_MINUTES} minutes`,
    },
  )
  .refine(
    ({ hasSlots, slotCapacity }) =>
      !hasSlots || isWholeNumberInRange(slotCapacity, 1, MAX_SLOT_CAPACITY),
    {
      path: ['slotCapacity'],
      error: `Enter 1 to ${MAX_SLOT_CAPACITY} orders`,
    },
  )
  .transform(({ hasSlots, slotMinutes, slotCapacity, ...times }) => ({
    ...times,
    slotMinutes: hasSlots ? Number(slotMinutes) : null,
    slotCapacity: hasSlots ? Number(slotCapacity) : null,
  }));

export type MealWindowFormValues = z.input<typeof mealWindowSchema>;
export type MealWindowFormOutput = z.output<typeof mealWindowSchema>;

export function buildMealWindowFormValues(mealWindow: MealWindow): MealWindowFormValues {
  const { orderOpen, orderCutoff, pickupStart, pickupEnd, slotMinutes, slotCapacity } = mealWindow;
  return {
    orderOpen,
    orderCutoff,
    pickupStart,
    pickupEnd,
    hasSlots: slotMinutes !== null,
    slotMinutes: String(slotMinutes ?? DEFAULT_SLOT_MINUTES),
    slotCapacity: String(slotCapacity ?? DEFAULT_SLOT_CAPACITY),
  };
}
