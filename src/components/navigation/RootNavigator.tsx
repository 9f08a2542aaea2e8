import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useIsSignedIn } from '@/context/SessionContext';
import { usePermissions } from '@/hooks/useAccount';
import { LogInScreen } from '@/screens/LogInScreen';
import { OrderConfirmationScreen } from '@/screens/OrderConfirmationScreen';
import { OrderDetailScreen } from '@/screens/OrderDetailScreen';
import { OrderHistoryScreen } from '@/screens/OrderHistoryScreen';
import { RegisterScreen } from '@/screens/RegisterScreen';
import { SignInCodeScreen } from '@/screens/SignInCodeScreen';
import { ClosedDaysScreen } from '@/screens/staff/ClosedDaysScreen';
import { ItemFormScreen } from '@/screens/staff/ItemFormScreen';
import { MenuImportScreen } from '@/screens/staff/MenuImportScreen';
import { SalesScreen } from '@/screens/staff/SalesScreen';
import { StaffMembersScreen } from '@/screens/staff/StaffMembersScreen';
import { UnfinishedOrdersScreen } from '@/screens/staff/UnfinishedOrdersScreen';

import type { RootStackParams } from './routes';
import { StaffNavigator } from './StaffNavigator';
import { StudentNavigator } from './StudentNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Registers only the current role's screens, so a screen closes when its role is revoked. */
export function RootNavigator(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { isStaff, isManager } = usePermissions();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Student" component={StudentNavigator} />
      <Stack.Screen name="OrderConfirmation" component={OrderConfirmationScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      {isSignedIn ? (
        <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
      ) : (
        <>
          <Stack.Screen name="LogIn" component={LogInScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
      {isStaff && (
        <>
          <Stack.Screen
            name="Staff"
            component={StaffNavigator}
            // From iOS 26, a sideways swipe anywhere on an order list would leave the staff area.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="UnfinishedOrders" component={UnfinishedOrdersScreen} />
        </>
      )}
      {isManager && (
        <>
          <Stack.Screen name="ItemForm" component={ItemFormScreen} />
          <Stack.Screen name="ClosedDays" component={ClosedDaysScreen} />
          <Stack.Screen name="StaffMembers" component={StaffMembersScreen} />
          <Stack.Screen name="MenuImport" component={MenuImportScreen} />
          <Stack.Screen name="Sales" component={SalesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
