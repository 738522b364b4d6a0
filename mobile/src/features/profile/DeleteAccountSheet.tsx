import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CoveredPlan } from '@/features/plans/list/planCover';
import { PlanThumbnail } from '@/features/plans/list/PlanThumbnail';
import { usePlanList } from '@/features/plans/list/usePlanList';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { useApi } from '@/shared/api/useApi';
import { formatCount, joinDetails } from '@/shared/format/text';
import { useCurrentUser, useSession } from '@/shared/session/useSession';
import { ErrorState } from '@/shared/ui/ErrorState';
import { RequestConfirmSheet } from '@/shared/ui/RequestConfirmSheet';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';

const TITLE = 'Delete your account?';

function SharedPlanList({ plans }: { plans: CoveredPlan[] }): ReactNode {
  return (
    <View className="gap-3 rounded-card border border-outline bg-card p-4">
      <Text variant="overline" color="destructive">
        Your friends will lose
      </Text>
      {plans.map(({ plan, cover }) => (
        <View key={plan.id} accessible className="flex-row items-center gap-3">
          <PlanThumbnail plan={plan} cover={cover} size={44} />
          <View className="flex-1">
            <Text variant="rowTitle" numberOfLines={2}>
              {plan.title}
            </Text>
            <Text variant="secondary">
              {joinDetails(
                formatCount(plan.members.length, 'member'),
                formatCount(plan.items.length, 'place'),
              )}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="secondary">To keep a plan for them, make someone else its owner first.</Text>
    </View>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const api = useApi();
  const user = useCurrentUser();
  const { signOut } = useSession();
  const { data: plans, error, refetch } = usePlanList();

  async function deleteAccount(): Promise<void> {
    await api.DELETE('/me');
    await signOut();
    showToast('Your account has been deleted.', { tone: 'success' });
  }

  // Without the plans, the confirmation could not name what is lost.
  if (!plans) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        {error ? (
          <ErrorState
            title="Couldn’t check your plans"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        ) : (
          <RowsSkeleton label="Loading plans" />
        )}
      </Sheet>
    );
  }

  const sharedPlans = plans.filter(
    ({ plan }) => plan.ownerId === user.id && plan.members.length > 1,
  );
  return (
    <RequestConfirmSheet
      title={TITLE}
      message="This deletes your bookmarks, your slot results and the plans you own, and removes you from other plans. It can’t be undone."
      confirmLabel="Delete account"
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      {sharedPlans.length > 0 && <SharedPlanList plans={sharedPlans} />}
    </RequestConfirmSheet>
  );
}
