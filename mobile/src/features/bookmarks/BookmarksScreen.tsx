import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';

import type { TabScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/errorMessages';
import type { Bookmark } from '@/shared/api/types';
import { Chip, ChipRow } from '@/shared/ui/Chip';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Headline } from '@/shared/ui/Headline';
import { Screen } from '@/shared/ui/Screen';
import { SkeletonGroup } from '@/shared/ui/Skeleton';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { BookmarkRow, BookmarkRowSkeleton } from './BookmarkRow';
import { useBookmarkList } from './useBookmarkList';

const filters = [
  { label: 'All', targetType: null },
  { label: 'Videos', targetType: 'video' },
  { label: 'Magazine', targetType: 'article' },
] as const;

export function BookmarksScreen({ navigation }: TabScreenProps<'Bookmarks'>): ReactNode {
  const list = useBookmarkList();
  const refreshControl = useRefreshControl(list.refetch);
  const listRef = useRef<FlashListRef<Bookmark>>(null);
  useScrollToTop(listRef);
  const isLoading = !list.data && !list.error;

  function renderPlaceholder(): ReactElement {
    if (isLoading) {
      return (
        <SkeletonGroup label="Loading bookmarks">
          {[0, 1, 2, 3].map((index) => (
            <BookmarkRowSkeleton key={index} />
          ))}
        </SkeletonGroup>
      );
    }
    if (list.error) {
      return (
        <ErrorState
          title="Couldn’t load bookmarks"
          message={getErrorMessage(list.error)}
          onRetry={list.refetch}
        />
      );
    }
    if (list.totalCount > 0 && list.targetType === 'article') {
      return (
        <EmptyState
          title="No stories saved"
          message="Bookmark an article or card news to come back to it."
          sceneNames={['palaceAutumn', 'hanokBlossom', 'nightMarket']}
          action={{ label: 'Open the magazine', onPress: () => navigation.navigate('Magazine') }}
        />
      );
    }
    return (
      <EmptyState
        title={list.totalCount > 0 ? 'No videos saved' : 'No bookmarks yet'}
        message="Bookmark a video to keep its places with you, even offline."
        sceneNames={['hillsideVillage', 'seasideCafe', 'tombsMoonlight']}
        action={{
          label: 'Find videos',
          icon: 'search',
          onPress: () => navigation.navigate('Search'),
        }}
      />
    );
  }

  const header = (
    <>
      <Headline
        overline={list.totalCount > 0 ? `${list.totalCount} saved` : 'Saved for later'}
        title="Your"
        emphasis="bookmarks"
        className="px-gutter pb-2 pt-3"
      />
      {(isLoading || list.totalCount > 0) && (
        <ChipRow label="Kind of bookmark">
          {filters.map(({ label, targetType }) => (
            <Chip
              key={label}
              label={label}
              isSelected={list.targetType === targetType}
              onPress={() => list.setTargetType(targetType)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={list.data}
        keyExtractor={(bookmark) => bookmark.targetId}
        renderItem={({ item }) => (
          // The key keeps a recycled cell from inheriting a removed row's swipe offset.
          <BookmarkRow
            key={item.targetId}
            bookmark={item}
            onOpen={() => list.openBookmark(item)}
            onRemove={() => list.removeBookmark(item)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        // By default, a new bookmark would be inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: 12 }}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
