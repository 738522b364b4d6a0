import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/shared/api/apiError';
import { getData } from '@/shared/api/client';
import { cursorPaging, flattenPages } from '@/shared/api/paging';
import type { Article, ArticleKind } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import { createCachedResult, type CachedResult } from '@/shared/sync/cachedResult';

export function getArticleQueryKey(articleId: string): string[] {
  return ['articles', 'detail', articleId];
}

/** Returns the magazine items of `kind`, or of every kind, newest first. */
export function useArticles(kind?: ArticleKind): UseInfiniteQueryResult<Article[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['articles', 'list', { kind }],
    queryFn: ({ pageParam: cursor, signal }) =>
      getData(api.GET('/articles', { params: { query: { kind, cursor } }, signal })),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** A failed refetch keeps the cached article, unless the server has withdrawn it. */
export function useArticle(articleId: string): CachedResult<Article> {
  const api = useApi();
  const query = useQuery({
    queryKey: getArticleQueryKey(articleId),
    queryFn: ({ signal }) =>
      getData(api.GET('/articles/{id}', { params: { path: { id: articleId } }, signal })),
  });
  return createCachedResult(hasErrorCode(query.error, 'not_found') ? undefined : query.data, query);
}
