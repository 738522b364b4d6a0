import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { getLocationIfGranted, promptForLocation } from '@/platform/location';
import type { LatLng } from '@/shared/geo/coordinates';
import { showToast } from '@/shared/ui/toast';

const userLocationQuery = queryOptions({
  queryKey: ['userLocation'],
  queryFn: getLocationIfGranted,
  networkMode: 'always',
  retry: false,
});

interface UserLocation {
  /** `null` until the permission is granted. Reading it never prompts. */
  userLocation: LatLng | null;
  isLocating: boolean;
  /** Prompts for the permission if necessary. On failure it shows why and returns `null`. */
  requestLocation: () => Promise<LatLng | null>;
}

export function useUserLocation(): UserLocation {
  const queryClient = useQueryClient();
  const { data: userLocation = null } = useQuery(userLocationQuery);
  const { mutateAsync, isPending } = useMutation({
    mutationFn: promptForLocation,
    networkMode: 'always',
    onSuccess(location) {
      queryClient.setQueryData(userLocationQuery.queryKey, location);
      if (location) return;
      showToast('Location is off for SeenThere.', {
        action: { label: 'Settings', onPress: () => void Linking.openSettings() },
      });
    },
    onError() {
      showToast('Couldn’t find your location.', {
        tone: 'error',
        description: 'Check that location services are on.',
      });
    },
  });
  return {
    userLocation,
    isLocating: isPending,
    requestLocation: () => mutateAsync().catch(() => null),
  };
}
