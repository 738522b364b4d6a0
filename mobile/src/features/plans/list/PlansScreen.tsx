import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { TabScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { formatCount } from '@/shared/format/text';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Headline } from '@/shared/ui/Headline';
import { Screen } from '@/shared/ui/Screen';
import { TextButton } from '@/shared/ui/TextButton';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { PlanCard } from './PlanCard';
import type { CoveredPlan } from './planCover';
import { PlansSkeleton } from './PlansSkeleton';
import { usePlanList } from './usePlanList';
import { JoinWithCodeSheet } from '../invite/JoinWithCodeSheet';

/** With more plans the end of the list is off screen, so Join moves to its start. */
const MAX_VISIBLE_PLAN_COUNT = 3;

function getCardSize(index: number): 'large' | 'compact' {
  return index === 0 ? 'large' : 'compact';
}

function renderCard({ item, index }: ListRenderItemInfo<CoveredPlan>): ReactElement {
  return <PlanCard {...item} size={getCardSize(index)} />;
}

export function PlansScreen({ navigation }: TabScreenProps<'Plans'>): ReactNode {
  const { data: plans, error, refetch } = usePlanList();
  const refreshControl = useRefreshControl(refetch);
  const [isJoinSheetOpen, setIsJoinSheetOpen] = useState(false);
  const listRef = useRef<FlashListRef<CoveredPlan>>(null);
  useScrollToTop(listRef);

  const isEmpty = plans?.length === 0;
  const createAction = {
    label: 'Create',
    icon: 'add',
    onPress: (): void => navigation.navigate('CreatePlan'),
  } as const;
  const isLongList = (plans?.length ?? 0) > MAX_VISIBLE_PLAN_COUNT;
  const joinButton = (
    <View className={isLongList ? '-mt-1 items-start px-gutter pb-1' : 'items-center pb-3'}>
      <TextButton
        label="Join with a code"
        icon="ticket-outline"
        onPress={() => setIsJoinSheetOpen(true)}
      />
    </View>
  );
  return (
    <Screen>
      <Headline
        overline={plans?.length ? formatCount(plans.length, 'plan') : 'Trips with friends'}
        title="Your"
        emphasis="plans"
        action={!isEmpty && <Button {...createAction} size="small" />}
        className="px-gutter pb-3 pt-2"
      />
      {plans?.length ? (
        <FlashList
          ref={listRef}
          data={plans}
          renderItem={renderCard}
          keyExtractor={({ plan }) => plan.id}
          getItemType={(_, index) => getCardSize(index)}
          // By default, a new first plan would be inserted above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          ListHeaderComponent={isLongList ? joinButton : null}
          ListFooterComponent={isLongList ? null : joinButton}
        />
      ) : (
        <ScrollView contentContainerClassName="grow" refreshControl={refreshControl}>
          {!plans && !error && <PlansSkeleton />}
          {error && (
            <ErrorState
              title="Couldn’t load your plans"
              message={getErrorMessage(error)}
              onRetry={refetch}
            />
          )}
          {isEmpty && (
            <>
              <EmptyState
                title="No plans yet"
                message="Collect places from any video and plan the trip with friends."
                action={createAction}
              />
              {joinButton}
            </>
          )}
        </ScrollView>
      )}
      {isJoinSheetOpen && <JoinWithCodeSheet onClose={() => setIsJoinSheetOpen(false)} />}
    </Screen>
  );
}
