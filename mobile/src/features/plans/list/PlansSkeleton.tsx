import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';

import { useBannerHeight } from './PlanBanner';

export function PlansSkeleton(): ReactNode {
  const bannerHeight = useBannerHeight();
  return (
    <SkeletonGroup label="Loading plans" className="gap-3 px-gutter">
      <View className="overflow-hidden rounded-card border border-outline">
        <Skeleton className="w-full" style={{ height: bannerHeight }} />
        <Skeleton className="mx-4 my-3 h-[30px] w-24 rounded-full" />
      </View>
      {[0, 1].map((index) => (
        <View
          key={index}
          className="flex-row items-center gap-3 rounded-card border border-outline p-2.5"
        >
          <Skeleton className="h-[72px] w-[72px] rounded-thumbnail" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-5 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
