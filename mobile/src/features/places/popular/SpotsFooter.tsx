import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/shared/api/errorMessages';
import { categoryLabels } from '@/shared/format/labels';

import { SpotCard } from './SpotCard';
import { SpotsStatusCard } from './SpotsStatusCard';
import type { SpotMap } from './useSpotMap';

interface SpotsFooterProps {
  spotMap: SpotMap;
  topRegionName: string | undefined;
  onShowTopRegion: () => void;
}

/** The card at the bottom of the map: the selected spot, or why there are no pins. */
export function SpotsFooter({
  spotMap,
  topRegionName,
  onShowTopRegion,
}: SpotsFooterProps): ReactNode {
  const navigation = useNavigation();
  const { selectedCluster, category, error } = spotMap;

  if (selectedCluster) {
    return (
      <SpotCard
        key={selectedCluster.spot.placeId}
        cluster={selectedCluster}
        onShowNearby={spotMap.zoomToSelection}
        onClose={spotMap.clearSelection}
      />
    );
  }
  if (error) {
    return (
      <SpotsStatusCard
        sceneName="tombsMoonlight"
        title="Couldn’t load popular spots"
        message={getErrorMessage(error)}
        action={{ label: 'Retry', onPress: spotMap.retry }}
      />
    );
  }
  if (!spotMap.isViewportEmpty) return null;
  if (category) {
    return (
      <SpotsStatusCard
        sceneName="teaTerraces"
        title={`No ${categoryLabels[category].toLowerCase()} spots here`}
        message="Move the map, or try another category."
        action={{ label: 'Show all categories', onPress: () => spotMap.selectCategory(undefined) }}
      />
    );
  }
  return (
    <SpotsStatusCard
      sceneName="craterSunrise"
      title={spotMap.isUserInViewport ? 'No popular spots near you' : 'No popular spots here'}
      message="Move the map, or see where travellers are going."
      action={
        topRegionName
          ? { label: `Explore ${topRegionName}`, onPress: onShowTopRegion }
          : { label: 'Go back', onPress: () => navigation.goBack() }
      }
    />
  );
}
