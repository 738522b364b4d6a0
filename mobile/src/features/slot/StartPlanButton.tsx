import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { createPlanItem } from '@/features/videos/planItem';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { MAX_TITLE_LENGTH } from '@/shared/api/limits';
import { useVideoDetail } from '@/shared/sync/useVideoDetail';
import { TextButton } from '@/shared/ui/TextButton';
import { showToast } from '@/shared/ui/toast';

/** Opens the form for a new plan that holds every place of the video. */
export function StartPlanButton({ videoId }: { videoId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: video, error, refetch } = useVideoDetail(videoId);

  function startPlan(): void {
    if (!video) {
      showToast(getErrorMessage(error), {
        tone: 'error',
        action: { label: 'Retry', onPress: refetch },
      });
      return;
    }
    navigation.navigate('CreatePlan', {
      title: `${video.regionName} trip`.slice(0, MAX_TITLE_LENGTH),
      items: video.places.map(({ place, startSec }) => createPlanItem(place, { video, startSec })),
    });
  }

  return (
    <TextButton
      label="Start a plan from this"
      icon="add"
      isDisabled={!video && !error}
      onPress={startPlan}
    />
  );
}
