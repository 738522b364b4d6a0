import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { MAX_OWNED_PLANS } from '@/shared/api/limits';
import type { NewPlanItem } from '@/shared/api/types';
import { useCurrentUser } from '@/shared/session/useSession';
import { usePlans } from '@/shared/sync/usePlans';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import { UNSYNCED_REVISION } from '@/shared/sync/writes';
import { useDiscardGuard } from '@/shared/ui/useDiscardGuard';

import { planSchema, type PlanValues } from './planSchema';
import { removeRepeatedPlaces } from '../addToPlan/additions';
import { generateInviteCode } from '../invite/inviteCode';
import { useShareInvite } from '../invite/useShareInvite';

interface CreatePlan {
  planId: string;
  /** The distinct places that the plan starts with. */
  items: NewPlanItem[];
  control: Control<PlanValues>;
  isAtPlanLimit: boolean;
  isSubmitting: boolean;
  discardSheet: ReactNode;
  submitForm: () => void;
}

export function useCreatePlan({ navigation, route }: RootScreenProps<'CreatePlan'>): CreatePlan {
  const user = useCurrentUser();
  const { data: plans = [] } = usePlans();
  const { enqueue } = useWriteQueue();
  const shareInvite = useShareInvite();
  const [planId] = useState(randomUUID);
  const { control, handleSubmit } = useForm<PlanValues>({
    resolver: zodResolver(planSchema),
    defaultValues: {
      title: route.params?.title ?? '',
      startDate: null,
      endDate: null,
      dayCount: 0,
    },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);

  const items = removeRepeatedPlaces(route.params?.items ?? []);
  const ownedPlans = plans.filter((plan) => plan.ownerId === user.id && plan.id !== planId);

  function createPlan({ title, startDate, endDate }: PlanValues): void {
    const inviteCode = generateInviteCode();
    enqueue({ type: 'createPlan', planId, title, startDate, endDate, inviteCode });
    if (items.length > 0) enqueue({ type: 'addItems', planId, items });
    allowLeaving();
    Keyboard.dismiss();
    // Not awaited: on iOS, a share that is cancelled inside the chosen app may never settle.
    void shareInvite({ title, inviteCode, revision: UNSYNCED_REVISION });
    navigation.replace('Plan', { planId });
  }

  return {
    planId,
    items,
    control,
    isAtPlanLimit: ownedPlans.length >= MAX_OWNED_PLANS,
    // The screen stays visible, and its button pressable, during the transition to Plan detail.
    isSubmitting: isSubmitting || isSubmitSuccessful,
    discardSheet,
    submitForm: handleSubmit(createPlan),
  };
}
