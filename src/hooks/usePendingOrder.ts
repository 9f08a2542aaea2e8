import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import type { Order } from '@/services/generated';
import { removeOrderedLines } from '@/store/cartSlice';
import {
  clearPendingOrder,
  selectPendingOrder,
  type PendingOrder,
} from '@/store/pendingOrderSlice';
import { saveGuestChoices } from '@/store/preferencesSlice';
import { useAppSelector } from '@/store/store';

import { useToday } from './useToday';

/** Returns today's attempt whose outcome is unknown, which includes one that is in flight. */
export function useUnansweredAttempt(): PendingOrder['unansweredAttempt'] {
  const { unansweredAttempt } = useAppSelector(selectPendingOrder);
  const today = useToday();
  return unansweredAttempt?.serviceDate === today ? unansweredAttempt : null;
}

/** Returns the function that releases the idempotency key once its `order` has been seen. */
export function useResolvePendingOrder(): (
  order: Order,
  options: { shouldClearCart: boolean },
) => void {
  const dispatch = useDispatch();
  return useCallback(
    (order, { shouldClearCart }) => {
      // The key is released last: an app killed earlier still has it, and cannot order twice.
      if (shouldClearCart) dispatch(removeOrderedLines(order));
      if (order.userId === null) dispatch(saveGuestChoices(order));
      dispatch(clearPendingOrder());
    },
    [dispatch],
  );
}
