import type { ReactNode } from 'react';

import { formatDayDate, formatDayName } from '@/features/itinerary/days';
import type { Plan } from '@/shared/api/types';
import { Chip, ChipRow } from '@/shared/ui/Chip';

import { listDayFilters, type DayFilter } from './dayFilter';

function getChipLabels(plan: Plan, filter: DayFilter): { label: string; 'aria-label'?: string } {
  if (filter === 'all') return { label: 'All' };
  const name = formatDayName(filter);
  const date = formatDayDate(plan, filter, 'EEE d');
  return date ? { label: date, 'aria-label': `${name}, ${date}` } : { label: name };
}

interface DayChipsProps {
  plan: Plan;
  filter: DayFilter;
  onChange: (filter: DayFilter) => void;
}

export function DayChips({ plan, filter, onChange }: DayChipsProps): ReactNode {
  const options = listDayFilters(plan);
  if (options.length === 0) return null;
  return (
    <ChipRow label="Days">
      {options.map((option) => (
        <Chip
          key={String(option)}
          {...getChipLabels(plan, option)}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipRow>
  );
}
