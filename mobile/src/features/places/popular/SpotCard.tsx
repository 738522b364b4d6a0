import type { ReactNode } from 'react';
import { View } from 'react-native';

import { categoryLabels } from '@/shared/format/labels';
import { joinDetails } from '@/shared/format/text';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

import { usePlaceDetail } from '../queries';
import { SpotActions } from '../SpotActions';
import { formatSpotOverline } from '../spotText';
import { SpotVideos } from '../SpotVideos';
import { MapCard } from './MapCard';
import type { SpotCluster } from './spotClusters';

interface SpotCardProps {
  cluster: SpotCluster;
  onShowNearby: () => void;
  onClose: () => void;
}

export function SpotCard({ cluster, onShowNearby, onClose }: SpotCardProps): ReactNode {
  const { place } = cluster.spot;
  const nearbyCount = cluster.nearbySpots.length;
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
      <SpotVideos
        placeId={place.id}
        action={
          nearbyCount > 0 && (
            <TextButton
              icon="scan-outline"
              label={`${nearbyCount} nearby`}
              aria-label={`Zoom to ${nearbyCount} nearby`}
              onPress={onShowNearby}
            />
          )
        }
      />
    </MapCard>
  );
}
