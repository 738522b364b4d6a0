import '../global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigation } from '@/navigation/Navigation';
import { ServicesContext, type Services } from '@/platform/services';
import { DataProviders } from '@/providers/DataProviders';
import { ThemeProvider } from '@/shared/theme/ThemeProvider';
import { fontAssets } from '@/shared/theme/typography';
import { ErrorBoundary } from '@/shared/ui/ErrorBoundary';
import { ToastHost } from '@/shared/ui/toast';

// The splash screen stays until the fonts and the stored session are loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider className="flex-1 bg-background">
              <StatusBar style="auto" />
              <ErrorBoundary onError={(error) => services.crashReporter.recordError(error)}>
                <DataProviders>
                  <Navigation />
                </DataProviders>
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
