import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getRecentSearchesKey } from '@/shared/session/recentSearchesKey';
import { useCurrentUser } from '@/shared/session/useSession';

const MAX_RECENT_SEARCHES = 5;

interface RecentSearches {
  /** Newest first. */
  recentSearches: string[];
  addRecentSearch: (text: string) => void;
  clearRecentSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const queryClient = useQueryClient();
  const storageKey = getRecentSearchesKey(useCurrentUser().id);
  const { data: recentSearches = [] } = useQuery<string[]>({
    queryKey: [storageKey],
    queryFn: async () => JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]'),
    staleTime: Infinity,
  });

  function saveSearches(searches: string[]): void {
    queryClient.setQueryData([storageKey], searches);
    void AsyncStorage.setItem(storageKey, JSON.stringify(searches));
  }

  function addRecentSearch(text: string): void {
    const others = recentSearches.filter((other) => other.toLowerCase() !== text.toLowerCase());
    saveSearches([text, ...others].slice(0, MAX_RECENT_SEARCHES));
  }

  return { recentSearches, addRecentSearch, clearRecentSearches: () => saveSearches([]) };
}
