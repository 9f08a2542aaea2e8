import { z } from 'zod';

import { ALLERGENS, DIETARY_TAGS, MEAL_PERIODS } from '@/constants/labels';
import { parsePriceCents } from '@/lib/manage/priceInput';
import { formatCents } from '@/lib/money';
import type { MenuItem } from '@/services/generated';

import { buildTextSchema, isWholeNumberInRange, menuNameSchema } from './fields';

const MAX_DESCRIPTION_LENGTH = 500;
const MAX_PRICE_CENTS = 99_999;
const MAX_CALORIES = 5000;
const MAX_DAILY_STOCK = 9999;

const priceSchema = z
  .string()
  .transform(parsePriceCents)
  .pipe(
    z
      .number('Enter a price like 3.50')
      .max(MAX_PRICE_CENTS, `Enter ${formatCents(MAX_PRICE_CENTS)} or less`),
  );

/** Parses empty text as null. */
function buildOptionalCountSchema(maximum: number): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || isWholeNumberInRange(text, 0, maximum),
      `Enter a whole number up to ${maximum}`,
    )
    .transform((text) => (text === '' ? null : Number(text)));
}

export const menuItemSchema = z
  .object({
    illustration: z.string().nullable(),
    name: menuNameSchema,
    price: priceSchema,
    dailyStock: buildOptionalCountSchema(MAX_DAILY_STOCK),
    categoryId: z.string().min(1, 'Choose a category'),
    mealPeriods: z.array(z.enum(MEAL_PERIODS)).min(1, 'Choose at least one meal'),
    allergens: z.array(z.enum(ALLERGENS)).nullable(),
    dietaryTags: z.array(z.enum(DIETARY_TAGS)),
    description: buildTextSchema(MAX_DESCRIPTION_LENGTH),
    calories: buildOptionalCountSchema(MAX_CALORIES),
    isInStock: z.boolean(),
    active: z.boolean(),
    specialOnly: z.boolean(),
  })
  .transform(({ price, isInStock, ...fields }) => ({
    ...fields,
    priceCents: price,
    soldOut: !isInStock,
  }));

export type MenuItemFormValues = z.input<typeof menuItemSchema>;
export type MenuItemFormOutput = z.output<typeof menuItemSchema>;

export function buildMenuItemFormValues(item: Partial<MenuItem> = {}): MenuItemFormValues {
  return {
    illustration: item.illustration ?? null,
    name: item.name ?? '',
    price: item.priceCents === undefined ? '' : formatCents(item.priceCents),
    dailyStock: String(item.dailyStock ?? ''),
    categoryId: item.categoryId ?? '',
    mealPeriods: item.mealPeriods ?? [...MEAL_PERIODS],
    allergens: item.allergens ?? null,
    dietaryTags: item.dietaryTags ?? [],
    description: item.description ?? '',
    calories: String(item.calories ?? ''),
    isInStock: !item.soldOut,
    active: item.active ?? true,
    specialOnly: item.specialOnly ?? false,
  };
}
