import { useState, type ReactNode } from 'react';

import { useOpenInMaps } from '@/features/places/useOpenInMaps';
import { AddToPlanSheet } from '@/features/plans/addToPlan/AddToPlanSheet';
import type { PlaceSummary, Video } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';

import { createPlanItem } from '../planItem';
import { getFirstAppearances, type TimelineEntry } from './timeline';

export interface PlaceActions {
  openInMaps: (place: PlaceSummary) => void;
  addToPlan: (entry: TimelineEntry) => void;
  addAllToPlan: () => void;
  /** The open sheet, which the caller must render. */
  sheets: ReactNode;
}

export function usePlaceActions(video: Video, timeline: TimelineEntry[]): PlaceActions {
  const { openInMaps, mapsSheet } = useOpenInMaps();
  const [selection, setSelection] = useState<{ title: string; entries: TimelineEntry[] } | null>(
    null,
  );
  return {
    openInMaps,
    addToPlan: (entry) => setSelection({ title: entry.place.name, entries: [entry] }),
    addAllToPlan() {
      const entries = getFirstAppearances(timeline);
      setSelection({ title: formatCount(entries.length, 'place'), entries });
    },
    sheets: (
      <>
        {mapsSheet}
        {selection && (
          <AddToPlanSheet
            title={selection.title}
            items={selection.entries.map(({ place, startSec }) =>
              createPlanItem(place, { video, startSec }),
            )}
            onClose={() => setSelection(null)}
          />
        )}
      </>
    ),
  };
}
