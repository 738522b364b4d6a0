import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinDetails } from '@/shared/format/text';
import { Sheet } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';

import { usePlaceDetail } from './queries';
import { SpotActions } from './SpotActions';
import { formatSpotOverline } from './spotText';
import { SpotVideos } from './SpotVideos';

interface SpotSheetProps {
  placeId: string;
  onClose: () => void;
}

export function SpotSheet({ placeId, onClose }: SpotSheetProps): ReactNode {
  const { data: place } = usePlaceDetail(placeId);
  const subtitle = place && joinDetails(place.localName, place.address);
  return (
    <Sheet
      overline={place && formatSpotOverline(place)}
      title={place?.name ?? 'Place'}
      onClose={onClose}
    >
      <View className="gap-4">
        {subtitle ? (
          <Text variant="secondary" className="-mt-2.5">
            {subtitle}
          </Text>
        ) : null}
        <SpotVideos placeId={placeId} />
        {place && <SpotActions place={place} appearance={place.videos[0]} />}
      </View>
    </Sheet>
  );
}
