import { formatDate } from '@/lib/dates';
import { formatCents } from '@/lib/money';
import type { Order, PaymentMethod } from '@/services/generated';

import { describeOrderOutcome } from './staffOrders';

const MAX_DIGIT_COUNT = 4;

const PAYMENT_PHRASES: Record<PaymentMethod, string> = {
  cash: 'in cash',
  card: 'by credit card',
  student_id: 'by student ID',
};

export function appendDigit(digits: string, digit: string): string {
  return `${digits}${digit}`.replace(/^0/, '').slice(0, MAX_DIGIT_COUNT);
}

/** Formats "Paid $8.50 in cash" or "$8.50 not paid". */
export function describePayment({ paidMethod, totalCents }: Order): string {
  const total = formatCents(totalCents);
  return paidMethod ? `Paid ${total} ${PAYMENT_PHRASES[paidMethod]}` : `${total} not paid`;
}

export function describeOtherDayTicket({ orderNumber, serviceDate }: Order): string {
  return `This is order ${orderNumber} from ${formatDate(serviceDate, 'long')}. Ask for today's ticket, or search by name.`;
}

/** Says why one of today's orders cannot be collected. Returns null if it can. */
export function describeCollectionRestriction(order: Order): string | null {
  switch (order.status) {
    case 'ready':
      return null;
    case 'received':
      return "Not ready yet. The kitchen hasn't started it.";
    case 'preparing':
      return "Not ready yet. It's being prepared.";
    case 'collected':
      return `Already collected ${describeOrderOutcome(order)}. ${describePayment(order)}.`;
    case 'cancelled':
      return `Cancelled ${describeOrderOutcome(order)}`;
    case 'no_show':
      return "Marked as a no-show, so it can't be collected.";
  }
}
