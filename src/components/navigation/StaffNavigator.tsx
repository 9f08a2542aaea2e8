import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { KitchenFilterProvider } from '@/components/features/kitchen/KitchenFilterContext';
import { usePermissions } from '@/hooks/useAccount';
import { ManageScreen } from '@/screens/staff/ManageScreen';
import { MenuEditorScreen } from '@/screens/staff/MenuEditorScreen';
import { PickupCounterScreen } from '@/screens/staff/PickupCounterScreen';
import { PrepTotalsScreen } from '@/screens/staff/PrepTotalsScreen';
import { StaffOrdersScreen } from '@/screens/staff/StaffOrdersScreen';

import type { StaffTabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<StaffTabParams>();

export function StaffNavigator(): ReactNode {
  const { isManager } = usePermissions();
  return (
    <KitchenFilterProvider>
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="StaffOrders" component={StaffOrdersScreen} />
        <Tabs.Screen name="PrepTotals" component={PrepTotalsScreen} />
        <Tabs.Screen name="PickupCounter" component={PickupCounterScreen} />
        <Tabs.Screen name="MenuEditor" component={MenuEditorScreen} />
        {isManager && <Tabs.Screen name="Manage" component={ManageScreen} />}
      </Tabs.Navigator>
    </KitchenFilterProvider>
  );
}
