import { useState } from 'react';

import type { Mood, TripLength } from '@/shared/api/types';

export interface SearchFilters {
  text: string;
  length?: TripLength;
  moods: Mood[];
  creator?: string;
}

const emptyFilters: SearchFilters = { text: '', moods: [] };

interface SearchFilterState {
  filters: SearchFilters;
  hasFilters: boolean;
  updateFilters: (changes: Partial<SearchFilters>) => void;
  clearFilters: () => void;
}

/** Each navigation creates a new `params` object, and one with `regionName` starts a new search. */
export function useSearchFilters(params: { regionName?: string } | undefined): SearchFilterState {
  const [filters, setFilters] = useState(emptyFilters);
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.regionName !== undefined) setFilters({ ...emptyFilters, text: params.regionName });
  }

  return {
    filters,
    hasFilters: Boolean(filters.text || filters.length || filters.moods.length || filters.creator),
    updateFilters: (changes) => setFilters((current) => ({ ...current, ...changes })),
    clearFilters: () => setFilters(emptyFilters),
  };
}
