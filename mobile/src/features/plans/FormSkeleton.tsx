import type { ReactNode } from 'react';

import { Screen } from '@/shared/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';
import { TopBar } from '@/shared/ui/TopBar';

/** The loading placeholder for a screen that edits one plan. */
export function FormSkeleton(): ReactNode {
  return (
    <Screen>
      <TopBar />
      <SkeletonGroup label="Loading plan" className="gap-3 px-gutter">
        <Skeleton className="h-3 w-28 rounded-full" />
        <Skeleton className="h-9 w-56 rounded-full" />
        <Skeleton className="h-[52px] rounded-full" />
      </SkeletonGroup>
    </Screen>
  );
}
