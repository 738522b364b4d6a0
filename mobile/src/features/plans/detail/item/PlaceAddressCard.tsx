import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenInMaps } from '@/features/places/useOpenInMaps';
import type { PlaceSummary } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

export function PlaceAddressCard({ place }: { place: PlaceSummary }): ReactNode {
  const navigation = useNavigation();
  const { openInMaps, mapsSheet } = useOpenInMaps();
  return (
    <View className="mb-2 rounded-card border border-outline bg-card p-4">
      {place.localName !== '' && (
        <Text selectable variant="rowTitle">
          {place.localName}
        </Text>
      )}
      <Text selectable color="subtle-foreground">
        {place.address || 'A pin on the map, with no address'}
      </Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button
          label="Open in maps"
          icon="navigate"
          size="small"
          onPress={() => openInMaps(place)}
          className="grow"
        />
        <Button
          label="Show to driver"
          icon="car-outline"
          size="small"
          variant="secondary"
          onPress={() => navigation.navigate('DriverCard', { place })}
          className="grow"
        />
      </View>
      {mapsSheet}
    </View>
  );
}
