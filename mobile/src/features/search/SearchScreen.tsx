import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

import { SpotSheet } from '@/features/places/SpotSheet';
import type { TabScreenProps } from '@/navigation/routes';
import { MAX_QUERY_LENGTH } from '@/shared/api/limits';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { SearchField } from '@/shared/ui/SearchField';
import { TextButton } from '@/shared/ui/TextButton';

import { FilterChips } from './FilterChips';
import { LinkLookup } from './LinkLookup';
import { ListHeading } from './ListHeading';
import { RecentSearchList } from './RecentSearchList';
import { SuggestionList } from './SuggestionList';
import { useSearchScreen } from './useSearchScreen';
import { VideoResults } from './VideoResults';

export function SearchScreen({ route: { params } }: TabScreenProps<'Search'>): ReactNode {
  const search = useSearchScreen(params);
  const { filters, hasFilters, link, suggestions, applyFilters, clearFilters, submitText } = search;
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (params?.shouldFocus) inputRef.current?.focus();
  }, [params]);

  const header = (
    <View>
      <RecentSearchList
        searches={search.recentSearches}
        onSelect={submitText}
        onClear={search.clearRecentSearches}
      />
      {suggestions && (
        <SuggestionList
          suggestions={suggestions}
          onSelectRegion={submitText}
          onSelectPlace={setSelectedPlaceId}
          onSelectCreator={(creator) => applyFilters({ creator, text: '' })}
        />
      )}
      <FilterChips filters={filters} onChange={applyFilters} />
      <ListHeading title="Most popular first">
        {hasFilters && <TextButton label="Clear filters" onPress={clearFilters} />}
      </ListHeading>
    </View>
  );
  const emptyState = hasFilters ? (
    <EmptyState
      title="Nothing here yet"
      message="No videos match; try fewer filters."
      sceneNames={['noodleTable', 'hillsideVillage', 'palaceAutumn']}
      action={{ label: 'Show all videos', onPress: clearFilters }}
    />
  ) : (
    <EmptyState title="No videos yet" message="The first travel videos are on their way." />
  );

  return (
    <Screen>
      <View className="px-gutter py-2">
        <SearchField
          ref={inputRef}
          label="Search videos"
          placeholder="Region, place or YouTube link"
          maxLength={MAX_QUERY_LENGTH}
          value={filters.text}
          onFocus={search.startTyping}
          onChangeText={search.changeText}
          onSubmitEditing={() => submitText(filters.text)}
        />
      </View>
      {link ? (
        <LinkLookup link={link} onFinish={clearFilters} />
      ) : (
        <VideoResults filters={search.videoFilters} header={header} emptyState={emptyState} />
      )}
      {selectedPlaceId !== null && (
        <SpotSheet placeId={selectedPlaceId} onClose={() => setSelectedPlaceId(null)} />
      )}
    </Screen>
  );
}
