import { useState } from 'react';

import { MAX_PLAN_DAYS } from '@/shared/api/limits';
import type { Plan } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import { showToast } from '@/shared/ui/toast';

import { splitIntoDays, type ProposedDay } from './splitIntoDays';
import { hasDateRange } from '../days';

const SUGGESTED_PLACES_PER_DAY = 6;

interface SplitProposal {
  dayCount: number;
  minDayCount: number;
  maxDayCount: number;
  setDayCount: (dayCount: number) => void;
  /** The days that gain places. */
  proposedDays: ProposedDay[];
  applyProposal: () => void;
}

export function useSplitProposal(plan: Plan): SplitProposal {
  const { items } = plan;
  const { enqueue } = useWriteQueue();
  const [chosenDayCount, setDayCount] = useState(
    plan.dayCount || Math.ceil(items.length / SUGGESTED_PLACES_PER_DAY),
  );
  // Splitting never takes a day away from a place that has one.
  const minDayCount = Math.max(1, ...items.map((item) => item.day ?? 1));
  const maxDayCount = Math.min(MAX_PLAN_DAYS, Math.max(plan.dayCount, items.length));
  const dayCount = hasDateRange(plan) ? plan.dayCount : Math.max(chosenDayCount, minDayCount);
  const proposedDays = splitIntoDays(items, dayCount).filter((day) => day.addedItems.length > 0);

  function applyProposal(): void {
    const assignments = proposedDays.flatMap(({ day, addedItems }) =>
      addedItems.map(({ placeId }) => ({ placeId, day })),
    );
    enqueue({
      type: 'assignDays',
      planId: plan.id,
      items: assignments,
      dayCount: dayCount === plan.dayCount ? undefined : dayCount,
    });
    const placeCount = formatCount(assignments.length, 'place');
    showToast(`${placeCount} planned over ${formatCount(proposedDays.length, 'day')}`, {
      tone: 'success',
    });
  }

  return { dayCount, minDayCount, maxDayCount, setDayCount, proposedDays, applyProposal };
}
