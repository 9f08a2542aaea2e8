import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, RADII, type ThemeColors } from '@/constants/theme';

type Theme = { colors: ThemeColors; isDark: boolean };

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(LIGHT_THEME);

function buildPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    roundness: RADII.control,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      surface: colors.surface,
      inverseSurface: colors.toast,
      // Sheet draws its own backdrop, so that it fades with the slide.
      backdrop: 'transparent',
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const colorVariables = useMemo(() => vars(theme.colors), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={colorVariables}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
