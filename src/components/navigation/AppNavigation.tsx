import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { SheetHost } from '@/components/ui/SheetHost';
import { useTheme } from '@/context/ThemeContext';

import { AppEffects } from './AppEffects';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      {/* Sheets render in this host, where they can reach the navigator, store and queries. */}
      <SheetHost>
        <RootNavigator />
        <AppEffects />
      </SheetHost>
    </NavigationContainer>
  );
}
