import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import type { Article } from '@/shared/api/types';

import { getArticleQueryKey } from './queries';

const readerRoutes = { article: 'Article', cardnews: 'CardNews' } as const;

export function useOpenArticle(): (article: Article) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (article) => {
    // The reader opens at once with this copy, also offline, and refetches it in the background.
    queryClient.setQueryData(getArticleQueryKey(article.id), article, { updatedAt: 0 });
    navigation.navigate(readerRoutes[article.kind], { articleId: article.id });
  };
}
