import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider } from '@/components/ui/Divider';
import { Heading } from '@/components/ui/Heading';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { getFoodIllustration } from '@/constants/foodIllustrations';
import { ILLUSTRATIONS } from '@/constants/illustrations';
import { useActiveCategoryId } from '@/context/ActiveCategoryContext';
import { usePermissions } from '@/hooks/useAccount';
import { useMenu } from '@/hooks/useMenu';
import { buildMenuSections, type MenuTarget } from '@/lib/menu/menuSections';

import { DrawerRow } from './DrawerRow';
import { useAppNavigation, useOpenMenu } from './useAppNavigation';

export function CategoryDrawer({
  state,
  navigation: drawer,
}: DrawerContentComponentProps): ReactNode {
  const menu = useMenu().data;
  const sections = useMemo(
    () => (menu ? buildMenuSections(menu.categories, menu.items) : []),
    [menu],
  );
  const activeCategoryId = useActiveCategoryId();
  const { isStaff } = usePermissions();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const openMenu = useOpenMenu();
  const isOpen = useDrawerStatus() === 'open';
  const isMenuFocused = state.routes.some(
    (route) => getFocusedRouteNameFromRoute(route) === 'Menu',
  );

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function selectTarget(target: MenuTarget): void {
    drawer.closeDrawer();
    openMenu(target);
  }

  function openStaffArea(): void {
    drawer.closeDrawer();
    navigation.navigate('Staff');
  }

  return (
    <View
      role="navigation"
      aria-label="Side menu"
      aria-hidden={!isOpen}
      className="flex-1 px-3"
      style={{ marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left }}
    >
      <View className="flex-row items-center gap-3 px-2.5 py-4">
        <Logo size={48} />
        <View className="flex-1">
          <Heading>Lunchbell</Heading>
          {menu && (
            <Text variant="small" color="textTertiary">
              {menu.schoolName} cafeteria
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <ScrollView contentContainerClassName="gap-0.5 py-3">
        <DrawerRow
          label="Menu"
          illustration={getFoodIllustration('plate').source}
          onPress={() => selectTarget({})}
        />
        {sections.map(({ category }) => (
          <DrawerRow
            key={category.id}
            label={category.name}
            illustration={getFoodIllustration(category.illustration).source}
            isCurrent={isMenuFocused && category.id === activeCategoryId}
            onPress={() => selectTarget({ categoryId: category.id })}
          />
        ))}
      </ScrollView>
      {isStaff && (
        <View className="border-t border-border py-2">
          <DrawerRow label="Staff area" illustration={ILLUSTRATIONS.cook} onPress={openStaffArea} />
        </View>
      )}
    </View>
  );
}
