import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useIsSignedIn } from '@/context/SessionContext';
import { useSchedule } from '@/hooks/useAvailability';
import type { OrderAttempt } from '@/hooks/useCreateOrder';
import { useMenu } from '@/hooks/useMenu';
import { useOpenOrders } from '@/hooks/useOpenOrders';
import { hasSameQuantities, type CartLine } from '@/lib/cart/cart';
import { hasRejectionCause } from '@/lib/cart/rejectionCauses';
import type { ApiErrorBody, MealPeriod } from '@/services/generated';

/** `rejection` is null if the server did not answer. */
export type FailedAttempt = OrderAttempt & { error: unknown; rejection: ApiErrorBody | null };

/**
 * Holds a failed attempt until `lines` or `mealPeriod` changes, the cause of its rejection ends, or
 * the student leaves the screen.
 */
export function useFailedAttempt(
  lines: CartLine[],
  mealPeriod: MealPeriod | null,
): [FailedAttempt | null, (attempt: FailedAttempt | null) => void] {
  const [attempt, setAttempt] = useState<FailedAttempt | null>(null);
  const hasCause = hasRejectionCause(attempt?.rejection ?? null, {
    lines,
    mealPeriod,
    menu: useMenu().data,
    schedule: useSchedule(),
    openOrders: useOpenOrders(),
    isSignedIn: useIsSignedIn(),
  });

  // The cache can be older than the rejection, so a cause has ended only if the cache once had it.
  const [confirmedAttempt, setConfirmedAttempt] = useState<FailedAttempt | null>(null);
  if (hasCause && confirmedAttempt !== attempt) setConfirmedAttempt(attempt);

  if (attempt) {
    const { request } = attempt;
    const isEdited = request.mealPeriod !== mealPeriod || !hasSameQuantities(request.lines, lines);
    const hasCauseEnded = confirmedAttempt === attempt && !hasCause;
    if (isEdited || hasCauseEnded) setAttempt(null);
  }

  useFocusEffect(
    useCallback(() => {
      // The cleanup runs when the screen loses focus.
      return () => setAttempt(null);
    }, []),
  );

  return [attempt, setAttempt];
}
