import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VideoCardSkeleton } from '@/features/videos/VideoCardSkeleton';
import { RowSkeleton } from '@/shared/ui/RowsSkeleton';
import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';

export function BriefingSkeleton({ coverHeight }: { coverHeight: number }): ReactNode {
  return (
    <SkeletonGroup label="Loading briefing">
      <Skeleton className="w-full" style={{ height: coverHeight }} />
      <View className="gap-3 overflow-hidden px-gutter pt-5">
        <Skeleton className="h-6 w-40 rounded-full" />
        <View className="flex-row gap-2.5">
          <VideoCardSkeleton size="compact" />
          <VideoCardSkeleton size="compact" />
        </View>
        <Skeleton className="mt-3 h-6 w-32 rounded-full" />
        <View>
          <RowSkeleton />
          <RowSkeleton />
          <RowSkeleton />
        </View>
      </View>
    </SkeletonGroup>
  );
}
