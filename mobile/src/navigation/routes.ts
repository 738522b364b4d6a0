import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { NewPlanItem, PlaceSummary } from '@/shared/api/types';

export type TabParams = {
  Home: undefined;
  Search: { regionName?: string; shouldFocus?: boolean } | undefined;
  Plans: undefined;
  Bookmarks: undefined;
};

export type RootParams = {
  SignIn: undefined;
  VerifyCode: { email: string };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Profile: undefined;
  Video: { videoId: string; startSec?: number };
  RegionBriefing: { regionId: string };
  PopularSpots: { bbox: number[] } | undefined;
  Magazine: undefined;
  Article: { articleId: string };
  CardNews: { articleId: string };
  Slot: undefined;
  CreatePlan: { title?: string; items?: NewPlanItem[] } | undefined;
  EditPlan: { planId: string; mode: 'rename' | 'dayCount' };
  Plan: { planId: string };
  PlanMap: { planId: string; day?: number };
  AddPlace: { planId: string; day?: number };
  DropPin: { planId: string; day?: number; name?: string };
  JoinPlan: { code: string };
  DayGuide: { planId: string; day?: number };
  DriverCard: { place: PlaceSummary };
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  RootScreenProps<'Tabs'>
>;

// Types the result of `useNavigation()`, by declaration merging.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
