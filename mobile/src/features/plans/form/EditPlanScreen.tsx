import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { RootScreenProps } from '@/navigation/routes';
import type { Plan } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';

import { DateRangeField, DayCountField, TitleField } from './PlanFields';
import { PlanFormLayout } from './PlanFormLayout';
import { ShortenTripSheet } from './ShortenTripSheet';
import { useEditPlan } from './useEditPlan';
import { PlanLoader } from '../detail/PlanLoader';
import { FormSkeleton } from '../FormSkeleton';
import { getPlanCover } from '../list/planCover';

const headlines = {
  rename: { overline: 'Rename', title: 'Title and', emphasis: 'dates' },
  dayCount: { overline: 'Itinerary', title: 'Number of', emphasis: 'days' },
};

interface EditPlanFormProps {
  plan: Plan;
  /** Any member may change the day count, but only the owner the title and dates. */
  mode: keyof typeof headlines;
}

function EditPlanForm({ plan, mode }: EditPlanFormProps): ReactNode {
  const { control, shortening, discardSheet, submitForm } = useEditPlan(plan);
  const hasBothDates = useWatch({ control, name: ['startDate', 'endDate'] }).every(Boolean);
  return (
    <PlanFormLayout
      headline={headlines[mode]}
      control={control}
      cover={getPlanCover(plan)}
      footer={<Button label="Save" onPress={submitForm} />}
    >
      {mode === 'rename' && (
        <>
          <TitleField control={control} />
          <DateRangeField control={control} />
        </>
      )}
      {!hasBothDates && <DayCountField control={control} />}
      {shortening && <ShortenTripSheet {...shortening} />}
      {discardSheet}
    </PlanFormLayout>
  );
}

export function EditPlanScreen({ route }: RootScreenProps<'EditPlan'>): ReactNode {
  return (
    <PlanLoader planId={route.params.planId} skeleton={<FormSkeleton />}>
      {({ plan }) => <EditPlanForm plan={plan} mode={route.params.mode} />}
    </PlanLoader>
  );
}
