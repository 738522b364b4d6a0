import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import type { MapsApp } from './mapLinks';

const STORAGE_KEY = 'preferredMapsApp';

const preferredMapsAppQuery = queryOptions({
  queryKey: [STORAGE_KEY],
  queryFn: () => AsyncStorage.getItem(STORAGE_KEY) as Promise<MapsApp | null>,
  networkMode: 'always',
  staleTime: Infinity,
});

interface PreferredMapsApp {
  /** `null` asks the user on the next "Open in maps". */
  mapsApp: MapsApp | null;
  setMapsApp: (app: MapsApp | null) => void;
}

/** The preference belongs to the phone and not the account, since it depends on the installed apps. */
export function usePreferredMapsApp(): PreferredMapsApp {
  const queryClient = useQueryClient();
  const { data: mapsApp = null } = useQuery(preferredMapsAppQuery);

  function setMapsApp(app: MapsApp | null): void {
    queryClient.setQueryData(preferredMapsAppQuery.queryKey, app);
    void (app ? AsyncStorage.setItem(STORAGE_KEY, app) : AsyncStorage.removeItem(STORAGE_KEY));
  }

  return { mapsApp, setMapsApp };
}
