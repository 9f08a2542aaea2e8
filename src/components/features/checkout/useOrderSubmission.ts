import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { useAppNavigation, useOpenStudentTab } from '@/components/navigation/useAppNavigation';
import { usePlatform } from '@/context/PlatformContext';
import { useToast } from '@/context/ToastContext';
import { useCreateOrder, type OrderAttempt } from '@/hooks/useCreateOrder';
import type { CartLine } from '@/lib/cart/cart';
import { ApiError } from '@/services/errors';
import type { MealPeriod } from '@/services/generated';

import { useFailedAttempt, type FailedAttempt } from './useFailedAttempt';

type OrderSubmission = {
  failedAttempt: FailedAttempt | null;
  submitAttempt: (attempt: OrderAttempt) => Promise<void>;
  clearFailedAttempt: () => void;
};

export function useOrderSubmission(
  lines: CartLine[],
  mealPeriod: MealPeriod | null,
): OrderSubmission {
  const navigation = useAppNavigation();
  const openStudentTab = useOpenStudentTab();
  const { haptics } = usePlatform();
  const { showToast, hideToast } = useToast();
  const { mutateAsync: createOrder } = useCreateOrder();
  const [failedAttempt, setFailedAttempt] = useFailedAttempt(lines, mealPeriod);
  // Unlike the button's busy state, a ref also stops a second tap before the next render.
  const isSubmitting = useRef(false);

  function clearFailedAttempt(): void {
    setFailedAttempt(null);
  }

  async function submitAttempt(attempt: OrderAttempt): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    Keyboard.dismiss();
    hideToast();
    clearFailedAttempt();
    try {
      const order = await createOrder(attempt);
      haptics.playSuccess();
      navigation.navigate('OrderConfirmation', { orderId: order.id });
    } catch (error) {
      const rejection = error instanceof ApiError ? error.body : null;
      setFailedAttempt({ ...attempt, error, rejection });
      if (navigation.isFocused()) return;
      showToast({
        kind: 'error',
        message: "Your order isn't confirmed",
        action: { label: 'View', onPress: () => openStudentTab({ screen: 'Order' }) },
      });
    } finally {
      isSubmitting.current = false;
    }
  }

  return { failedAttempt, submitAttempt, clearFailedAttempt };
}
