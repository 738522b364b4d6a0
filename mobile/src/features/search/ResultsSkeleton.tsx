import type { ReactNode } from 'react';

import { VideoCardSkeleton } from '@/features/videos/VideoCardSkeleton';
import { SkeletonGroup } from '@/shared/ui/Skeleton';

export function ResultsSkeleton(): ReactNode {
  return (
    <SkeletonGroup label="Loading videos" className="gap-5 px-gutter">
      <VideoCardSkeleton size="large" />
      <VideoCardSkeleton size="large" />
    </SkeletonGroup>
  );
}
