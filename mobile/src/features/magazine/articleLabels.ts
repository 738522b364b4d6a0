import type { Article, ArticleKind } from '@/shared/api/types';
import { joinDetails } from '@/shared/format/text';

const kindLabels: Record<ArticleKind, string> = { article: 'Article', cardnews: 'Card news' };

/** Returns "Card news · Jeonju", or the kind alone for an item without a region. */
export function formatKindAndRegion({ kind, regionName }: Article): string {
  return joinDetails(kindLabels[kind], regionName);
}
