import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';

import type { Plan, PlanItem } from '@/shared/api/types';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import type { PlanChanges } from '@/shared/sync/writes';
import { useDiscardGuard } from '@/shared/ui/useDiscardGuard';

import { findUnscheduledItems, getPlanChanges } from './planChanges';
import { planSchema, type PlanValues } from './planSchema';

/** A save that waits for confirmation, because it unschedules `items`. */
export interface Shortening {
  items: PlanItem[];
  onConfirm: () => void;
  onClose: () => void;
}

interface EditPlan {
  control: Control<PlanValues>;
  shortening: Shortening | null;
  discardSheet: ReactNode;
  submitForm: () => void;
}

export function useEditPlan(plan: Plan): EditPlan {
  const navigation = useNavigation();
  const { enqueue } = useWriteQueue();
  const { title, startDate, endDate, dayCount } = plan;
  const [defaultValues] = useState({ title, startDate, endDate, dayCount });
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<PlanChanges | null>(null);
  const { control, handleSubmit } = useForm<PlanValues>({
    resolver: zodResolver(planSchema),
    defaultValues,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(useFormState({ control }).isDirty);

  function savePlan(changes: PlanChanges): void {
    // A second press can arrive during the closing transition.
    if (!navigation.isFocused()) return;
    if (Object.keys(changes).length > 0) enqueue({ type: 'updatePlan', planId: plan.id, changes });
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) => {
    const changes = getPlanChanges(defaultValues, values);
    if (findUnscheduledItems(plan, changes).length > 0) setUnconfirmedChanges(changes);
    else savePlan(changes);
  });
  const shortening = unconfirmedChanges && {
    items: findUnscheduledItems(plan, unconfirmedChanges),
    onConfirm: (): void => savePlan(unconfirmedChanges),
    onClose: (): void => setUnconfirmedChanges(null),
  };
  return { control, shortening, discardSheet, submitForm };
}
