import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ProfileSetupScreen } from '@/features/auth/ProfileSetupScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { VerifyCodeScreen } from '@/features/auth/VerifyCodeScreen';
import { useSession } from '@/shared/session/useSession';

import type { RootParams } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactNode {
  const { user } = useSession();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <ScreenLayout routeName={route.name}>{children}</ScreenLayout>
      )}
    >
      {user === null && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
      {user?.displayName === '' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {user !== null && user.displayName !== '' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </>
      )}
    </Stack.Navigator>
  );
}
