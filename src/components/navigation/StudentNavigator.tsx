import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactNode } from 'react';

import { RADII } from '@/constants/theme';
import { ActiveCategoryProvider } from '@/context/ActiveCategoryContext';
import { useTheme } from '@/context/ThemeContext';
import { AccountScreen } from '@/screens/AccountScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { MenuScreen } from '@/screens/MenuScreen';
import { OrderScreen } from '@/screens/OrderScreen';

import { CategoryDrawer } from './CategoryDrawer';
import type { DrawerParams, StudentTabParams } from './routes';
import { TabBar } from './TabBar';

const DRAWER_WIDTH = 290;

const Drawer = createDrawerNavigator<DrawerParams>();
const Tabs = createBottomTabNavigator<StudentTabParams>();

function StudentTabs(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Menu" component={MenuScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
      <Tabs.Screen name="Order" component={OrderScreen} />
    </Tabs.Navigator>
  );
}

export function StudentNavigator(): ReactNode {
  const { colors } = useTheme();
  return (
    <ActiveCategoryProvider>
      <Drawer.Navigator
        drawerContent={(props) => <CategoryDrawer {...props} />}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          overlayColor: colors.backdrop,
          overlayAccessibilityLabel: 'Close side menu',
          drawerStyle: {
            width: DRAWER_WIDTH,
            borderTopRightRadius: RADII.sheet,
            borderBottomRightRadius: RADII.sheet,
          },
        }}
      >
        <Drawer.Screen name="StudentTabs" component={StudentTabs} />
      </Drawer.Navigator>
    </ActiveCategoryProvider>
  );
}
