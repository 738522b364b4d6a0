import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddToPlanSheet } from '@/features/plans/addToPlan/AddToPlanSheet';
import { createPlanItem } from '@/features/videos/planItem';
import type { PlaceAppearance, PlaceSummary } from '@/shared/api/types';
import { Button } from '@/shared/ui/Button';
import { useIsSmallScreen } from '@/shared/ui/useIsSmallScreen';

import { useOpenInMaps } from './useOpenInMaps';

interface SpotActionsProps {
  place: PlaceSummary;
  /** The moment that the plan item links back to. */
  appearance: PlaceAppearance | undefined;
}

export function SpotActions({ place, appearance }: SpotActionsProps): ReactNode {
  const { openInMaps, mapsSheet } = useOpenInMaps();
  const [isAdding, setIsAdding] = useState(false);
  // On a small screen the two buttons share a row only without their icons.
  const hasIcons = !useIsSmallScreen();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Open in maps"
        icon={hasIcons ? 'navigate-outline' : undefined}
        variant="secondary"
        size="small"
        onPress={() => openInMaps(place)}
        className="grow"
      />
      <Button
        label="Add to plan"
        icon={hasIcons ? 'add' : undefined}
        size="small"
        onPress={() => setIsAdding(true)}
        className="grow"
      />
      {mapsSheet}
      {isAdding && (
        <AddToPlanSheet
          title={place.name}
          items={[createPlanItem(place, appearance)]}
          onClose={() => setIsAdding(false)}
        />
      )}
    </View>
  );
}
