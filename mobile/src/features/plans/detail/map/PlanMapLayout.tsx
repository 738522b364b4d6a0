import { useRef, type ReactNode } from 'react';

import { getDayItems, isUsingDays } from '@/features/itinerary/days';
import { LocateButton } from '@/features/places/LocateButton';
import { PlacesMap } from '@/features/places/PlacesMap';
import type { MapPin, MapViewHandle } from '@/platform/map/types';
import type { Plan } from '@/shared/api/types';
import { categoryIcons } from '@/shared/format/labels';
import { getSurroundingCorners } from '@/shared/geo/viewport';
import { categoryColors } from '@/shared/theme/tokens';

import type { DayFilter } from '../dayFilter';
import { MapLayout, type MapLayoutProps } from './MapLayout';
import { simplifyPins } from './simplifyPins';

interface PlanMapLayoutProps extends Omit<MapLayoutProps, 'renderMap'> {
  plan: Plan;
  filter: DayFilter;
  selectedPlaceId: string | null;
  onPinPress: (placeId: string) => void;
}

/** A `MapLayout` that fits the places under `filter`. A chosen day also shows its route. */
export function PlanMapLayout({
  plan,
  filter,
  selectedPlaceId,
  onPinPress,
  mapSize,
  actions,
  children,
}: PlanMapLayoutProps): ReactNode {
  const mapRef = useRef<MapViewHandle>(null);
  const allPlaces = plan.items.map((item) => item.place);
  const places = filter === 'all' ? allPlaces : getDayItems(plan, filter).map((item) => item.place);
  // Rows are numbered within their day, so numbers would repeat on a map of all days.
  const isNumbered = filter !== 'all' || !isUsingDays(plan);
  const pins = places.map(({ id, name, category, lat, lng }, index): MapPin => ({
    id,
    lat,
    lng,
    label: name,
    color: categoryColors[category],
    isSelected: id === selectedPlaceId,
    ...(isNumbered ? { text: String(index + 1) } : { icon: categoryIcons[category] }),
  }));

  return (
    <MapLayout
      mapSize={mapSize}
      // The camera keeps pins clear of this row, so the button cannot cover one here.
      actions={
        <>
          <LocateButton
            onLocate={(point) => mapRef.current?.fitPoints(getSurroundingCorners(point))}
          />
          {actions}
        </>
      }
      renderMap={(insets) => (
        <PlacesMap
          ref={mapRef}
          label="Plan map"
          pins={mapSize === 'header' ? simplifyPins(pins) : pins}
          fittedPoints={places.length > 0 ? places : allPlaces}
          route={typeof filter === 'number' ? places : undefined}
          insets={insets}
          hasLocateButton={false}
          onPinPress={onPinPress}
        />
      )}
    >
      {children}
    </MapLayout>
  );
}
