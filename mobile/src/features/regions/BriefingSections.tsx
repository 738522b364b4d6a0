import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VideoCard } from '@/features/videos/VideoCard';
import type { RootScreenProps } from '@/navigation/routes';
import type { RegionBriefing } from '@/shared/api/types';
import { CardRow } from '@/shared/ui/CardRow';
import { EmptyState } from '@/shared/ui/EmptyState';
import { SectionHeader } from '@/shared/ui/SectionHeader';

import { Attractions } from './Attractions';

export function BriefingSections({ briefing }: { briefing: RegionBriefing }): ReactNode {
  const navigation = useNavigation<RootScreenProps<'RegionBriefing'>['navigation']>();
  const { bbox, name, videos, attractions } = briefing;

  function searchVideos(): void {
    navigation.popTo('Tabs', { screen: 'Search', params: { regionName: name } });
  }

  function openMap(): void {
    navigation.navigate('PopularSpots', { bbox });
  }

  if (videos.length === 0 && attractions.length === 0) {
    return (
      <EmptyState
        title="Nothing here yet"
        message={`Our editors are still collecting videos and places in ${name}.`}
        action={{ label: 'See popular spots', onPress: () => navigation.navigate('PopularSpots') }}
      />
    );
  }

  return (
    <View className="gap-3 pt-3">
      {videos.length > 0 && (
        <View>
          <SectionHeader
            title="Popular videos"
            action={{ label: 'See all', onPress: searchVideos }}
          />
          <CardRow>
            {videos.map((video) => (
              <VideoCard key={video.id} video={video} size="compact" />
            ))}
          </CardRow>
        </View>
      )}
      {attractions.length > 0 && (
        <View>
          <SectionHeader title="Attractions" action={{ label: 'On the map', onPress: openMap }} />
          <Attractions attractions={attractions} />
        </View>
      )}
    </View>
  );
}
