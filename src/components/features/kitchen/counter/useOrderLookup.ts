import { z } from 'zod';

import { useStaffOrder } from '@/hooks/useStaffOrders';
import { useToday } from '@/hooks/useToday';
import { hasErrorCode } from '@/services/errors';
import type { Order } from '@/services/generated';

/** `scannedCode` takes precedence over `digits`. */
export type OrderLookupInput = { digits: string; scannedCode?: string };

export type OrderLookup =
  | { kind: 'empty' | 'loading' | 'unknownNumber' | 'unknownCode' }
  | { kind: 'failed'; error: Error }
  | { kind: 'found' | 'otherDay'; order: Order };

/** A ticket's QR code holds the order id. */
const ticketCodeSchema = z.guid();

/** Looks in `todaysOrders`, and asks the server only about a ticket that is not among them. */
export function useOrderLookup(
  { digits, scannedCode }: OrderLookupInput,
  todaysOrders: Order[],
): OrderLookup {
  const today = useToday();
  const listedOrder = todaysOrders.find(({ id, orderNumber }) =>
    scannedCode === undefined ? orderNumber === Number(digits) : id === scannedCode,
  );
  const orderId = ticketCodeSchema.safeParse(scannedCode).data ?? null;
  const { data: order, error } = useStaffOrder(listedOrder ? null : orderId);

  if (listedOrder) return { kind: 'found', order: listedOrder };
  if (scannedCode === undefined) return { kind: digits === '' ? 'empty' : 'unknownNumber' };
  if (order) return { kind: order.serviceDate === today ? 'found' : 'otherDay', order };
  if (orderId === null || hasErrorCode(error, 'not_found')) return { kind: 'unknownCode' };
  return error ? { kind: 'failed', error } : { kind: 'loading' };
}
