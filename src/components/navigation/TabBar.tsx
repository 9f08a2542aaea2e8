import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TAB_BAR_HEIGHT } from '@/constants/theme';

import type { StaffTabParams, StudentTabParams } from './routes';

type TabName = keyof StudentTabParams | keyof StaffTabParams;

const TABS: Record<TabName, { title: string; icon: IconName; focusedIcon: IconName }> = {
  Home: { title: 'Home', icon: 'home-outline', focusedIcon: 'home' },
  Menu: { title: 'Menu', icon: 'restaurant-outline', focusedIcon: 'restaurant' },
  Account: { title: 'Account', icon: 'person-outline', focusedIcon: 'person' },
  Order: { title: 'Order', icon: 'bag-handle-outline', focusedIcon: 'bag-handle' },
  StaffOrders: { title: 'Orders', icon: 'receipt-outline', focusedIcon: 'receipt' },
  PrepTotals: { title: 'Prep', icon: 'flame-outline', focusedIcon: 'flame' },
  PickupCounter: { title: 'Pickup', icon: 'scan-outline', focusedIcon: 'scan' },
  MenuEditor: { title: 'Menu', icon: 'restaurant-outline', focusedIcon: 'restaurant' },
  Manage: { title: 'Manage', icon: 'grid-outline', focusedIcon: 'grid' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => {
        const { title, icon, focusedIcon } = TABS[route.name as TabName];
        const isFocused = index === state.index;
        const color = isFocused ? 'infoText' : 'textTertiary';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isFocused}
            onPress={() => navigation.navigate(route.name, route.params)}
            className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
            style={{ height: TAB_BAR_HEIGHT }}
          >
            <View
              className={clsx(
                'h-[30px] w-14 items-center justify-center rounded-full',
                isFocused ? 'bg-info' : 'bg-surface',
              )}
            >
              <Icon name={isFocused ? focusedIcon : icon} color={color} />
            </View>
            <Text
              variant="caption"
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
