import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { getCodeMessage } from '@/shared/api/errorMessages';
import type { NewPlanItem } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';
import { useIsOffline } from '@/shared/sync/useSyncStatus';
import { Button } from '@/shared/ui/Button';
import { FieldError } from '@/shared/ui/FieldError';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

import { DateRangeField, TitleField } from './PlanFields';
import { PlanFormLayout } from './PlanFormLayout';
import { useCreatePlan } from './useCreatePlan';
import { getPlanCover } from '../list/planCover';

function InitialPlaces({ items }: { items: NewPlanItem[] }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3 rounded-row bg-brand-subtle px-4 py-3">
      <Icon name="location" color="brand" />
      <View className="flex-1">
        <Text variant="label">{`Starts with ${formatCount(items.length, 'place')}`}</Text>
        <Text variant="secondary" numberOfLines={1}>
          {items.map((item) => item.place.name).join(', ')}
        </Text>
      </View>
    </View>
  );
}

export function CreatePlanScreen(props: RootScreenProps<'CreatePlan'>): ReactNode {
  const { planId, items, control, isAtPlanLimit, isSubmitting, discardSheet, submitForm } =
    useCreatePlan(props);
  const inviteHint = useIsOffline()
    ? 'The invite link will work once you’re back online.'
    : 'Next, you’ll get a link to invite your friends.';

  const footer = (
    <>
      {isAtPlanLimit ? (
        <FieldError message={getCodeMessage('plan_limit')} />
      ) : (
        <Text variant="secondary" className="text-center">
          {inviteHint}
        </Text>
      )}
      <Button
        label="Create plan"
        isDisabled={isAtPlanLimit}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <PlanFormLayout
      headline={{ overline: 'New plan', title: 'Name your', emphasis: 'trip' }}
      control={control}
      cover={getPlanCover({ id: planId, videos: items.flatMap((item) => item.sourceVideo ?? []) })}
      footer={footer}
    >
      <TitleField control={control} />
      <DateRangeField control={control} />
      {items.length > 0 && <InitialPlaces items={items} />}
      {discardSheet}
    </PlanFormLayout>
  );
}
