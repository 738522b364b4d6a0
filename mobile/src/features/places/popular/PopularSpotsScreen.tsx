import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import type { MapViewHandle } from '@/platform/map/types';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { MapNotice } from '../MapNotice';
import { PlacesMap } from '../PlacesMap';
import { SpotsFooter } from './SpotsFooter';
import { SpotsHeader } from './SpotsHeader';
import { useSpotAreas } from './useSpotAreas';
import { useSpotMap } from './useSpotMap';

export function PopularSpotsScreen({ route }: RootScreenProps<'PopularSpots'>): ReactNode {
  const mapRef = useRef<MapViewHandle>(null);
  const spotMap = useSpotMap(mapRef);
  const { initialCorners, topRegion } = useSpotAreas(route.params?.bbox);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = useBottomPadding();

  return (
    <View className="flex-1 bg-background">
      <View
        className="absolute inset-x-0 top-0 z-10"
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <SpotsHeader
          selectedCategory={spotMap.category}
          onSelectCategory={spotMap.selectCategory}
        />
      </View>
      <PlacesMap
        {...spotMap.mapProps}
        ref={mapRef}
        label="Map of popular spots"
        fittedPoints={initialCorners}
        insets={{ top: headerHeight, bottom: footerHeight + bottomPadding }}
      />
      <View
        className="pointer-events-none absolute inset-x-0 items-center px-gutter pt-1"
        style={{ top: headerHeight }}
      >
        {spotMap.isLoading && <MapNotice message="Loading spots…" />}
        {spotMap.isTruncated && !spotMap.isLoading && (
          <MapNotice message="Zoom in for more spots" />
        )}
      </View>
      <View
        className="absolute inset-x-2"
        style={{ bottom: bottomPadding }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <SpotsFooter
          spotMap={spotMap}
          topRegionName={topRegion?.name}
          onShowTopRegion={() => mapRef.current?.fitPoints(topRegion?.corners ?? [])}
        />
      </View>
    </View>
  );
}
