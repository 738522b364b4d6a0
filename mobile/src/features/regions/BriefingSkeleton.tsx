import type { ReactNode } from 'react';
import { View } from 'react-native';

import { VideoCardSkeleton } from '@/features/videos/VideoCardSkeleton';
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
        {[0, 1, 2].map((index) => (
          <View key={index} className="flex-row items-center gap-3 py-1">
            <Skeleton className="h-11 w-11 rounded-thumbnail" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-2/3 rounded-full" />
              <Skeleton className="h-3 w-1/3 rounded-full" />
            </View>
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}
