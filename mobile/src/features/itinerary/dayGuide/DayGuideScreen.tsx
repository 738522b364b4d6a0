import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { getThumbnailUrl } from '@/features/plans/detail/item/itemDetails';
import { ItemSheet } from '@/features/plans/detail/item/ItemSheet';
import { useItemActions } from '@/features/plans/detail/item/useItemActions';
import { PlanLoader, type LoadedPlan } from '@/features/plans/detail/PlanLoader';
import { PlanTitle } from '@/features/plans/detail/PlanTitle';
import type { RootScreenProps } from '@/navigation/routes';
import { EmptyState } from '@/shared/ui/EmptyState';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';
import { useStableCallback } from '@/shared/ui/useStableCallback';

import { DayPickerSheet } from '../DayPickerSheet';
import { isUsingDays } from '../days';
import { AllVisitedCard } from './AllVisitedCard';
import { GuideRow } from './GuideRow';
import { NextPlaceCard } from './NextPlaceCard';
import { useDayGuide } from './useDayGuide';

const skeleton = (
  <Screen>
    <TopBar />
    <SkeletonGroup label="Loading day guide" className="gap-3 px-gutter">
      <Skeleton className="h-3 w-40 rounded-full" />
      <Skeleton className="h-9 w-64 rounded-thumbnail" />
      <Skeleton className="h-[360px] rounded-card" />
      <Skeleton className="h-12 rounded-thumbnail" />
      <Skeleton className="h-12 rounded-thumbnail" />
    </SkeletonGroup>
  </Screen>
);

function DayGuide({
  plan,
  pendingPlaceIds,
  refetch,
  initialDay,
}: LoadedPlan & { initialDay?: number }): ReactNode {
  const navigation = useNavigation();
  const { day, selectDay, overline, items, nextStep, otherSteps, nextDay } = useDayGuide(
    plan,
    initialDay,
  );
  const toggleVisited = useStableCallback(useItemActions(plan).toggleVisited);
  const [openPlaceId, setOpenPlaceId] = useState<string | null>(null);
  const [isPickingDay, setIsPickingDay] = useState(false);
  const refreshControl = useRefreshControl(refetch);
  const paddingBottom = useBottomPadding();
  const dayParams = { planId: plan.id, day: day ?? undefined };

  const header = (
    <View className="gap-3 px-gutter pb-3">
      <PlanTitle overline={overline} title={plan.title} numberOfLines={2} />
      {nextStep && (
        <NextPlaceCard
          {...nextStep}
          thumbnailUrl={getThumbnailUrl(plan, nextStep.item)}
          onToggleVisited={toggleVisited}
        />
      )}
      {!nextStep && items.length > 0 && (
        <AllVisitedCard items={items} nextDay={nextDay} onSelectDay={selectDay} />
      )}
      {items.length === 0 && (
        <EmptyState
          title="A free day"
          message="Nothing is planned yet, so add a place or just wander."
          sceneNames={['hanokBlossom', 'seasideCafe', 'nightMarket']}
          action={{
            label: 'Add a place',
            icon: 'add',
            onPress: () => navigation.navigate('AddPlace', dayParams),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <TopBar>
        <IconButton
          icon="map-outline"
          label="Show on map"
          onPress={() => navigation.navigate('PlanMap', dayParams)}
        />
        {isUsingDays(plan) && (
          <IconButton
            icon="calendar-outline"
            label="Choose a day"
            onPress={() => setIsPickingDay(true)}
          />
        )}
      </TopBar>
      <FlashList
        data={otherSteps}
        keyExtractor={(step) => step.item.placeId}
        renderItem={({ item: step }) => (
          <GuideRow
            {...step}
            isPending={pendingPlaceIds.has(step.item.placeId)}
            onToggleVisited={toggleVisited}
            onOpen={setOpenPlaceId}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Text variant="secondary" className="px-gutter pt-3" style={{ paddingBottom }}>
            {nextStep && items.length > 1 && 'Distances are straight lines between places.'}
          </Text>
        }
        // A visited place becomes a row above the others, which must not scroll the card away.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
      />
      {openPlaceId && (
        <ItemSheet plan={plan} placeId={openPlaceId} onClose={() => setOpenPlaceId(null)} />
      )}
      {isPickingDay && (
        <DayPickerSheet
          plan={plan}
          selectedDay={day}
          onSelect={selectDay}
          onClose={() => setIsPickingDay(false)}
        />
      )}
    </Screen>
  );
}

export function DayGuideScreen({ route }: RootScreenProps<'DayGuide'>): ReactNode {
  const { planId, day } = route.params;
  return (
    <PlanLoader planId={planId} skeleton={skeleton}>
      {(loadedPlan) => <DayGuide {...loadedPlan} initialDay={day} />}
    </PlanLoader>
  );
}
