import { useRef, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import type { MapViewHandle, MapViewProps } from '@/platform/map/types';
import { useServices } from '@/platform/services';
import { getSurroundingCorners } from '@/shared/geo/viewport';
import { useSyncEngine } from '@/shared/sync/useSyncEngine';
import { useIsOffline } from '@/shared/sync/useSyncStatus';

import { LocateButton } from './LocateButton';
import { MapNotice } from './MapNotice';
import { useUserLocation } from './useUserLocation';

const CONTROL_MARGIN = 10;
const NOTICE_HEIGHT = 44;

interface PlacesMapProps extends Omit<MapViewProps, 'ref' | 'userLocation'> {
  ref?: RefObject<MapViewHandle | null>;
  hasLocateButton?: boolean;
}

/** The map with the user's location and the offline notice. With no `fittedPoints` it centres on the user. */
export function PlacesMap({
  ref,
  fittedPoints,
  insets = { top: 0, bottom: 0 },
  hasLocateButton = true,
  ...mapProps
}: PlacesMapProps): ReactNode {
  const { MapView } = useServices();
  const { userLocation } = useUserLocation();
  const syncEngine = useSyncEngine();
  const isOffline = useIsOffline();
  const ownRef = useRef<MapViewHandle>(null);
  const mapRef = ref ?? ownRef;

  const isCenteredOnUser = fittedPoints.length === 0 && userLocation !== null;
  const bottom = insets.bottom + CONTROL_MARGIN;
  return (
    <View className="flex-1">
      <MapView
        {...mapProps}
        ref={mapRef}
        fittedPoints={isCenteredOnUser ? getSurroundingCorners(userLocation) : fittedPoints}
        insets={isOffline ? { ...insets, bottom: bottom + NOTICE_HEIGHT } : insets}
        userLocation={userLocation}
      />
      {isOffline && (
        <View className="absolute left-3 max-w-[78%]" style={{ bottom }}>
          <MapNotice
            message="The map needs a connection."
            action={{ label: 'Retry', onPress: () => void syncEngine.synchronize() }}
          />
        </View>
      )}
      {hasLocateButton && (
        <View className="absolute right-3" style={{ bottom }}>
          <LocateButton
            onLocate={(point) => mapRef.current?.fitPoints(getSurroundingCorners(point))}
          />
        </View>
      )}
    </View>
  );
}
