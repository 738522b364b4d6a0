import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api/errorMessages';
import type { NewPlanItem } from '@/shared/api/types';
import { scenes } from '@/shared/theme/scenes';
import { Button } from '@/shared/ui/Button';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Picture } from '@/shared/ui/Picture';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { PlanOptionRow } from './PlanOptionRow';
import { useAddToPlan } from './useAddToPlan';
import { RowsSkeleton } from '../RowsSkeleton';

/** A compact empty state, because the sheet has only the space below the video player. */
function NoPlansNotice(): ReactNode {
  return (
    <View className="mb-2 flex-row items-center gap-3 rounded-card border border-outline bg-card p-2.5">
      <Picture source={scenes.craterSunrise} className="h-[78px] w-[78px] rounded-thumbnail" />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle">No plans yet</Text>
        <Text variant="secondary">Start one here, then add places from any video.</Text>
      </View>
    </View>
  );
}

interface AddToPlanSheetProps {
  items: NewPlanItem[];
  title: string;
  /** The title that "New plan" suggests. */
  newPlanTitle?: string;
  onClose: () => void;
}

export function AddToPlanSheet({
  items,
  title,
  newPlanTitle,
  onClose,
}: AddToPlanSheetProps): ReactNode {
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
    navigation.navigate('CreatePlan', { title: newPlanTitle, items });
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
      {error && (
        <ErrorState
          title="Couldn’t load your plans"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
      {options?.map((option) => (
        <PlanOptionRow key={option.plan.id} option={option} onPress={() => toggleOption(option)} />
      ))}
      {hasNoPlans && <NoPlansNotice />}
    </Sheet>
  );
}
