import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlacesMap } from '@/features/places/PlacesMap';
import type { MapPin } from '@/platform/map/types';
import { useIsOffline } from '@/shared/sync/useSyncStatus';
import { categoryColors, floatingShadow } from '@/shared/theme/tokens';

import { getFirstAppearances, type TimelineEntry } from './timeline';

const ROW_MARGIN = 10;
/** The height of a row with a note. It is constant, so that the map stays still between rows. */
const RESERVED_ROW_HEIGHT = 80;

interface TimelineMapProps {
  timeline: TimelineEntry[];
  activeIndex: number;
  onSelect: (entry: TimelineEntry) => void;
  /** The row that floats over the map. */
  children: ReactNode;
}

export function TimelineMap({
  timeline,
  activeIndex,
  onSelect,
  children,
}: TimelineMapProps): ReactNode {
  const bottom = useSafeAreaInsets().bottom + ROW_MARGIN;
  const rowHeight = RESERVED_ROW_HEIGHT * Math.min(useWindowDimensions().fontScale, 2);
  const isOffline = useIsOffline();
  const places = timeline.map(({ place }) => place);
  const pins = getFirstAppearances(timeline).map(({ place, pinNumber }): MapPin => ({
    id: place.id,
    lat: place.lat,
    lng: place.lng,
    label: `Pin ${pinNumber}: ${place.name}`,
    text: String(pinNumber),
    color: categoryColors[place.category],
    isSelected: place.id === timeline[activeIndex]?.place.id,
  }));

  /** Repeated presses on one pin step through the appearances of its place. */
  function handlePinPress(placeId: string): void {
    const appearances = timeline.filter(({ place }) => place.id === placeId);
    const nextIndex = appearances.findIndex(({ index }) => index === activeIndex) + 1;
    const entry = appearances[nextIndex % appearances.length];
    if (entry) onSelect(entry);
  }

  return (
    <View className="flex-1">
      <PlacesMap
        // The offline banner and notice take part of the map's space, so it must fit again.
        key={String(isOffline)}
        label="Map of this video’s places"
        pins={pins}
        fittedPoints={places}
        route={places}
        insets={{ top: 0, bottom: bottom + rowHeight }}
        onPinPress={handlePinPress}
      />
      <View className="absolute inset-x-2.5 rounded-row" style={{ ...floatingShadow, bottom }}>
        {children}
      </View>
    </View>
  );
}
