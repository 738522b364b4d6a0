import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { useOpenInMaps } from '@/features/places/useOpenInMaps';
import { MIN_TOUCH_TARGET, PAGE_GUTTER } from '@/shared/theme/tokens';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';
import { useRefreshControl } from '@/shared/ui/useRefreshControl';
import { useStableCallback } from '@/shared/ui/useStableCallback';

import type { DayFilter } from '../dayFilter';
import { getAdderName, getThumbnailUrl } from '../item/itemDetails';
import { useItemActions } from '../item/useItemActions';
import type { LoadedPlan } from '../PlanLoader';
import { DayHeader } from './DayHeader';
import { ItemRow } from './ItemRow';
import { getDropTarget, listEntries, type ListEntry } from './listEntries';
import { useDragState } from './useDragState';

/** The drag handles' column. Elsewhere the list leaves pans to the back swipe and pull to refresh. */
const dragArea = { right: 0, width: PAGE_GUTTER + MIN_TOUCH_TARGET + 2 };

interface ItemListProps extends LoadedPlan {
  filter: DayFilter;
  header: ReactElement;
  footer: ReactElement;
  /** Must keep its identity between renders, or every row renders again. */
  onOpenItem: (placeId: string) => void;
  onSplit: () => void;
}

export function ItemList({
  plan,
  pendingPlaceIds,
  refetch,
  filter,
  header,
  footer,
  onOpenItem,
  onSplit,
}: ItemListProps): ReactNode {
  const entries = listEntries(plan, filter);
  const actions = useItemActions(plan);
  const { openInMaps, mapsSheet } = useOpenInMaps();
  const handleOpenInMaps = useStableCallback(openInMaps);
  const handleToggleVisited = useStableCallback(actions.toggleVisited);
  const handleMove = useStableCallback(actions.moveItem);
  const draggedKeyRef = useRef<string>(null);
  const handleDragStart = useStableCallback((placeId: string) => {
    draggedKeyRef.current = placeId;
  });
  const [panGesture] = useState(() => Gesture.Pan().hitSlop(dragArea).activeOffsetY([-4, 4]));
  // On Android, dragging a row down from the top of the list would also pull to refresh.
  const { isDragging, dragProps } = useDragState();
  const refreshControl = useRefreshControl(refetch, !isDragging);
  const paddingBottom = useBottomPadding();

  function handleReorder({ to }: ReorderableListReorderEvent): void {
    // The event's `from` is stale if another member added or removed a place during the drag.
    const from = entries.findIndex((entry) => entry.key === draggedKeyRef.current);
    const entry = entries[from];
    if (entry?.kind === 'item') actions.dropItem(entry.item, getDropTarget(entries, from, to));
  }

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    if (entry.kind === 'header') return <DayHeader plan={plan} day={entry.day} onSplit={onSplit} />;
    const { item } = entry;
    return (
      <ItemRow
        item={item}
        number={entry.number}
        adderName={getAdderName(plan, item)}
        thumbnailUrl={getThumbnailUrl(plan, item)}
        nextDistanceKm={entry.nextDistanceKm}
        isPending={pendingPlaceIds.has(item.placeId)}
        onOpen={onOpenItem}
        onOpenInMaps={handleOpenInMaps}
        onToggleVisited={handleToggleVisited}
        onDragStart={handleDragStart}
        onMove={handleMove}
      />
    );
  }

  return (
    <>
      <ReorderableList
        {...dragProps}
        data={entries}
        keyExtractor={(entry) => entry.key}
        renderItem={renderEntry}
        onReorder={handleReorder}
        panGesture={panGesture}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom }}
      />
      {mapsSheet}
    </>
  );
}
