import type { SlotResult } from '@/shared/api/types';
import { moodLabels, tripLengthLabels } from '@/shared/format/labels';

export const REEL_COUNT = 3;
/** How long one reel takes to stop. The next one starts to slow down after that. */
export const REEL_STOP_MS = 650;

export interface ReelContent {
  name: string;
  labels: string[];
  /** The index of the drawn label, or `null` before the first result. */
  selectedIndex: number | null;
}

function createReel(name: string, knownLabels: string[], drawnLabel: string | null): ReelContent {
  if (drawnLabel === null) return { name, labels: knownLabels, selectedIndex: null };
  const labels = [...new Set([...knownLabels, drawnLabel])];
  return { name, labels, selectedIndex: labels.indexOf(drawnLabel) };
}

/** `regionNames` need not include the region of `result`. */
export function createReels(regionNames: string[], result: SlotResult | null): ReelContent[] {
  return [
    createReel('Region', regionNames, result && result.region.name),
    createReel('Mood', Object.values(moodLabels), result && moodLabels[result.mood]),
    createReel(
      'Length',
      Object.values(tripLengthLabels),
      result && tripLengthLabels[result.tripLength],
    ),
  ];
}
