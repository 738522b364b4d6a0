import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';

import { usePlayerHeight } from './usePlayerHeight';

const ROW_COUNT = 6;

export function VideoSkeleton(): ReactNode {
  const playerHeight = usePlayerHeight();
  return (
    <View className="flex-1 overflow-hidden">
      <SkeletonGroup label="Loading video">
        <Skeleton className="w-full" style={{ height: playerHeight }} />
        <View className="px-gutter">
          <Skeleton className="mt-2 h-1 rounded-full" />
          <Skeleton className="mt-3.5 h-3 w-2/5 rounded-full" />
          <Skeleton className="mt-1.5 h-[22px] w-5/6 rounded-full" />
          <Skeleton className="mt-2 h-3 w-1/2 rounded-full" />
          <Skeleton className="mb-2 mt-2.5 h-11 w-48 rounded-full" />
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <View key={index} className="h-[62px] flex-row items-center gap-2.5">
              <Skeleton className="h-3 w-[34px] rounded-full" />
              <Skeleton className="h-[26px] w-[26px] rounded-full" />
              <View className="flex-1 gap-2">
                <Skeleton className="h-3.5 w-2/3 rounded-full" />
                <Skeleton className="h-2.5 w-1/3 rounded-full" />
              </View>
              <Skeleton className="h-10 w-10 rounded-full" />
            </View>
          ))}
        </View>
      </SkeletonGroup>
    </View>
  );
}
