/** Returns the AsyncStorage key of a user's recent searches, which sign-out deletes. */
export function getRecentSearchesKey(userId: string): string {
  return `recentSearches/${userId}`;
}
