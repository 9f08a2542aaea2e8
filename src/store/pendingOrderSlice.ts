import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createStateStorage } from './persistence';

const pendingOrderSchema = z.object({
  /** Every attempt reuses it, whatever the cart holds, until the resulting order has been seen. */
  idempotencyKey: z.guid().nullable(),
  /** Set from before a request is sent until the server answers it. */
  unansweredAttempt: z.object({ serviceDate: z.iso.date(), isSignedIn: z.boolean() }).nullable(),
});

export type PendingOrder = z.infer<typeof pendingOrderSchema>;

const initialState: PendingOrder = { idempotencyKey: null, unansweredAttempt: null };

const pendingOrderSlice = createSlice({
  name: 'pendingOrder',
  initialState,
  reducers: {
    setPendingOrder: (_pendingOrder, { payload }: PayloadAction<PendingOrder>) => payload,
    clearPendingOrder: () => initialState,
  },
  selectors: { selectPendingOrder: (pendingOrder) => pendingOrder },
});

export const { setPendingOrder, clearPendingOrder } = pendingOrderSlice.actions;
export const { selectPendingOrder } = pendingOrderSlice.selectors;
export const pendingOrderReducer = pendingOrderSlice.reducer;
export const pendingOrderStorage = createStateStorage({
  key: 'pendingOrder',
  schema: pendingOrderSchema,
  migrations: [],
});
