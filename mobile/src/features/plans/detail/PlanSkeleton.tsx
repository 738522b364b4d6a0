import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';

import { MapLayout, type MapLayoutProps } from './map/MapLayout';

export function PlanSkeleton({ mapSize }: Pick<MapLayoutProps, 'mapSize'>): ReactNode {
  return (
    <MapLayout mapSize={mapSize} renderMap={() => <Skeleton className="flex-1" />}>
      <SkeletonGroup label="Loading plan" className="gap-2 px-gutter pb-12">
        <Skeleton className="h-3 w-36 rounded-full" />
        <Skeleton className="h-9 w-56 rounded-thumbnail" />
        {mapSize === 'header' && (
          <>
            <View className="flex-row items-center justify-between">
              <Skeleton className="h-8 w-36 rounded-full" />
              <Skeleton className="h-11 w-24 rounded-full" />
            </View>
            <Skeleton className="my-1.5 h-5 w-20 rounded-full" />
            {[0, 1, 2, 3].map((index) => (
              <Skeleton key={index} className="h-[75px] rounded-row" />
            ))}
          </>
        )}
      </SkeletonGroup>
    </MapLayout>
  );
}
