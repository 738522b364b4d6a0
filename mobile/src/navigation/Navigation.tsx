import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { useTheme } from '@/shared/theme/ThemeProvider';

import { RootNavigator } from './RootNavigator';

export function Navigation(): ReactNode {
  const { colors, scheme } = useTheme();
  const navigationTheme: Theme = {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.brand,
      background: colors.background,
      card: colors.card,
      text: colors.foreground,
      border: colors.outline,
      notification: colors.brand,
    },
  };
  return (
    <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
      <RootNavigator />
    </NavigationContainer>
  );
}
