import { useState } from 'react';

import { usePlatform } from '@/context/PlatformContext';
import { useUpdateOrder } from '@/hooks/useStaffOrders';
import { buildAdvanceRequest } from '@/lib/kitchen/orderActions';
import type { Order, PaymentMethod } from '@/services/generated';
import { describeOrderUpdateError } from '@/services/orderErrorMessages';

import { useOrderLookup, type OrderLookup, type OrderLookupInput } from './useOrderLookup';

export type PickupCounterState = {
  /** The typed digits, or the number of a scanned order of today. */
  digits: string;
  lookup: OrderLookup;
  /** The order that this counter has just marked collected, until the next input. */
  collectedOrder: Order | null;
  isPending: boolean;
  errorMessage: string | null;
  enterInput: (input: OrderLookupInput) => void;
  advanceOrder: (order: Order, paymentMethod?: PaymentMethod) => void;
};

export function usePickupCounter(todaysOrders: Order[]): PickupCounterState {
  const { haptics } = usePlatform();
  const [input, setInput] = useState<OrderLookupInput>({ digits: '' });
  const lookup = useOrderLookup(input, todaysOrders);
  const { mutate, reset, isPending, data, error, variables } = useUpdateOrder({
    onSuccess: ({ status }) => {
      if (status !== 'collected') return;
      haptics.playSuccess();
      setInput({ digits: '' });
    },
  });
  const foundOrder = lookup.kind === 'found' ? lookup.order : null;
  // Once the order's status has changed, its new state explains more than the error does.
  const isErrorCurrent = error !== null && variables.order.status === foundOrder?.status;

  function enterInput(nextInput: OrderLookupInput): void {
    // Staff must see whether a collection was recorded before they start the next.
    if (isPending) return;
    reset();
    setInput(nextInput);
  }

  return {
    digits: foundOrder ? String(foundOrder.orderNumber) : input.digits,
    // A refetch can show this counter's own update, as "Already collected", before its response.
    lookup: isPending ? { kind: 'found', order: variables.order } : lookup,
    collectedOrder: data?.status === 'collected' ? data : null,
    isPending,
    errorMessage: isErrorCurrent ? describeOrderUpdateError(error, variables.order) : null,
    enterInput,
    advanceOrder: (order, paymentMethod) =>
      mutate({ order, action: 'advance', request: buildAdvanceRequest(order, paymentMethod) }),
  };
}
