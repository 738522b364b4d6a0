import type { ReactNode } from 'react';

import type { RootScreenProps } from '@/navigation/routes';
import { Screen } from '@/shared/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';
import { TopBar } from '@/shared/ui/TopBar';

import { ArticleError } from './ArticleError';
import { CardNewsReader } from './CardNewsReader';
import { CARD_INSET } from './CardPage';
import { useArticle } from './queries';

export function CardNewsScreen({ route }: RootScreenProps<'CardNews'>): ReactNode {
  const { data: article, error, refetch } = useArticle(route.params.articleId);

  if (article) {
    return (
      <Screen>
        <CardNewsReader article={article} />
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar />
      {error ? (
        <ArticleError error={error} onRetry={refetch} />
      ) : (
        <SkeletonGroup label="Loading cards">
          <Skeleton className="aspect-[2/3] rounded-sheet" style={{ margin: CARD_INSET }} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
