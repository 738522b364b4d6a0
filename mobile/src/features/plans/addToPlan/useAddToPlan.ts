import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useState } from 'react';

import { getCodeMessage } from '@/shared/api/errorMessages';
import type { NewPlanItem } from '@/shared/api/types';
import type { CachedResult } from '@/shared/sync/cachedResult';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import { showToast } from '@/shared/ui/toast';

import { formatAddition, prepareAddition, type Addition } from './additions';
import type { CoveredPlan } from '../list/planCover';
import { usePlanList } from '../list/usePlanList';

export interface PlanOption extends Addition, CoveredPlan {
  isSelected: boolean;
}

interface AddToPlan extends CachedResult<PlanOption[]> {
  hasSelection: boolean;
  toggleOption: (option: PlanOption) => void;
  saveSelection: () => void;
}

export function useAddToPlan(items: NewPlanItem[]): AddToPlan {
  const navigation = useNavigation();
  const { enqueue } = useWriteQueue();
  const planList = usePlanList();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const options = planList.data?.map(({ plan, cover }) => {
    const addition = prepareAddition(plan, items);
    return { ...addition, cover, isSelected: !addition.errorCode && selectedIds.includes(plan.id) };
  });
  const selection = options?.filter((option) => option.isSelected) ?? [];

  function toggleOption({ plan, errorCode, isSelected }: PlanOption): void {
    if (errorCode) return showToast(getCodeMessage(errorCode));
    setSelectedIds((ids) => (isSelected ? ids.filter((id) => id !== plan.id) : [...ids, plan.id]));
  }

  function showPlanResult(addition: Addition): void {
    const { id: planId, title } = addition.plan;
    showToast(`Added to ${title}`, {
      tone: 'success',
      description: items.length > 1 ? formatAddition(addition) : undefined,
      action: { label: 'View', onPress: () => navigation.navigate('Plan', { planId }) },
    });
  }

  function showCombinedResult(): void {
    const lines = selection.map((option) => `${option.plan.title}: ${formatAddition(option)}`);
    showToast(`Added to ${selection.length} plans`, {
      tone: 'success',
      description: lines.join('\n'),
    });
  }

  function saveSelection(): void {
    const [firstOption] = selection;
    if (!firstOption) return;
    for (const { plan, newItems } of selection) {
      enqueue({ type: 'addItems', planId: plan.id, items: newItems });
    }
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    if (selection.length === 1) showPlanResult(firstOption);
    else showCombinedResult();
  }

  return {
    ...planList,
    data: options,
    hasSelection: selection.length > 0,
    toggleOption,
    saveSelection,
  };
}
