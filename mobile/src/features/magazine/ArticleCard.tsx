import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import type { Article } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Picture } from '@/shared/ui/Picture';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

import { formatKindAndRegion } from './articleLabels';
import { useOpenArticle } from './useOpenArticle';

const widthClasses = { large: 'w-full', compact: 'w-[236px]' };

interface SizeProps {
  /** `large` fills its parent; `compact` is for a `CardRow`. */
  size: keyof typeof widthClasses;
}

export function ArticleCard({ article, size }: SizeProps & { article: Article }): ReactNode {
  const openArticle = useOpenArticle();
  const isLarge = size === 'large';
  const overline = formatKindAndRegion(article);

  return (
    <View className={widthClasses[size]}>
      <Pressable
        role="button"
        aria-label={`${article.title}, ${overline}`}
        onPress={() => openArticle(article)}
        className="active:opacity-80"
      >
        <Picture
          source={article.coverUrl}
          placeholderIcon="newspaper-outline"
          className="aspect-video justify-end rounded-card p-3"
        >
          {isLarge && article.kind === 'cardnews' && (
            <Badge icon="albums" label={formatCount(article.cards.length, 'card')} />
          )}
        </Picture>
        <Text variant="overline" numberOfLines={1} className="mt-2.5">
          {overline}
        </Text>
        <Text variant={isLarge ? 'title' : 'cardTitle'} numberOfLines={2}>
          {article.title}
        </Text>
        {isLarge && article.summary !== '' && (
          <Text color="subtle-foreground" numberOfLines={3} className="mt-0.5">
            {article.summary}
          </Text>
        )}
      </Pressable>
      {isLarge && (
        <View className="absolute right-2 top-2">
          <BookmarkButton article={article} variant="floating" />
        </View>
      )}
    </View>
  );
}

export function ArticleCardSkeleton({ size }: SizeProps): ReactNode {
  return (
    <View className={widthClasses[size]}>
      <Skeleton className="aspect-video rounded-card" />
      <Skeleton className="mt-3 h-3 w-1/3 rounded-full" />
      <Skeleton className="mt-2 h-[18px] w-11/12 rounded-full" />
      <Skeleton className="mt-1.5 h-[18px] w-1/2 rounded-full" />
      {size === 'large' && <Skeleton className="mt-3 h-3.5 w-4/5 rounded-full" />}
    </View>
  );
}
