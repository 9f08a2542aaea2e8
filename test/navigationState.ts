import type { InitialState } from '@react-navigation/native';

import type {
  RootStackParams,
  StaffTabParams,
  StudentTabParams,
} from '@/components/navigation/routes';

export type RouteName = keyof (RootStackParams & StudentTabParams & StaffTabParams);

const STUDENT_TABS: RouteName[] = ['Home', 'Menu', 'Account', 'Order'];
const STAFF_TABS: RouteName[] = [
  'StaffOrders',
  'PrepTotals',
  'PickupCounter',
  'MenuEditor',
  'Manage',
];

/** The tab to which "Back" leads from each stack screen. */
const PARENT_TABS: Partial<Record<RouteName, RouteName>> = {
  OrderConfirmation: 'Order',
  UnfinishedOrders: 'StaffOrders',
  ItemForm: 'MenuEditor',
  ClosedDays: 'Manage',
  StaffMembers: 'Manage',
  MenuImport: 'Manage',
  Sales: 'Manage',
};

function buildStackRoutes(name: RouteName, params?: object): InitialState['routes'] {
  const tabState = { routes: [{ name, params }] };
  if (STUDENT_TABS.includes(name)) {
    return [{ name: 'Student', state: { routes: [{ name: 'StudentTabs', state: tabState }] } }];
  }
  if (STAFF_TABS.includes(name)) {
    return [...buildStackRoutes('Account'), { name: 'Staff', state: tabState }];
  }
  return [...buildStackRoutes(PARENT_TABS[name] ?? 'Account'), { name, params }];
}

export function buildNavigationState(name: RouteName, params?: object): InitialState {
  return { routes: buildStackRoutes(name, params) };
}
