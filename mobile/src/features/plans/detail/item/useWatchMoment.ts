import { useNavigation } from '@react-navigation/native';

import type { PlanItem } from '@/shared/api/types';

/** Returns a function that opens an item's source video at the moment when its place appears. */
export function useWatchMoment(): (item: PlanItem) => void {
  const navigation = useNavigation();
  return ({ sourceVideoId, sourceStartSec }) => {
    if (sourceVideoId === null) return;
    navigation.navigate('Video', { videoId: sourceVideoId, startSec: sourceStartSec ?? 0 });
  };
}
