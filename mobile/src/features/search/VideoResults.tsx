import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useVideos, type VideoFilters } from '@/features/videos/queries';
import { VideoCard } from '@/features/videos/VideoCard';
import { getErrorMessage } from '@/shared/api/errorMessages';
import type { Video } from '@/shared/api/types';
import { ErrorState } from '@/shared/ui/ErrorState';
import { loadNextPage } from '@/shared/ui/loadNextPage';
import { NextPageFooter } from '@/shared/ui/NextPageFooter';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { ResultsSkeleton } from './ResultsSkeleton';

function renderVideo({ item }: { item: Video }): ReactElement {
  return (
    <View className="px-gutter pb-5">
      <VideoCard video={item} size="large" />
    </View>
  );
}

interface VideoResultsProps {
  filters: VideoFilters;
  header: ReactElement;
  emptyState: ReactNode;
}

export function VideoResults({ filters, header, emptyState }: VideoResultsProps): ReactNode {
  const query = useVideos(filters);
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Video>>(null);
  useScrollToTop(listRef);

  // The search field stays on screen, so its text can change while the list is scrolled down.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters.region]);

  function renderStatus(): ReactNode {
    if (query.isPending) return <ResultsSkeleton />;
    if (query.isLoadingError) {
      return (
        <ErrorState
          title="Couldn’t load videos"
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      );
    }
    if (query.data.length === 0) return emptyState;
    return (
      <View className="px-gutter">
        <NextPageFooter query={query} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      keyExtractor={(video) => video.id}
      renderItem={renderVideo}
      ListHeaderComponent={header}
      ListFooterComponent={<View>{renderStatus()}</View>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
