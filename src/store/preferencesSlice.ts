import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { ALLERGENS, MEAL_PERIODS, PAYMENT_METHODS } from '@/constants/labels';
import type { Order } from '@/services/generated';

import { createStateStorage } from './persistence';

const preferencesSchema = z.object({
  avoidedAllergens: z.array(z.enum(ALLERGENS)),
  hasConfirmedStudent: z.boolean(),
  lastPaymentMethod: z.enum(PAYMENT_METHODS).nullable(),
  lastPickupSlotStarts: z.partialRecord(z.enum(MEAL_PERIODS), z.string()),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  avoidedAllergens: [],
  hasConfirmedStudent: false,
  lastPaymentMethod: null,
  lastPickupSlotStarts: {},
};

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    updatePreferences: (preferences, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...payload,
    }),
    /** A user's choices are read from their order history, so that none remains after sign-out. */
    saveGuestChoices(preferences, { payload: order }: PayloadAction<Order>) {
      preferences.hasConfirmedStudent = true;
      preferences.lastPaymentMethod = order.paymentMethod;
      if (order.pickupSlotStart !== null) {
        preferences.lastPickupSlotStarts[order.mealPeriod] = order.pickupSlotStart;
      }
    },
  },
  selectors: {
    selectPreferences: (preferences) => preferences,
    selectAvoidedAllergens: (preferences) => preferences.avoidedAllergens,
  },
});

export const { updatePreferences, saveGuestChoices } = preferencesSlice.actions;
export const { selectPreferences, selectAvoidedAllergens } = preferencesSlice.selectors;
export const preferencesReducer = preferencesSlice.reducer;
export const preferencesStorage = createStateStorage({
  key: 'preferences',
  schema: preferencesSchema,
  migrations: [],
});
