import type { ReactNode } from 'react';

import { MAX_PLAN_ITEMS } from '@/shared/api/limits';
import { formatCount } from '@/shared/format/text';
import { ListRow } from '@/shared/ui/ListRow';

import { formatAddition } from './additions';
import type { PlanOption } from './useAddToPlan';
import { formatPlanDetails } from '../list/planDetails';
import { PlanThumbnail } from '../list/PlanThumbnail';

function getSubtitle(option: PlanOption): string {
  if (option.errorCode === 'duplicate_item') return 'Already in this plan';
  if (option.errorCode === 'item_limit') {
    const remainingCount = MAX_PLAN_ITEMS - option.plan.items.length;
    return remainingCount > 0
      ? `Room for only ${formatCount(remainingCount, 'more place')}`
      : `Full at ${MAX_PLAN_ITEMS} places`;
  }
  return option.duplicateCount > 0 ? formatAddition(option) : formatPlanDetails(option.plan);
}

interface PlanOptionRowProps {
  option: PlanOption;
  onPress: () => void;
}

export function PlanOptionRow({ option, onPress }: PlanOptionRowProps): ReactNode {
  const isDuplicate = option.errorCode === 'duplicate_item';
  return (
    <ListRow
      role="checkbox"
      title={option.plan.title}
      subtitle={getSubtitle(option)}
      leading={<PlanThumbnail plan={option.plan} cover={option.cover} size={48} />}
      isChecked={option.isSelected || isDuplicate}
      isLocked={isDuplicate}
      hasDivider
      onPress={onPress}
    />
  );
}
