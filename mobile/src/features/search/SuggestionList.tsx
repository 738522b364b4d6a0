import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Suggestions } from '@/shared/api/types';
import { categoryLabels } from '@/shared/format/labels';
import { formatCount, joinDetails } from '@/shared/format/text';
import { CategoryTile } from '@/shared/ui/CategoryIcon';
import { ListRow } from '@/shared/ui/ListRow';
import { Picture } from '@/shared/ui/Picture';

interface SuggestionListProps {
  suggestions: Suggestions;
  onSelectRegion: (regionName: string) => void;
  onSelectPlace: (placeId: string) => void;
  onSelectCreator: (creatorName: string) => void;
}

export function SuggestionList({
  suggestions,
  onSelectRegion,
  onSelectPlace,
  onSelectCreator,
}: SuggestionListProps): ReactNode {
  return (
    <View
      role="group"
      aria-label="Suggestions"
      className="mx-gutter mb-2 border-b border-outline pb-2"
    >
      {suggestions.regions.map((region) => (
        <ListRow
          key={region.id}
          title={region.name}
          subtitle={joinDetails('Region', formatCount(region.videoCount, 'video'))}
          leading={
            <Picture
              source={region.coverUrl}
              placeholderIcon="map-outline"
              className="h-11 w-11 rounded-thumbnail"
            />
          }
          onPress={() => onSelectRegion(region.name)}
        />
      ))}
      {suggestions.places.map((place) => (
        <ListRow
          key={place.id}
          title={place.name}
          subtitle={joinDetails(categoryLabels[place.category], place.address)}
          leading={<CategoryTile category={place.category} />}
          onPress={() => onSelectPlace(place.id)}
        />
      ))}
      {suggestions.creators.map((creatorName) => (
        <ListRow
          key={creatorName}
          title={creatorName}
          subtitle="Creator"
          icon="videocam-outline"
          onPress={() => onSelectCreator(creatorName)}
        />
      ))}
    </View>
  );
}
