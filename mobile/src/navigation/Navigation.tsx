import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { useInviteLinks } from '@/features/plans/invite/useInviteLinks';
import { useTheme } from '@/shared/theme/ThemeProvider';

import { RootNavigator } from './RootNavigator';
import type { RootParams } from './routes';

export function Navigation(): ReactNode {
  const navigationRef = useNavigationContainerRef<RootParams>();
  useInviteLinks(navigationRef);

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
    <NavigationContainer ref={navigationRef} theme={navigationTheme} onReady={SplashScreen.hide}>
      <RootNavigator />
    </NavigationContainer>
  );
}
