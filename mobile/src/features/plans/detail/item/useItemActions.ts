import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { getDayItems, type Day } from '@/features/itinerary/days';
import type { Plan, PlanItem } from '@/shared/api/types';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import type { ItemChanges } from '@/shared/sync/writes';

export interface ItemPosition {
  day: Day;
  /** The index among the items of `day`. */
  index: number;
}

interface ItemActions {
  toggleVisited: (item: PlanItem) => void;
  saveNote: (item: PlanItem, note: string) => void;
  /** Moves `item` to the end of `day`. A day after the last one extends the plan. */
  assignDay: (item: PlanItem, day: Day) => void;
  dropItem: (item: PlanItem, position: ItemPosition) => void;
  /** Moves `item` one step within its day, and announces its position. */
  moveItem: (item: PlanItem, offset: 1 | -1) => void;
  removeItem: (item: PlanItem) => void;
}

/** Each write names only what it changes, so that it merges with other members' concurrent edits. */
export function useItemActions(plan: Plan): ItemActions {
  const { enqueue, enqueueWithUndo } = useWriteQueue();
  const planId = plan.id;

  function updateItem({ placeId }: PlanItem, changes: ItemChanges): void {
    enqueue({ type: 'updateItem', planId, placeId, changes });
  }

  function toggleVisited(item: PlanItem): void {
    void Haptics.selectionAsync();
    updateItem(item, { visited: !item.visited });
  }

  function saveNote(item: PlanItem, note: string): void {
    updateItem(item, { note });
  }

  function assignDay({ placeId }: PlanItem, day: Day): void {
    const dayCount = day !== null && day > plan.dayCount ? day : undefined;
    enqueue({ type: 'assignDays', planId, items: [{ placeId, day }], dayCount });
  }

  function dropItem(item: PlanItem, { day, index }: ItemPosition): void {
    if (day !== item.day) updateItem(item, { day });
    const placeIds = getDayItems(plan, day)
      .map(({ placeId }) => placeId)
      .filter((placeId) => placeId !== item.placeId);
    placeIds.splice(index, 0, item.placeId);
    // Unlisted items keep their relative order, so the other days stay as they are.
    enqueue({ type: 'reorderItems', planId, placeIds });
  }

  function moveItem(item: PlanItem, offset: 1 | -1): void {
    const dayItems = getDayItems(plan, item.day);
    const index = dayItems.findIndex(({ placeId }) => placeId === item.placeId) + offset;
    if (index < 0 || index >= dayItems.length) return;
    dropItem(item, { day: item.day, index });
    AccessibilityInfo.announceForAccessibility(`Moved to stop ${index + 1} of ${dayItems.length}`);
  }

  function removeItem({ placeId, place }: PlanItem): void {
    enqueueWithUndo({ type: 'removeItem', planId, placeId }, `Removed ${place.name}`);
  }

  return { toggleVisited, saveNote, assignDay, dropItem, moveItem, removeItem };
}
