import type { ReactNode } from 'react';

import { getDayItems, isUsingDays } from '@/features/itinerary/days';
import { PlacesMap } from '@/features/places/PlacesMap';
import type { MapPin, MapViewProps } from '@/platform/map/types';
import type { Plan } from '@/shared/api/types';
import { categoryIcons } from '@/shared/format/labels';
import { categoryColors } from '@/shared/theme/tokens';

import type { DayFilter } from '../dayFilter';

interface PlanMapProps extends Pick<MapViewProps, 'insets' | 'onPinPress'> {
  plan: Plan;
  filter: DayFilter;
  selectedPlaceId: string | null;
}

/** Fits the places under `filter`. A chosen day also shows its route. */
export function PlanMap({ plan, filter, selectedPlaceId, ...mapProps }: PlanMapProps): ReactNode {
  const items = filter === 'all' ? plan.items : getDayItems(plan, filter);
  const places = items.map((item) => item.place);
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
    <PlacesMap
      label="Plan map"
      pins={pins}
      fittedPoints={places}
      route={typeof filter === 'number' ? places : undefined}
      {...mapProps}
    />
  );
}
