import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { ALLERGENS, MEAL_PERIODS, PAYMENT_METHODS } from '@/constants/labels';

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
  },
  selectors: {
    selectPreferences: (preferences) => preferences,
    selectAvoidedAllergens: (preferences) => preferences.avoidedAllergens,
  },
});

export const { updatePreferences } = preferencesSlice.actions;
export const { selectPreferences, selectAvoidedAllergens } = preferencesSlice.selectors;
export const preferencesReducer = preferencesSlice.reducer;
export const preferencesStorage = createStateStorage({
  key: 'preferences',
  schema: preferencesSchema,
  migrations: [],
});
