import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MenuTarget } from '@/lib/menu/menuSections';
import type { CodeRequest } from '@/services/account';

export type StudentTabParams = {
  Home: undefined;
  Menu: { target?: MenuTarget } | undefined;
  Account: undefined;
  Order: undefined;
};

export type DrawerParams = { StudentTabs: NavigatorScreenParams<StudentTabParams> };

export type MenuEditorSection = 'items' | 'categories' | 'specials' | 'windows';

export type StaffTabParams = {
  StaffOrders: undefined;
  PrepTotals: undefined;
  PickupCounter: undefined;
  MenuEditor: { section?: MenuEditorSection } | undefined;
  Manage: undefined;
};

export type RootStackParams = {
  Student: NavigatorScreenParams<DrawerParams> | undefined;
  OrderConfirmation: { orderId: string };
  OrderDetail: { orderId: string };
  OrderHistory: undefined;
  LogIn: undefined;
  Register: undefined;
  SignInCode: { request: CodeRequest; wasEmailSent: boolean };
  Staff: NavigatorScreenParams<StaffTabParams> | undefined;
  UnfinishedOrders: undefined;
  ItemForm: { menuItemId: string } | undefined;
  ClosedDays: undefined;
  StaffMembers: undefined;
  MenuImport: undefined;
  Sales: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
