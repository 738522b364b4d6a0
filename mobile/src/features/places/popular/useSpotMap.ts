import { useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapViewHandle, MapViewProps } from '@/platform/map/types';
import type { Category, PopularSpot } from '@/shared/api/types';
import type { Bounds } from '@/shared/geo/coordinates';
import { containsPoint } from '@/shared/geo/viewport';

import { usePopularSpots } from '../queries';
import { useUserLocation } from '../useUserLocation';
import { getRequestBounds } from './requestBounds';
import { clusterSpots, createSpotPin, getZoom } from './spotPins';

export interface SpotMap {
  mapProps: Pick<MapViewProps, 'pins' | 'onPinPress' | 'onPress' | 'onBoundsChange'>;
  category: Category | undefined;
  selectCategory: (category: Category | undefined) => void;
  selectedSpot: PopularSpot | undefined;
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
  const otherSpots = spots.filter((spot) => spot.placeId !== selectedSpot?.placeId);
  const otherPins = clusterSpots(otherSpots, viewport ? getZoom(viewport, width) : 0);
  const pins = selectedSpot
    ? [...otherPins, { ...createSpotPin(selectedSpot), isSelected: true }]
    : otherPins;

  function clearSelection(): void {
    setSelectedSpot(undefined);
  }

  function handlePinPress(pinId: string): void {
    const pin = otherPins.find(({ id }) => id === pinId);
    if (!pin) return;
    if (pin.places.length > 1) mapRef.current?.fitPoints(pin.places);
    else setSelectedSpot(spots.find((spot) => spot.placeId === pinId));
  }

  const hasVisibleSpot =
    viewport !== null && spots.some(({ place }) => containsPoint(viewport, place));
  const isAwaitingSpots = query.isPending || query.isPlaceholderData;
  return {
    mapProps: {
      pins,
      onPinPress: handlePinPress,
      onPress: clearSelection,
      onBoundsChange: setViewport,
    },
    category,
    selectCategory(nextCategory) {
      setCategory(nextCategory);
      clearSelection();
    },
    selectedSpot,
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
