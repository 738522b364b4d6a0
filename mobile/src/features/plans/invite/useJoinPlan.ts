import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode, isConnectionError } from '@/shared/api/apiError';
import { getData } from '@/shared/api/client';
import type { InvitePreview } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import { usePlanCache } from '@/shared/sync/usePlanCache';
import { usePlans } from '@/shared/sync/usePlans';

import { clearPendingInviteCode } from './pendingInvite';

export interface OpenInvite {
  status: 'open';
  invite: InvitePreview;
  isFull: boolean;
  isJoining: boolean;
  joinError: Error | null;
  joinPlan: () => void;
}

type JoinState =
  | { status: 'loading' | 'expired' }
  | { status: 'failed'; error: Error; refetch: () => void }
  | OpenInvite;

/** Looks up `code`, and replaces the screen with Plan detail as soon as the user is a member. */
export function useJoinPlan(code: string): JoinState {
  const api = useApi();
  const navigation = useNavigation();
  const { storePlan } = usePlanCache();
  const cachedPlan = usePlans().data?.find((plan) => plan.inviteCode === code);
  const params = { path: { code } };

  const lookup = useQuery({
    queryKey: ['invites', code],
    queryFn: ({ signal }) => getData(api.GET('/invites/{code}', { params, signal })),
    // A cached preview would hide a reset of the invite or a change of membership.
    gcTime: 0,
  });
  const {
    mutate: joinPlan,
    isPending: isJoining,
    error: joinError,
    data: joinedPlan,
  } = useMutation({
    mutationFn: () => getData(api.POST('/invites/{code}/join', { params })),
    onSuccess: (plan) => storePlan(plan),
  });
  const { data: invite, error: lookupError } = lookup;
  // Without a connection, the cached plans still show that the user is a member.
  const memberPlan = isConnectionError(lookupError) ? cachedPlan : joinedPlan;
  const joinedPlanId = invite?.isMember ? invite.planId : memberPlan?.id;

  useEffect(
    () => navigation.addListener('beforeRemove', () => void clearPendingInviteCode()),
    [navigation],
  );

  useEffect(() => {
    if (joinedPlanId) navigation.dispatch(StackActions.replace('Plan', { planId: joinedPlanId }));
  }, [joinedPlanId, navigation]);

  if ([lookupError, joinError].some((error) => hasErrorCode(error, 'invite_expired'))) {
    return { status: 'expired' };
  }
  if (!invite && lookupError)
    return { status: 'failed', error: lookupError, refetch: lookup.refetch };
  if (!invite || invite.isMember) return { status: 'loading' };
  const isFull = invite.isFull || hasErrorCode(joinError, 'member_limit');
  return { status: 'open', invite, isFull, isJoining, joinError, joinPlan };
}
