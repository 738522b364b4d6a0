import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/shared/ui/Skeleton';

import { cardWidthClasses, type VideoCardSize } from './VideoCard';

export function VideoCardSkeleton({ size }: { size: VideoCardSize }): ReactNode {
  return (
    <View className={cardWidthClasses[size]}>
      <Skeleton className="aspect-video rounded-card" />
      <Skeleton className="mt-3 h-[18px] w-3/4 rounded-full" />
      <Skeleton className="mt-2 h-3 w-1/2 rounded-full" />
    </View>
  );
}
