import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '@/platform/services';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';

export function ArticlePageSkeleton(): ReactNode {
  return (
    <SkeletonGroup label="Loading article" className="gap-3 px-gutter pt-2">
      <Skeleton className="mb-3 aspect-[3/2] rounded-card" />
      <Skeleton className="h-3 w-1/3 rounded-full" />
      <Skeleton className="h-8 w-5/6 rounded-full" />
      <Skeleton className="mb-8 h-4 w-2/3 rounded-full" />
      <Skeleton className="h-4 rounded-full" />
      <Skeleton className="h-4 rounded-full" />
      <Skeleton className="h-4 rounded-full" />
      <Skeleton className="h-4 w-1/2 rounded-full" />
    </SkeletonGroup>
  );
}

interface ArticlePageProps {
  url: string;
  title: string;
}

export function ArticlePage({ url, title }: ArticlePageProps): ReactNode {
  const { ArticleWebView } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <ScrollView contentContainerClassName="grow">
        <ErrorState
          title="Couldn’t load this story"
          message="Check your connection and try again."
          onRetry={() => setStatus('loading')}
        />
      </ScrollView>
    );
  }

  return (
    <View className="flex-1">
      <ArticleWebView
        url={url}
        title={title}
        // Android's web view reports the end of a failed load as well.
        onLoad={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View className="absolute inset-0 overflow-hidden bg-background">
          <ArticlePageSkeleton />
        </View>
      )}
    </View>
  );
}
