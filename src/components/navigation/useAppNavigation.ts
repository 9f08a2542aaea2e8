import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useCallback } from 'react';

import type { MenuTarget } from '@/lib/menu/menuSections';

import type { MenuEditorSection, RootStackParams, StudentTabParams } from './routes';

/** Works in any screen or sheet. */
export function useAppNavigation(): NavigationProp<RootStackParams> {
  return useNavigation<NavigationProp<RootStackParams>>();
}

/** Returns a function that opens a student tab and closes every screen above the tabs. */
export function useOpenStudentTab(): (tab: NavigatorScreenParams<StudentTabParams>) => void {
  const navigation = useAppNavigation();
  return useCallback(
    (tab) => navigation.navigate('Student', { screen: 'StudentTabs', params: tab }, { pop: true }),
    [navigation],
  );
}

/** Returns a function that opens the Menu tab at `target`. */
export function useOpenMenu(): (target: MenuTarget) => void {
  const openStudentTab = useOpenStudentTab();
  return (target) => openStudentTab({ screen: 'Menu', params: { target } });
}

export function useOpenOrderDetail(): (orderId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((orderId) => navigation.navigate('OrderDetail', { orderId }), [navigation]);
}

/** Returns a function that opens `section` and closes every screen above the staff tabs. */
export function useOpenMenuEditor(): (section: MenuEditorSection) => void {
  const navigation = useAppNavigation();
  return (section) =>
    navigation.navigate('Staff', { screen: 'MenuEditor', params: { section } }, { pop: true });
}
