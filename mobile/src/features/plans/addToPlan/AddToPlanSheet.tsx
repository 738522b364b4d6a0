import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NewPlanItem } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';
import { RowsSkeleton } from '@/shared/ui/RowsSkeleton';
import { Sheet } from '@/shared/ui/Sheet';

import { LoadErrorNotice, NoPlansNotice } from './notices';
import { PlanOptionRow } from './PlanOptionRow';
import { useAddToPlan } from './useAddToPlan';

interface AddToPlanSheetProps {
  items: NewPlanItem[];
  title: string;
  onClose: () => void;
}

export function AddToPlanSheet({ items, title, onClose }: AddToPlanSheetProps): ReactNode {
  const navigation = useNavigation();
  const {
    data: options,
    error,
    refetch,
    hasSelection,
    toggleOption,
    saveSelection,
  } = useAddToPlan(items);
  const hasNoPlans = options?.length === 0;

  function handleSave(): void {
    saveSelection();
    onClose();
  }

  function handleNewPlan(): void {
    handleSave();
    navigation.navigate('CreatePlan', { items });
  }

  const footer = (
    <View className="flex-row gap-2.5">
      <Button
        label="New plan"
        icon="add"
        variant={hasNoPlans ? 'primary' : 'secondary'}
        onPress={handleNewPlan}
        className="flex-1"
      />
      {!hasNoPlans && (
        <Button label="Save" isDisabled={!hasSelection} onPress={handleSave} className="flex-1" />
      )}
    </View>
  );
  return (
    <Sheet overline="Add to plan" title={title} footer={footer} onClose={onClose}>
      {!options && !error && <RowsSkeleton label="Loading plans" />}
      {error && <LoadErrorNotice error={error} onRetry={refetch} />}
      {options?.map((option) => (
        <PlanOptionRow key={option.plan.id} option={option} onPress={() => toggleOption(option)} />
      ))}
      {hasNoPlans && <NoPlansNotice />}
    </Sheet>
  );
}
