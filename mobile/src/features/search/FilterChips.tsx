import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Mood } from '@/shared/api/types';
import {
  moodIcons,
  moodLabels,
  moods,
  tripLengthLabels,
  tripLengths,
} from '@/shared/format/labels';
import { Chip, ChipRow } from '@/shared/ui/Chip';

import type { SearchFilters } from './useSearchFilters';

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  function toggleMood(mood: Mood): void {
    const otherMoods = filters.moods.filter((other) => other !== mood);
    onChange({ moods: filters.moods.includes(mood) ? otherMoods : [...otherMoods, mood] });
  }

  return (
    <View>
      {filters.creator ? (
        <ChipRow label="Creator">
          <Chip
            role="checkbox"
            icon="close"
            label={`By ${filters.creator}`}
            isSelected
            onPress={() => onChange({ creator: undefined })}
          />
        </ChipRow>
      ) : null}
      <ChipRow label="Trip length">
        {tripLengths.map((length) => (
          <Chip
            key={length}
            role="checkbox"
            label={tripLengthLabels[length]}
            isSelected={filters.length === length}
            onPress={() => onChange({ length: filters.length === length ? undefined : length })}
          />
        ))}
      </ChipRow>
      <ChipRow label="Moods">
        {moods.map((mood) => (
          <Chip
            key={mood}
            role="checkbox"
            icon={moodIcons[mood]}
            label={moodLabels[mood]}
            isSelected={filters.moods.includes(mood)}
            onPress={() => toggleMood(mood)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
