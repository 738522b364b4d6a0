import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlaceSummary } from '@/shared/api/types';
import { categoryLabels } from '@/shared/format/labels';
import { joinDetails } from '@/shared/format/text';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import { usePlaceDetail } from '../queries';
import { SpotActions } from '../SpotActions';
import { formatSpotOverline } from '../spotText';
import { SpotVideos } from '../SpotVideos';
import { MapCard } from './MapCard';

interface SpotCardProps {
  place: PlaceSummary;
  onClose: () => void;
}

export function SpotCard({ place, onClose }: SpotCardProps): ReactNode {
  const { data: detail } = usePlaceDetail(place.id);
  const subtitle = joinDetails(place.localName, place.address);
  return (
    <MapCard footer={<SpotActions place={place} appearance={detail?.videos[0]} />}>
      <View className="mb-3 flex-row">
        <View className="flex-1">
          <Text variant="overline" numberOfLines={1}>
            {detail ? formatSpotOverline(detail) : categoryLabels[place.category]}
          </Text>
          <Text role="heading" variant="title" numberOfLines={2}>
            {place.name}
          </Text>
          {subtitle ? (
            <Text variant="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="close"
          label="Close spot card"
          color="subtle-foreground"
          onPress={onClose}
          className="-mr-3 -mt-3"
        />
      </View>
      <SpotVideos placeId={place.id} />
    </MapCard>
  );
}
