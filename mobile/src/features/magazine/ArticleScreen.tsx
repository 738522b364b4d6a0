import type { ReactNode } from 'react';

import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import type { RootScreenProps } from '@/navigation/routes';
import { useServices } from '@/platform/services';
import type { Article } from '@/shared/api/types';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { showToast } from '@/shared/ui/toast';
import { TopBar } from '@/shared/ui/TopBar';

import { ArticleError } from './ArticleError';
import { ArticlePage, ArticlePageSkeleton } from './ArticlePage';
import { useArticle } from './queries';

export function ArticleScreen({ route }: RootScreenProps<'Article'>): ReactNode {
  const { shareText } = useServices();
  const { data: article, error, refetch } = useArticle(route.params.articleId);

  function shareArticle({ title, bodyUrl }: Article): void {
    shareText(`${title}\n${bodyUrl}`).catch(() => {
      showToast('Couldn’t share this story.', { tone: 'error' });
    });
  }

  if (!article?.bodyUrl) {
    return (
      <Screen>
        <TopBar />
        {error ? <ArticleError error={error} onRetry={refetch} /> : <ArticlePageSkeleton />}
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar>
        <IconButton icon="share-outline" label="Share" onPress={() => shareArticle(article)} />
        <BookmarkButton article={article} />
      </TopBar>
      <ArticlePage url={article.bodyUrl} title={article.title} />
    </Screen>
  );
}
