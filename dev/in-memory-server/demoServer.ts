import { formatIsoDate } from '@/lib/dates';
import type { MealPeriod, Order, OrderStatus, PaymentMethod } from '@/services/generated';

import { findItemByName } from './demoData';
import { buildInstant, findSchoolDay } from './FakeClock';
import { InMemoryServer } from './InMemoryServer';
import { buildOrderLine, insertOrder } from './orders';
import { markPaid } from './transitions';
import demoOrders from '../demo-data/orders.json';

const START_TIME = '06:45:00';

function recordStatusHistory(order: Order): void {
  if (['ready', 'collected', 'no_show'].includes(order.status)) order.readyAt = order.createdAt;
  if (order.status === 'collected') {
    order.collectedAt = order.createdAt;
    markPaid(order);
  }
}

/** Creates a server with today's demo orders, at a time when every period is open. */
export function createDemoServer(): InMemoryServer {
  const serviceDate = findSchoolDay(formatIsoDate(new Date()), -1);
  const server = new InMemoryServer(buildInstant(serviceDate, START_TIME));
  for (const demoOrder of demoOrders) {
    const order = insertOrder(server, {
      ...demoOrder,
      mealPeriod: demoOrder.mealPeriod as MealPeriod,
      paymentMethod: demoOrder.paymentMethod as PaymentMethod,
      status: demoOrder.status as OrderStatus,
      lines: demoOrder.lines.map(({ itemName, quantity }) =>
        buildOrderLine(findItemByName(server.items, itemName), quantity),
      ),
    });
    recordStatusHistory(order);
  }
  return server;
}
