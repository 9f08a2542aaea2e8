import './global.css';

import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppErrorBoundary } from '@/components/layout/AppErrorBoundary';
import { AppNavigation } from '@/components/navigation/AppNavigation';
import { FONT_ASSETS } from '@/constants/fonts';
import { DataProvider } from '@/context/DataProvider';
import { PlatformContext } from '@/context/PlatformContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { ToastProvider } from '@/context/ToastContext';
import type { PlatformServices } from '@/platform/types';

// The splash screen would otherwise give way to a blank page while the stored data loads.
void preventAutoHideAsync();

type AppProps = { services: PlatformServices; initialNavigationState?: InitialState };

export function App({ services, initialNavigationState }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <PlatformContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ToastProvider>
              <AppErrorBoundary>
                <DataProvider>
                  <AppNavigation initialState={initialNavigationState} />
                </DataProvider>
              </AppErrorBoundary>
            </ToastProvider>
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
