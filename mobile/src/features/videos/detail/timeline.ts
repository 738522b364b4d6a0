import type { VideoPlace } from '@/shared/api/types';

/** Used for a video's only entry, since the catalog does not store a video's duration. */
const DEFAULT_DURATION_SEC = 120;

export interface TimelineEntry extends VideoPlace {
  index: number;
  /** The number on the place's pin. Entries for the same place share it. */
  pinNumber: number;
  /** The time until the next entry. The last entry takes the mean of the others. */
  durationSec: number;
}

/** `videoPlaces` must be in ascending order of `startSec`, as the API returns them. */
export function createTimeline(videoPlaces: readonly VideoPlace[]): TimelineEntry[] {
  const placeIds = [...new Set(videoPlaces.map(({ place }) => place.id))];
  const firstStartSec = videoPlaces[0]?.startSec ?? 0;

  function getDuration(startSec: number, index: number): number {
    const next = videoPlaces[index + 1];
    if (next) return next.startSec - startSec;
    return index > 0 ? (startSec - firstStartSec) / index : DEFAULT_DURATION_SEC;
  }

  return videoPlaces.map((videoPlace, index) => ({
    ...videoPlace,
    index,
    pinNumber: placeIds.indexOf(videoPlace.place.id) + 1,
    durationSec: Math.max(getDuration(videoPlace.startSec, index), 1),
  }));
}

/** Returns the index of the entry on screen at `seconds`, or -1 before the first one. */
export function findActiveIndex(timeline: TimelineEntry[], seconds: number): number {
  return timeline.findLastIndex((entry) => entry.startSec <= seconds);
}

/** Returns each place's first entry. */
export function getFirstAppearances(timeline: TimelineEntry[]): TimelineEntry[] {
  return timeline.filter(
    (entry) => timeline.find(({ pinNumber }) => pinNumber === entry.pinNumber) === entry,
  );
}
