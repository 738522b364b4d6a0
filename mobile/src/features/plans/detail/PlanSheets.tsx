import type { ReactNode } from 'react';

import { SplitSheet } from '@/features/itinerary/split/SplitSheet';
import { DeletePlanSheet } from '@/features/plans/form/DeletePlanSheet';
import { MembersSheet } from '@/features/plans/members/MembersSheet';
import type { Plan } from '@/shared/api/types';

import { PlanMenuSheet } from './PlanMenuSheet';
import { useReturnToPlans } from './useReturnToPlans';

export type PlanSheetName = 'menu' | 'members' | 'split' | 'delete';

interface PlanSheetsProps {
  plan: Plan;
  /** The day that the list shows, if it shows one. */
  day: number | undefined;
  name: PlanSheetName;
  onChange: (name: PlanSheetName | null) => void;
}

/** Shows the sheet called `name`, of those that act on the whole plan. */
export function PlanSheets({ plan, day, name, onChange }: PlanSheetsProps): ReactNode {
  const returnToPlans = useReturnToPlans();
  const closeSheet = (): void => onChange(null);
  switch (name) {
    case 'menu':
      return <PlanMenuSheet plan={plan} day={day} onOpenSheet={onChange} onClose={closeSheet} />;
    case 'members':
      return <MembersSheet plan={plan} onClose={closeSheet} onLeft={returnToPlans} />;
    case 'split':
      return <SplitSheet plan={plan} onClose={closeSheet} />;
    case 'delete':
      return <DeletePlanSheet plan={plan} onClose={closeSheet} onDeleted={returnToPlans} />;
  }
}
