import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { getErrorMessage } from '@/shared/api/errorMessages';
import type { Plan } from '@/shared/api/types';
import type { ClosedReason } from '@/shared/sync/cache/planCache';
import { useLivePlan } from '@/shared/sync/useLivePlan';
import { usePlan, type PlanResult } from '@/shared/sync/usePlan';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Screen } from '@/shared/ui/Screen';
import { TopBar } from '@/shared/ui/TopBar';

import { useReturnToPlans } from './useReturnToPlans';

const closedTexts: Record<ClosedReason, { title: string; message: string }> = {
  deleted: { title: 'This plan was deleted', message: 'Its owner deleted it for everyone.' },
  removed: {
    title: 'You’re no longer in this plan',
    message: 'To join again, ask a member for a new invite link.',
  },
  unavailable: {
    title: 'This plan is no longer available',
    message: 'It was deleted, or you’re no longer a member.',
  },
};

export interface LoadedPlan extends Pick<PlanResult, 'pendingPlaceIds' | 'refetch'> {
  plan: Plan;
}

interface PlanLoaderProps {
  planId: string;
  skeleton: ReactNode;
  children: (loadedPlan: LoadedPlan) => ReactNode;
}

/** Renders `children` with the live plan, or a full-screen loading, error or closed state. */
export function PlanLoader({ planId, skeleton, children }: PlanLoaderProps): ReactNode {
  const { data: plan, error, closedReason, pendingPlaceIds, refetch } = usePlan(planId);
  const returnToPlans = useReturnToPlans();
  useLivePlan(planId);

  if (plan) return children({ plan, pendingPlaceIds, refetch });
  if (!error && !closedReason) return skeleton;
  return (
    <Screen>
      <TopBar />
      <ScrollView contentContainerClassName="grow pb-12">
        {closedReason ? (
          <EmptyState
            {...closedTexts[closedReason]}
            sceneNames={['palaceAutumn', 'tombsMoonlight', 'bridgeDusk']}
            action={{ label: 'Back to plans', onPress: returnToPlans }}
          />
        ) : (
          <ErrorState
            title="Couldn’t load this plan"
            message={getErrorMessage(error)}
            onRetry={() => void refetch()}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
