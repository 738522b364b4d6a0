import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { RootScreenProps } from '@/navigation/routes';
import type { Plan } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';

import { DayCountField } from './PlanFields';
import { PlanFormLayout } from './PlanFormLayout';
import { ShortenTripSheet } from './ShortenTripSheet';
import { useEditPlan } from './useEditPlan';
import { PlanLoader } from '../detail/PlanLoader';
import { FormSkeleton } from '../FormSkeleton';
import { getPlanCover } from '../list/planCover';

function EditPlanForm({ plan }: { plan: Plan }): ReactNode {
  const { control, shortening, discardSheet, submitForm } = useEditPlan(plan);
  const hasBothDates = useWatch({ control, name: ['startDate', 'endDate'] }).every(Boolean);
  return (
    <PlanFormLayout
      headline={{ overline: 'Rename', title: 'Title and', emphasis: 'dates' }}
      control={control}
      cover={getPlanCover(plan)}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      {!hasBothDates && <DayCountField control={control} />}
      {shortening && <ShortenTripSheet {...shortening} />}
      {discardSheet}
    </PlanFormLayout>
  );
}

export function EditPlanScreen({ route }: RootScreenProps<'EditPlan'>): ReactNode {
  return (
    <PlanLoader planId={route.params.planId} skeleton={<FormSkeleton />}>
      {({ plan }) => <EditPlanForm plan={plan} />}
    </PlanLoader>
  );
}
