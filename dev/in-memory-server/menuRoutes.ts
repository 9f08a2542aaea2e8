import type { Menu, MenuItem, SoldOutUpdate, StaffMenu } from '@/services/generated';

import { buildDemoSpecials, DEMO_WINDOWS } from './demoData';
import { HttpError } from './HttpError';
import { buildAvailability } from './schedule';
import type { ApiResponse, RouteRequest, Routes, ServerState } from './types';
import school from '../demo-data/school.json';

export function buildMenu(state: ServerState): Menu {
  const items = state.items.filter((item) => item.active);
  return {
    schoolName: school.name,
    schoolEmailDomain: school.emailDomain,
    categories: state.categories,
    items,
    specials: buildDemoSpecials(items, state.clock.getWeekStart()),
    windows: DEMO_WINDOWS,
  };
}

function getStaffMenu({ categories, items }: ServerState): ApiResponse<StaffMenu> {
  return { status: 200, body: { categories, items, windows: DEMO_WINDOWS } };
}

function setSoldOut(
  state: ServerState,
  { id, body }: RouteRequest<SoldOutUpdate>,
): ApiResponse<MenuItem> {
  const item = state.items.find((candidate) => candidate.id === id);
  if (!item) throw new HttpError(404, { code: 'not_found' });
  item.soldOut = body.soldOut;
  item.updatedAt = state.clock.getTime();
  state.events.publishEvent('menu');
  return { status: 200, body: item };
}

export const MENU_ROUTES: Routes = {
  'GET /menu': (state) => ({ status: 200, body: buildMenu(state) }),
  'GET /availability': ({ clock }) => ({ status: 200, body: buildAvailability(clock) }),
  'GET /staff/menu': getStaffMenu,
  'PUT /staff/items/{id}/sold-out': setSoldOut,
};
