import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { MEAL_PERIODS } from '@/constants/labels';
import { getMaxLineQuantity, MAX_LINE_QUANTITY, type CartLine } from '@/lib/cart';
import type { MealPeriod } from '@/services/generated';

import { createStateStorage } from './persistence';

const cartSchema = z.object({
  lines: z.array(
    z.object({
      menuItemId: z.string(),
      name: z.string(),
      unitPriceCents: z.int().nonnegative(),
      quantity: z.int().min(1).max(MAX_LINE_QUANTITY),
    }),
  ),
  /** The period of the order that this cart repeats, which Order preselects while it is open. */
  preferredMealPeriod: z.enum(MEAL_PERIODS).nullable(),
});

export type CartState = { lines: CartLine[]; preferredMealPeriod: MealPeriod | null };

const initialState: CartState = { lines: [], preferredMealPeriod: null };

const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Adds up to the limits. An existing line keeps the price at which it was first added. */
    addCartLine(cart, { payload: addedLine }: PayloadAction<CartLine>) {
      const maxQuantity = getMaxLineQuantity(cart.lines, addedLine.menuItemId);
      const line = cart.lines.find(({ menuItemId }) => menuItemId === addedLine.menuItemId);
      if (line) {
        line.quantity = Math.min(line.quantity + addedLine.quantity, maxQuantity);
      } else if (maxQuantity > 0) {
        cart.lines.push({ ...addedLine, quantity: Math.min(addedLine.quantity, maxQuantity) });
      }
    },
    /** A quantity of 0 removes the line. */
    setCartLineQuantity(
      cart,
      { payload }: PayloadAction<Pick<CartLine, 'menuItemId' | 'quantity'>>,
    ) {
      const line = cart.lines.find(({ menuItemId }) => menuItemId === payload.menuItemId);
      if (!line) return;
      line.quantity = Math.min(payload.quantity, getMaxLineQuantity(cart.lines, line.menuItemId));
      cart.lines = cart.lines.filter(({ quantity }) => quantity > 0);
      if (cart.lines.length === 0) cart.preferredMealPeriod = null;
    },
    replaceCart: (_cart, { payload }: PayloadAction<CartState>) => payload,
    clearCart: () => initialState,
  },
  selectors: { selectCartLines: (cart) => cart.lines },
});

export const { addCartLine, setCartLineQuantity, replaceCart, clearCart } = cartSlice.actions;
export const { selectCartLines } = cartSlice.selectors;
export const cartReducer = cartSlice.reducer;
export const cartStorage = createStateStorage({ key: 'cart', schema: cartSchema, migrations: [] });
