import type { ReactNode } from 'react';

import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import type { RootScreenProps } from '@/navigation/routes';
import type { Article } from '@/shared/api/types';
import { IconButton } from '@/shared/ui/IconButton';
import { Screen } from '@/shared/ui/Screen';
import { TopBar } from '@/shared/ui/TopBar';
import { useShareText } from '@/shared/ui/useShareText';

import { ArticleError } from './ArticleError';
import { ArticlePage, ArticlePageSkeleton } from './ArticlePage';
import { useArticle } from './queries';

export function ArticleScreen({ route }: RootScreenProps<'Article'>): ReactNode {
  const shareText = useShareText();
  const { data: article, error, refetch } = useArticle(route.params.articleId);

  function shareArticle({ title, bodyUrl }: Article): void {
    void shareText({ message: `${title}\n${bodyUrl}`, fallbackNotice: 'Link copied' });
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
