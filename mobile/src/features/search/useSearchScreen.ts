import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { VideoFilters } from '@/features/videos/queries';
import { parseYouTubeLink, type YouTubeLink } from '@/features/videos/youTubeLink';
import type { TabParams } from '@/navigation/routes';
import type { Suggestions } from '@/shared/api/types';
import { useDebouncedValue } from '@/shared/ui/useDebouncedValue';

import { useRecentSearches } from './useRecentSearches';
import { useSearchFilters, type SearchFilters } from './useSearchFilters';
import { useSuggestions } from './useSuggestions';

const DEBOUNCE_MS = 200;

interface SearchScreenState {
  filters: SearchFilters;
  hasFilters: boolean;
  videoFilters: VideoFilters;
  /** The YouTube link in the search text, which replaces the results. */
  link: YouTubeLink | null;
  /** Shown while the user types, and afterwards if the text names no region. */
  suggestions: Suggestions | null;
  /** Empty unless the field is focused and blank. */
  recentSearches: string[];
  startTyping: () => void;
  changeText: (text: string) => void;
  submitText: (text: string) => void;
  applyFilters: (changes: Partial<SearchFilters>) => void;
  clearFilters: () => void;
  clearRecentSearches: () => void;
}

export function useSearchScreen(params: TabParams['Search']): SearchScreenState {
  const { filters, hasFilters, updateFilters, clearFilters } = useSearchFilters(params);
  const { recentSearches, addRecentSearch, clearRecentSearches } = useRecentSearches();
  const [isTyping, setIsTyping] = useState(false);

  const link = parseYouTubeLink(filters.text);
  const regionText = link ? '' : filters.text.trim();
  const debouncedText = useDebouncedValue(regionText, DEBOUNCE_MS);
  const region = isTyping && regionText !== '' ? debouncedText : regionText;
  const suggestions = useSuggestions(region);

  function stopTyping(): void {
    setIsTyping(false);
    Keyboard.dismiss();
  }

  function applyFilters(changes: Partial<SearchFilters>): void {
    updateFilters(changes);
    stopTyping();
  }

  function submitText(text: string): void {
    applyFilters({ text });
    if (text.trim() !== '' && !link) addRecentSearch(text.trim());
  }

  const { length, moods, creator } = filters;
  return {
    filters,
    hasFilters,
    videoFilters: { region: region || undefined, length, moods, creator },
    link,
    suggestions: isTyping || suggestions?.regions.length === 0 ? suggestions : null,
    recentSearches: isTyping && filters.text === '' ? recentSearches : [],
    startTyping: () => setIsTyping(true),
    changeText: (text) => {
      updateFilters({ text });
      setIsTyping(true);
    },
    submitText,
    applyFilters,
    clearFilters: () => {
      clearFilters();
      stopTyping();
    },
    clearRecentSearches,
  };
}
