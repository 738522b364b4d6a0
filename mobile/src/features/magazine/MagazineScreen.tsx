import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { getErrorMessage } from '@/shared/api/errorMessages';
import type { ArticleKind } from '@/shared/api/types';
import { Chip, ChipRow } from '@/shared/ui/Chip';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Headline } from '@/shared/ui/Headline';
import { loadNextPage } from '@/shared/ui/loadNextPage';
import { NextPageFooter } from '@/shared/ui/NextPageFooter';
import { Screen } from '@/shared/ui/Screen';
import { SkeletonGroup } from '@/shared/ui/Skeleton';
import { TopBar } from '@/shared/ui/TopBar';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';

import { ArticleCard, ArticleCardSkeleton } from './ArticleCard';
import { useArticles } from './queries';

const filters = [
  { label: 'All', kind: undefined },
  { label: 'Articles', kind: 'article' },
  { label: 'Card news', kind: 'cardnews' },
] as const;

export function MagazineScreen({ navigation }: RootScreenProps<'Magazine'>): ReactNode {
  const [selectedKind, setSelectedKind] = useState<ArticleKind>();
  const query = useArticles(selectedKind);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useBottomPadding();

  function renderPlaceholder(): ReactElement {
    if (query.isPending) {
      return (
        <SkeletonGroup label="Loading stories" className="gap-6 px-gutter py-3">
          <ArticleCardSkeleton size="large" />
          <ArticleCardSkeleton size="large" />
        </SkeletonGroup>
      );
    }
    if (query.error) {
      return (
        <ErrorState
          title="Couldn’t load the magazine"
          message={getErrorMessage(query.error)}
          onRetry={query.refetch}
        />
      );
    }
    return (
      <EmptyState
        title="No stories yet"
        message="New ones appear here as soon as they’re published."
        sceneNames={['palaceAutumn', 'hanokBlossom', 'nightMarket']}
        action={
          selectedKind
            ? { label: 'Show all stories', onPress: () => setSelectedKind(undefined) }
            : {
                label: 'Find videos',
                icon: 'search',
                onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
              }
        }
      />
    );
  }

  const header = (
    <>
      <Headline overline="Magazine" title="Read, then" emphasis="go." className="px-gutter pb-2" />
      <ChipRow label="Kind of story">
        {filters.map(({ label, kind }) => (
          <Chip
            key={label}
            label={label}
            isSelected={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen>
      <TopBar />
      <FlashList
        data={query.data}
        keyExtractor={(article) => article.id}
        renderItem={({ item }) => (
          <View className="px-gutter py-3">
            <ArticleCard article={item} size="large" />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <View className="px-gutter">
            <NextPageFooter query={query} />
          </View>
        }
        // By default, the list would scroll to follow an item that a filter change moves.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        refreshControl={refreshControl}
        onEndReached={() => loadNextPage(query)}
      />
    </Screen>
  );
}
