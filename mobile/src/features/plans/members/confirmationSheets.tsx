import type { ReactNode } from 'react';

import { hasErrorCode } from '@/shared/api/apiError';
import { getData } from '@/shared/api/client';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { MAX_OWNED_PLANS } from '@/shared/api/limits';
import type { Member, Plan } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import { useCurrentUser } from '@/shared/session/useSession';
import { usePlanCache } from '@/shared/sync/usePlanCache';
import { RequestConfirmSheet } from '@/shared/ui/RequestConfirmSheet';
import { showToast } from '@/shared/ui/toast';

interface PlanSheetProps {
  plan: Plan;
  onClose: () => void;
}

export interface MemberSheetProps extends PlanSheetProps {
  member: Member;
}

export function ResetInviteSheet({ plan, onClose }: PlanSheetProps): ReactNode {
  const api = useApi();
  const { storePlan } = usePlanCache();

  async function resetInvite(): Promise<void> {
    const params = { path: { id: plan.id } };
    storePlan(await getData(api.POST('/plans/{id}/invite/reset', { params })));
    onClose();
    showToast('Invite link reset', { tone: 'success' });
  }

  return (
    <RequestConfirmSheet
      title="Reset the invite link?"
      message="The link and code you’ve shared will stop working. Everyone who has joined stays in the plan."
      confirmLabel="Reset link"
      onConfirm={resetInvite}
      onClose={onClose}
    />
  );
}

export function RemoveMemberSheet({ plan, member, onClose }: MemberSheetProps): ReactNode {
  const api = useApi();
  const { storePlan } = usePlanCache();

  async function removeMember(): Promise<void> {
    const params = { path: { id: plan.id, userId: member.id } };
    const updatedPlan = await getData(api.DELETE('/plans/{id}/members/{userId}', { params }));
    // The route answers 204, without a plan, only to a member who removes themself.
    if (updatedPlan) storePlan(updatedPlan);
    onClose();
    showToast(`Removed ${member.displayName}`, { tone: 'success' });
  }

  return (
    <RequestConfirmSheet
      title={`Remove ${member.displayName}?`}
      message="They’ll lose access, and the places they added will stay. This also resets the invite link, so links you’ve shared will stop working."
      confirmLabel="Remove"
      onConfirm={removeMember}
      onClose={onClose}
    />
  );
}

export function TransferOwnershipSheet({ plan, member, onClose }: MemberSheetProps): ReactNode {
  const api = useApi();
  const { storePlan } = usePlanCache();

  async function transferOwnership(): Promise<void> {
    const params = { path: { id: plan.id } };
    storePlan(await getData(api.PUT('/plans/{id}/owner', { params, body: { userId: member.id } })));
    onClose();
    showToast(`${member.displayName} now owns this plan`, { tone: 'success' });
  }

  function formatError(error: Error): string {
    return hasErrorCode(error, 'plan_limit')
      ? `${member.displayName} already owns ${MAX_OWNED_PLANS} plans and can’t take another.`
      : getErrorMessage(error);
  }

  return (
    <RequestConfirmSheet
      title={`Make ${member.displayName} the owner?`}
      message="You’ll stay as a member. Only they will be able to rename or delete the plan, remove members and reset the invite link."
      confirmLabel="Transfer ownership"
      isDestructive={false}
      formatError={formatError}
      onConfirm={transferOwnership}
      onClose={onClose}
    />
  );
}

export function LeavePlanSheet({
  plan,
  onClose,
  onLeft,
}: PlanSheetProps & { onLeft: () => void }): ReactNode {
  const api = useApi();
  const user = useCurrentUser();
  const { forgetPlan } = usePlanCache();

  async function leavePlan(): Promise<void> {
    const params = { path: { id: plan.id, userId: user.id } };
    await api.DELETE('/plans/{id}/members/{userId}', { params });
    onLeft();
    forgetPlan(plan.id);
    showToast(`You left ${plan.title}`, { tone: 'success' });
  }

  return (
    <RequestConfirmSheet
      title="Leave this plan?"
      message={`You’ll need an invite link to see “${plan.title}” again. The places you added will stay.`}
      confirmLabel="Leave"
      onConfirm={leavePlan}
      onClose={onClose}
    />
  );
}
