import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from './Skeleton';

/** The blocks of one `ListRow`, for use inside a `SkeletonGroup`. */
export function RowSkeleton(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 border-b border-outline py-2">
      <Skeleton className="h-12 w-12 rounded-thumbnail" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-1/2 rounded-full" />
        <Skeleton className="h-3 w-3/4 rounded-full" />
      </View>
    </View>
  );
}

/** The loading placeholder for a short list of `ListRow`s. */
export function RowsSkeleton({ label }: { label: string }): ReactNode {
  return (
    <SkeletonGroup label={label}>
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </SkeletonGroup>
  );
}
