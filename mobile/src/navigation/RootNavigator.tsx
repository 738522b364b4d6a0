import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ProfileSetupScreen } from '@/features/auth/ProfileSetupScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { VerifyCodeScreen } from '@/features/auth/VerifyCodeScreen';
import { DayGuideScreen } from '@/features/itinerary/dayGuide/DayGuideScreen';
import { DriverCardScreen } from '@/features/itinerary/DriverCardScreen';
import { ArticleScreen } from '@/features/magazine/ArticleScreen';
import { CardNewsScreen } from '@/features/magazine/CardNewsScreen';
import { MagazineScreen } from '@/features/magazine/MagazineScreen';
import { PopularSpotsScreen } from '@/features/places/popular/PopularSpotsScreen';
import { AddPlaceScreen } from '@/features/plans/addPlace/AddPlaceScreen';
import { DropPinScreen } from '@/features/plans/addPlace/DropPinScreen';
import { PlanMapScreen } from '@/features/plans/detail/map/PlanMapScreen';
import { PlanScreen } from '@/features/plans/detail/PlanScreen';
import { CreatePlanScreen } from '@/features/plans/form/CreatePlanScreen';
import { EditPlanScreen } from '@/features/plans/form/EditPlanScreen';
import { JoinPlanScreen } from '@/features/plans/invite/JoinPlanScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { RegionBriefingScreen } from '@/features/regions/RegionBriefingScreen';
import { SlotScreen } from '@/features/slot/SlotScreen';
import { VideoScreen } from '@/features/videos/detail/VideoScreen';
import { useSession } from '@/shared/session/useSession';

import type { RootParams } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

export function RootNavigator(): ReactNode {
  const { user } = useSession();
  return (
    <Stack.Navigator
      // From iOS 26, the back swipe otherwise starts anywhere, and competes with maps and pagers.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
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
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="PopularSpots" component={PopularSpotsScreen} />
          <Stack.Screen name="RegionBriefing" component={RegionBriefingScreen} />
          <Stack.Screen name="Magazine" component={MagazineScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="CardNews" component={CardNewsScreen} />
          <Stack.Screen name="Slot" component={SlotScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="PlanMap" component={PlanMapScreen} />
          <Stack.Screen name="DayGuide" component={DayGuideScreen} />
          <Stack.Screen name="DriverCard" component={DriverCardScreen} />
          <Stack.Screen name="CreatePlan" component={CreatePlanScreen} />
          <Stack.Screen name="EditPlan" component={EditPlanScreen} />
          <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
          <Stack.Screen name="DropPin" component={DropPinScreen} />
          <Stack.Screen name="JoinPlan" component={JoinPlanScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
