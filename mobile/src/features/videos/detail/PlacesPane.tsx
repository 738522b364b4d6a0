import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { usePlannedPlaceIds } from '@/features/plans/addToPlan/usePlannedPlaceIds';
import type { Video } from '@/shared/api/types';
import { formatTimestamp } from '@/shared/format/text';
import { TextButton } from '@/shared/ui/TextButton';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { PlacesViewTabs, type PlacesView } from './PlacesViewTabs';
import type { TimelineEntry } from './timeline';
import { TimelineMap } from './TimelineMap';
import { TimelineRow } from './TimelineRow';
import { useActiveRowScroll } from './useActiveRowScroll';
import type { PlaceActions } from './usePlaceActions';
import type { Playback } from './usePlayback';
import { VideoHeading } from './VideoHeading';

/** In a shorter window, divided by the font scale, the map takes the heading's space. */
const MIN_HEIGHT_FOR_MAP_HEADING = 760;

interface PlacesPaneProps {
  video: Video;
  /** Must not be empty. */
  timeline: TimelineEntry[];
  playback: Playback;
  isPlayerShown: boolean;
  actions: PlaceActions;
}

export function PlacesPane({
  video,
  timeline,
  playback,
  isPlayerShown,
  actions,
}: PlacesPaneProps): ReactNode {
  const { activeIndex, seekToEntry } = playback;
  const [view, setView] = useState<PlacesView>('timeline');
  const plannedPlaceIds = usePlannedPlaceIds();
  const { height, fontScale } = useWindowDimensions();
  const paddingBottom = useBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  const { scrollProps, handleRowLayout } = useActiveRowScroll(
    scrollRef,
    view === 'timeline' ? activeIndex : -1,
  );

  const hasHeading = view === 'timeline' || height / fontScale >= MIN_HEIGHT_FOR_MAP_HEADING;
  const timestampLength = formatTimestamp(timeline.at(-1)?.startSec ?? 0).length;
  const mapEntry = timeline[activeIndex] ?? timeline[0];

  function selectView(nextView: PlacesView): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setView(nextView);
  }

  function renderRow(entry: TimelineEntry): ReactNode {
    return (
      <TimelineRow
        entry={entry}
        timestampLength={timestampLength}
        isActive={entry.index === activeIndex}
        isOnScreen={entry.index === activeIndex && isPlayerShown}
        isPlanned={plannedPlaceIds.has(entry.place.id)}
        onSeek={seekToEntry}
        onOpenInMaps={actions.openInMaps}
        onAddToPlan={actions.addToPlan}
      />
    );
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      scrollEnabled={view === 'timeline'}
      stickyHeaderIndices={[1]}
      contentContainerStyle={view === 'timeline' ? { paddingBottom } : { flex: 1 }}
    >
      <View>{hasHeading && <VideoHeading video={video} />}</View>
      {/* A sticky header moves its child's style to a wrapper, so the layout needs an inner view. */}
      <View>
        <View className="flex-row items-center justify-between bg-background px-gutter py-2">
          <PlacesViewTabs selectedView={view} onSelect={selectView} />
          <TextButton label="Add all" onPress={actions.addAllToPlan} />
        </View>
      </View>
      {view === 'timeline' &&
        timeline.map((entry) => (
          <View
            key={entry.index}
            className="px-2.5"
            onLayout={(event) => handleRowLayout(entry.index, event)}
          >
            {renderRow(entry)}
          </View>
        ))}
      {view === 'map' && mapEntry && (
        <TimelineMap timeline={timeline} activeIndex={activeIndex} onSelect={seekToEntry}>
          {renderRow(mapEntry)}
        </TimelineMap>
      )}
    </ScrollView>
  );
}
