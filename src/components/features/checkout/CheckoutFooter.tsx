import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsSignedIn } from '@/context/SessionContext';
import { useIsCreatingOrder } from '@/hooks/useCreateOrder';
import { useIsOnline } from '@/hooks/useIsOnline';
import { calculateTotalCents, type CartLine } from '@/lib/cart/cart';
import { describeCartError, type CartValidationContext } from '@/lib/cart/cartValidation';
import { formatCents } from '@/lib/money';
import { listAvailableSlotStarts } from '@/lib/schedule/slotSelection';
import type { PickupSlot } from '@/services/generated';

import { CheckoutNotice } from './CheckoutNotice';
import type { FailedAttempt } from './useFailedAttempt';

type CheckoutFooterProps = {
  lines: CartLine[];
  cartContext: CartValidationContext;
  slots: PickupSlot[];
  failedAttempt: FailedAttempt | null;
  onSubmit: () => void;
};

export function CheckoutFooter({
  lines,
  cartContext,
  slots,
  failedAttempt,
  onSubmit,
}: CheckoutFooterProps): ReactNode {
  const isOnline = useIsOnline();
  const isCreatingOrder = useIsCreatingOrder();
  const isSignedIn = useIsSignedIn();
  const isSignInRequired = !isSignedIn && cartContext.schedule?.guestOrdersAllowed === false;

  function getDisabledReason(): string | null {
    if (!isOnline) return 'No connection';
    if (cartContext.schedule === null) return "Waiting for today's ordering hours";
    if (slots.length > 0 && listAvailableSlotStarts(slots).length === 0) {
      return 'Every pickup time for this meal is full';
    }
    return describeCartError(lines, cartContext);
  }

  const disabledReason = isCreatingOrder ? null : getDisabledReason();
  const isDisabled = disabledReason !== null || isSignInRequired;
  useAnnouncement(disabledReason ?? undefined);

  return (
    <>
      {!isCreatingOrder && (
        <CheckoutNotice failedAttempt={failedAttempt} isSignInRequired={isSignInRequired} />
      )}
      {disabledReason !== null && (
        <Text variant="small" color="textSecondary" className="text-center">
          {disabledReason}
        </Text>
      )}
      <Button
        label="Send order"
        detail={isDisabled ? undefined : formatCents(calculateTotalCents(lines))}
        isDisabled={isDisabled}
        isLoading={isCreatingOrder}
        onPress={onSubmit}
      />
    </>
  );
}
