import type { ReactNode } from 'react';

import type { LatLng } from '@/shared/geo/coordinates';
import { IconButton } from '@/shared/ui/IconButton';

import { useUserLocation } from './useUserLocation';

export function LocateButton({ onLocate }: { onLocate: (point: LatLng) => void }): ReactNode {
  const { isLocating, requestLocation } = useUserLocation();

  async function locateUser(): Promise<void> {
    const point = await requestLocation();
    if (point) onLocate(point);
  }

  return (
    <IconButton
      icon="locate-outline"
      label="Show my location"
      variant="floating"
      isDisabled={isLocating}
      onPress={() => void locateUser()}
    />
  );
}
