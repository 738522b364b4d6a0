import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { NextTripCard } from '@/features/itinerary/NextTripCard';
import { ArticleCard, ArticleCardSkeleton } from '@/features/magazine/ArticleCard';
import { RegionCard, RegionCardSkeleton } from '@/features/regions/RegionCard';
import { VideoCard } from '@/features/videos/VideoCard';
import { VideoCardSkeleton } from '@/features/videos/VideoCardSkeleton';
import type { TabScreenProps } from '@/navigation/routes';
import { isConnectionError } from '@/shared/api/apiError';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Screen } from '@/shared/ui/Screen';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { HomeHeader } from './HomeHeader';
import { HomeSection } from './HomeSection';
import { Shortcuts } from './Shortcuts';
import { useHomeFeed } from './useHomeFeed';

function getFeedErrorMessage(error: Error): string {
  return isConnectionError(error)
    ? 'Trip ideas need a connection. Your plans and bookmarks are still available.'
    : getErrorMessage(error);
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { regions, articles, videos, error, isEmpty, refetch } = useHomeFeed();
  const refreshControl = useRefreshControl(refetch);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const isCatalogReachable = videos.isLoading || videos.items !== undefined;

  return (
    <Screen>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerClassName="grow gap-3 pb-6 pt-3"
      >
        <HomeHeader />
        <NextTripCard />
        <HomeSection
          title="Popular regions"
          section={regions}
          direction="row"
          cardSkeleton={<RegionCardSkeleton />}
          renderCard={(region) => <RegionCard region={region} />}
        />
        {isCatalogReachable && <Shortcuts />}
        <HomeSection
          title="Magazine"
          section={articles}
          direction="row"
          cardSkeleton={<ArticleCardSkeleton size="compact" />}
          renderCard={(article) => <ArticleCard article={article} size="compact" />}
          onSeeAll={() => navigation.navigate('Magazine')}
        />
        <HomeSection
          title="Popular videos"
          section={videos}
          direction="column"
          cardSkeleton={<VideoCardSkeleton size="large" />}
          renderCard={(video) => <VideoCard video={video} size="large" />}
          onSeeAll={() => navigation.navigate('Search', { regionName: '' })}
        />
        {error && (
          <ErrorState
            title="Couldn’t load ideas"
            message={getFeedErrorMessage(error)}
            onRetry={refetch}
          />
        )}
        {isEmpty && (
          <EmptyState
            title="No videos yet"
            message="The first travel videos are on their way, and you can already start a plan."
            action={{ label: 'Start a plan', onPress: () => navigation.navigate('CreatePlan') }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}
