import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { getCodeMessage, getErrorMessage } from '@/shared/api/errorMessages';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Screen } from '@/shared/ui/Screen';
import { TopBar } from '@/shared/ui/TopBar';

import { Invitation, InvitationSkeleton } from './Invitation';
import { useJoinPlan } from './useJoinPlan';
import { useReturnToPlans } from '../detail/useReturnToPlans';

function JoinPlan({ navigation, route }: RootScreenProps<'JoinPlan'>): ReactNode {
  const state = useJoinPlan(route.params.code);
  const returnToPlans = useReturnToPlans();

  if (state.status === 'loading') return <InvitationSkeleton onCancel={navigation.goBack} />;
  if (state.status === 'open') return <Invitation {...state} onCancel={navigation.goBack} />;
  return (
    <Screen>
      <TopBar />
      <ScrollView contentContainerClassName="grow pb-12">
        {state.status === 'failed' ? (
          <ErrorState
            title="Couldn’t open this invite"
            message={getErrorMessage(state.error)}
            onRetry={state.refetch}
          />
        ) : (
          <EmptyState
            title={getCodeMessage('invite_expired')}
            message="This link or code no longer works. Ask your friend for a new one."
            sceneNames={['hanokBlossom', 'tombsMoonlight', 'nightMarket']}
            action={{ label: 'See your plans', onPress: returnToPlans }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

export function JoinPlanScreen(props: RootScreenProps<'JoinPlan'>): ReactNode {
  // A second link reuses this screen, and must not inherit the first one's join error.
  return <JoinPlan key={props.route.params.code} {...props} />;
}
