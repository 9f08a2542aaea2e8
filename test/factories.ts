import type { CartLine } from '@/lib/cart/cart';
import type { Schedule } from '@/lib/schedule/schedule';
import type {
  Availability,
  Category,
  Menu,
  MenuItem,
  Order,
  OrderLine,
  Role,
  User,
} from '@/services/generated';

import { buildSchoolInstant, DEFAULT_NOW } from './schoolTime';
import {
  buildDemoCategories,
  buildDemoItems,
  buildDemoUsers,
  findItemByName,
} from '../dev/in-memory-server/demoData';
import { FakeClock } from '../dev/in-memory-server/FakeClock';
import { generateId } from '../dev/in-memory-server/ids';
import { InMemoryServer } from '../dev/in-memory-server/InMemoryServer';
import * as menuRoutes from '../dev/in-memory-server/menuRoutes';
import * as orders from '../dev/in-memory-server/orders';
import * as schedule from '../dev/in-memory-server/schedule';

/** The id of the device on which `renderApp` runs the app. */
export const DEVICE_ID = 'd0000000-0000-4000-8000-000000000001';

const DEFAULT_ITEM_NAME = 'Pepperoni Slice';
const DEMO_ITEMS = buildDemoItems();

function createClock(now: string): FakeClock {
  const clock = new FakeClock();
  clock.setTime(now);
  return clock;
}

/** Starts from the demo login that has `role`. */
export function buildUser(role: Role = 'student', fields: Partial<User> = {}): User {
  return { ...buildDemoUsers().find((user) => user.role === role)!, ...fields };
}

/** Starts from the demo category that has `name`. Any other name gets a new id. */
export function buildCategory({ name = 'Pizza', ...fields }: Partial<Category> = {}): Category {
  const demoCategory = buildDemoCategories().find((category) => category.name === name);
  const newCategory = { id: generateId(), name, sortOrder: 0, active: true, illustration: null };
  return { ...(demoCategory ?? newCategory), ...fields };
}

/** Starts from the demo item that has `name`. Any other name gets a new id. */
export function buildMenuItem({
  name = DEFAULT_ITEM_NAME,
  ...fields
}: Partial<MenuItem> = {}): MenuItem {
  const demoItem = DEMO_ITEMS.find((item) => item.name === name);
  const newItem = { ...findItemByName(DEMO_ITEMS, DEFAULT_ITEM_NAME), id: generateId(), name };
  return { ...(demoItem ?? newItem), ...fields };
}

export function buildMenu(fields: Partial<Menu> = {}): Menu {
  return { ...menuRoutes.buildMenu(new InMemoryServer(DEFAULT_NOW)), ...fields };
}

export function buildCartLine(fields: Partial<CartLine> = {}): CartLine {
  const { id, name, priceCents } = buildMenuItem({ name: fields.name });
  return { menuItemId: id, name, unitPriceCents: priceCents, quantity: 1, ...fields };
}

export function buildOrderLine(fields: Partial<OrderLine> = {}): OrderLine {
  return { ...orders.buildOrderLine(buildMenuItem({ name: fields.nameSnapshot }), 1), ...fields };
}

export const DEFAULT_ORDER_FIELDS = {
  firstName: 'Maya',
  lastName: 'Núñez',
  mealPeriod: 'lunch',
  paymentMethod: 'student_id',
  lines: [buildOrderLine()],
} satisfies Partial<Order>;

/** The total follows from `lines`, and the pickup times from `mealPeriod` and `serviceDate`. */
export function buildOrder(fields: Partial<Order> = {}): Order {
  return orders.serializeOrder(
    orders.buildStoredOrder(createClock(DEFAULT_NOW), { ...DEFAULT_ORDER_FIELDS, ...fields }),
  );
}

/** The dates and periods follow from `serverTime`. */
export function buildAvailability(fields: Partial<Availability> = {}): Availability {
  return {
    ...schedule.buildAvailability(createClock(fields.serverTime ?? DEFAULT_NOW)),
    ...fields,
  };
}

export function buildSchedule(fields: Partial<Availability> = {}): Schedule {
  const availability = buildAvailability(fields);
  return { ...availability, nowMs: Date.parse(availability.serverTime) };
}

export function buildScheduleAt(timeOfDay: string): Schedule {
  return buildSchedule({ serverTime: buildSchoolInstant(timeOfDay) });
}
