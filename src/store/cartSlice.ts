import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { MEAL_PERIODS } from '@/constants/labels';
import {
  type CartLine,
  countUnits,
  getLineQuantity,
  getMaxLineQuantity,
  type LineQuantity,
  MAX_LINE_QUANTITY,
} from '@/lib/cart/cart';
import type { OmittedLine } from '@/lib/cart/reorder';
import type { MealPeriod, Order } from '@/services/generated';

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
  /** The special request of that order, which Order fills in. */
  defaultSpecialRequest: z.string().optional(),
});

type CartState = {
  lines: CartLine[];
  preferredMealPeriod: MealPeriod | null;
  defaultSpecialRequest?: string;
  /** What "Order again" left out. The reasons are short-lived, so `cartSchema` drops them. */
  omittedLines?: OmittedLine[];
  /** Counts the order form's resets since launch, and is that form's key. */
  generation?: number;
};

const initialState: CartState = { lines: [], preferredMealPeriod: null };

function removeEmptyLines(cart: CartState): void {
  cart.lines = cart.lines.filter(({ quantity }) => quantity > 0);
  if (cart.lines.length > 0) return;
  cart.preferredMealPeriod = null;
  delete cart.defaultSpecialRequest;
  delete cart.omittedLines;
}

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
    setCartLineQuantity(cart, { payload }: PayloadAction<LineQuantity>) {
      const line = cart.lines.find(({ menuItemId }) => menuItemId === payload.menuItemId);
      if (!line) return;
      line.quantity = Math.min(payload.quantity, getMaxLineQuantity(cart.lines, line.menuItemId));
      removeEmptyLines(cart);
    },
    /** Empties the cart, except for what was added while the order's request was in flight. */
    removeOrderedLines(cart, { payload: order }: PayloadAction<Order>) {
      for (const line of cart.lines) {
        line.quantity -= getLineQuantity(order.lines, line.menuItemId);
      }
      removeEmptyLines(cart);
      cart.generation = (cart.generation ?? 0) + 1;
    },
    /** Replaces the cart's lines with those of a past order. */
    addOrderLinesToCart: (cart, { payload }: PayloadAction<Omit<CartState, 'generation'>>) => ({
      ...payload,
      generation: (cart.generation ?? 0) + 1,
    }),
    /** Discards the order form's values, and keeps the lines. */
    resetOrderForm(cart) {
      delete cart.defaultSpecialRequest;
      cart.generation = (cart.generation ?? 0) + 1;
    },
    dismissOmittedLines(cart) {
      delete cart.omittedLines;
    },
  },
  selectors: {
    selectCartLines: (cart) => cart.lines,
    selectCartUnitCount: (cart) => countUnits(cart.lines),
    selectPreferredMealPeriod: (cart) => cart.preferredMealPeriod,
    selectDefaultSpecialRequest: (cart) => cart.defaultSpecialRequest ?? '',
    selectCartGeneration: (cart) => cart.generation,
    selectOmittedLines: (cart) => cart.omittedLines,
  },
});

export const {
  addCartLine,
  setCartLineQuantity,
  removeOrderedLines,
  addOrderLinesToCart,
  resetOrderForm,
  dismissOmittedLines,
} = cartSlice.actions;
export const {
  selectCartLines,
  selectCartUnitCount,
  selectPreferredMealPeriod,
  selectDefaultSpecialRequest,
  selectOmittedLines,
  selectCartGeneration,
} = cartSlice.selectors;
export const cartReducer = cartSlice.reducer;
export const cartStorage = createStateStorage({ key: 'cart', schema: cartSchema, migrations: [] });
