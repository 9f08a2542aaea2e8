import { formatDate } from '@/lib/dates';
import { formatInstant } from '@/lib/time';
import type { Order } from '@/services/generated';

export type TicketHeading = { title: string; message: string };

export function describeOrderStatus(order: Order): TicketHeading {
  switch (order.status) {
    case 'received':
      return { title: 'Order received', message: 'The kitchen has your order.' };
    case 'preparing':
      return {
        title: 'Being prepared',
        message: `Pickup starts at ${formatInstant(order.pickupStartsAt)}.`,
      };
    case 'ready':
      return {
        title: 'Ready for pickup',
        message: `Show this at the counter from ${formatInstant(order.pickupStartsAt)}.`,
      };
    case 'collected':
      return {
        title: 'Order collected',
        message: `Picked up at ${formatInstant(order.collectedAt ?? order.updatedAt)}.`,
      };
    case 'cancelled':
      return {
        title: 'Order cancelled',
        message: `${order.cancelledByStaff ? 'The kitchen' : 'You'} cancelled it. Nothing to pay.`,
      };
    case 'no_show':
      return { title: 'Pickup missed', message: "This order wasn't collected in time." };
  }
}

export function describeExpiredOrder(order: Order): TicketHeading {
  return {
    title: 'Pickup has passed',
    message: `This order was for ${formatDate(order.serviceDate, 'long')} and was never marked as collected.`,
  };
}
