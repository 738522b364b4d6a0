import { useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapViewHandle, MapViewProps } from '@/platform/map/types';
import type { Category, PopularSpot } from '@/shared/api/types';
import type { Bounds } from '@/shared/geo/coordinates';
import { containsPoint } from '@/shared/geo/viewport';

import { usePopularSpots } from '../queries';
import { useUserLocation } from '../useUserLocation';
import { getRequestBounds } from './requestBounds';
import { clusterSpots, getClusterScale, type SpotCluster } from './spotClusters';
import { createSpotPin } from './spotPin';

export interface SpotMap {
  mapProps: Pick<MapViewProps, 'pins' | 'onPinPress' | 'onPress' | 'onBoundsChange'>;
  category: Category | undefined;
  selectCategory: (category: Category | undefined) => void;
  selectedCluster: SpotCluster | undefined;
  zoomToSelection: () => void;
  clearSelection: () => void;
  isLoading: boolean;
  isViewportEmpty: boolean;
  isUserInViewport: boolean;
  /** The area has more spots than the map shows. */
  isTruncated: boolean;
  error: Error | null;
  retry: () => void;
}

export function useSpotMap(mapRef: RefObject<MapViewHandle | null>): SpotMap {
  const { width } = useWindowDimensions();
  const { userLocation } = useUserLocation();
  const [viewport, setViewport] = useState<Bounds | null>(null);
  const [category, setCategory] = useState<Category>();
  const [selectedSpot, setSelectedSpot] = useState<PopularSpot>();
  const query = usePopularSpots(viewport && getRequestBounds(viewport), category);

  const spots = query.data?.results ?? [];
  // The selected spot keeps its own pin at every zoom.
  const orderedSpots = selectedSpot
    ? [selectedSpot, ...spots.filter(({ placeId }) => placeId !== selectedSpot.placeId)]
    : spots;
  const clusters = viewport ? clusterSpots(orderedSpots, getClusterScale(viewport, width)) : [];
  const selectedCluster = clusters.find(({ spot }) => spot === selectedSpot);
  const pins = clusters.map((cluster) => ({
    ...createSpotPin(cluster),
    isSelected: cluster === selectedCluster,
  }));

  function clearSelection(): void {
    setSelectedSpot(undefined);
  }

  function zoomToSelection(): void {
    if (!selectedCluster) return;
    const { spot, nearbySpots } = selectedCluster;
    mapRef.current?.fitPoints([spot, ...nearbySpots].map(({ place }) => place));
    clearSelection();
  }

  const hasVisibleSpot =
    viewport !== null && spots.some(({ place }) => containsPoint(viewport, place));
  const isAwaitingSpots = query.isPending || query.isPlaceholderData;
  return {
    mapProps: {
      pins,
      onPinPress: (pinId) => setSelectedSpot(orderedSpots.find(({ placeId }) => placeId === pinId)),
      onPress: clearSelection,
      onBoundsChange: setViewport,
    },
    category,
    selectCategory(nextCategory) {
      setCategory(nextCategory);
      clearSelection();
    },
    selectedCluster,
    zoomToSelection,
    clearSelection,
    isLoading: isAwaitingSpots && !hasVisibleSpot,
    isViewportEmpty: !isAwaitingSpots && !hasVisibleSpot && query.data?.next === null,
    isUserInViewport:
      viewport !== null && userLocation !== null && containsPoint(viewport, userLocation),
    isTruncated: Boolean(query.data?.next),
    error: query.data ? null : query.error,
    retry: () => void query.refetch(),
  };
}
