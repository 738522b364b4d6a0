import type { ReactNode } from 'react';

import type { LatLng } from '@/shared/geo/coordinates';
import { IconButton } from '@/shared/ui/IconButton';

import { useUserLocation } from './useUserLocation';

interface LocateButtonProps {
  onLocate: (point: LatLng) => void;
  className?: string;
}

export function LocateButton({ onLocate, className }: LocateButtonProps): ReactNode {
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
      className={className}
    />
  );
}
