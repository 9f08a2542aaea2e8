import { useCallback } from 'react';

import { useToast } from '@/context/ToastContext';
import { describeError } from '@/services/errorMessages';

/** Returns an `onError` handler for a mutation that has no form in which to show its error. */
export function useErrorToast(): (error: unknown) => void {
  const { showToast } = useToast();
  return useCallback(
    (error) => showToast({ kind: 'error', message: describeError(error) }),
    [showToast],
  );
}
