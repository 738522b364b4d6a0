import { useState, type ReactNode } from 'react';

import { SpotSheet } from '@/features/places/SpotSheet';
import { AddToPlanSheet } from '@/features/plans/addToPlan/AddToPlanSheet';
import { usePlannedPlaceIds } from '@/features/plans/addToPlan/usePlannedPlaceIds';
import { createPlanItem } from '@/features/videos/planItem';
import type { Attraction, Place } from '@/shared/api/types';

import { AttractionRow } from './AttractionRow';

export function Attractions({ attractions }: { attractions: Attraction[] }): ReactNode {
  const plannedPlaceIds = usePlannedPlaceIds();
  const [openPlaceId, setOpenPlaceId] = useState<string | null>(null);
  const [placeToAdd, setPlaceToAdd] = useState<Place | null>(null);

  return (
    <>
      {attractions.map((attraction) => (
        <AttractionRow
          key={attraction.place.id}
          attraction={attraction}
          isPlanned={plannedPlaceIds.has(attraction.place.id)}
          onOpen={() => setOpenPlaceId(attraction.place.id)}
          onAdd={() => setPlaceToAdd(attraction.place)}
        />
      ))}
      {openPlaceId && <SpotSheet placeId={openPlaceId} onClose={() => setOpenPlaceId(null)} />}
      {placeToAdd && (
        <AddToPlanSheet
          title={placeToAdd.name}
          items={[createPlanItem(placeToAdd)]}
          onClose={() => setPlaceToAdd(null)}
        />
      )}
    </>
  );
}
