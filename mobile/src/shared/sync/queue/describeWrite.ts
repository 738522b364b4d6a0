import type { Plan } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';

import type { ItemChanges, Write } from '../writes';

const MAX_LISTED_NAMES = 3;

function joinNames(names: string[]): string {
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const otherCount = names.length - MAX_LISTED_NAMES;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}

function getPlaceName(plan: Plan | undefined, placeId: string): string {
  return plan?.items.find((item) => item.placeId === placeId)?.place.name ?? 'a place';
}

function describeItemChanges(placeName: string, { note, day, visited }: ItemChanges): string {
  // The note is quoted in full, so that a rejection does not lose what the user typed.
  if (note) return `Note “${note}” on ${placeName}`;
  if (day) return `Move ${placeName} to day ${day}`;
  if (visited) return `Mark ${placeName} as visited`;
  return `Edit ${placeName}`;
}

/** Names `write` for the user. `plan` is its plan as the user saw it before the write. */
export function describeWrite(write: Write, plan: Plan | undefined): string {
  const planName = plan ? `“${plan.title}”` : 'a plan';
  switch (write.type) {
    case 'createPlan':
      return `Create “${write.title}”`;
    case 'updatePlan': {
      const { title } = write.changes;
      const isRename = title !== undefined && title !== plan?.title;
      return isRename ? `Rename ${planName} to “${title}”` : `Change the days of ${planName}`;
    }
    case 'addItems':
      return `Add ${joinNames(write.items.map(({ place }) => place.name))} to ${planName}`;
    case 'updateItem': {
      const placeName = getPlaceName(plan, write.placeId);
      return `${describeItemChanges(placeName, write.changes)} in ${planName}`;
    }
    case 'assignDays':
      return `Schedule ${formatCount(write.items.length, 'place')} in ${planName}`;
    case 'removeItem':
      return `Remove ${getPlaceName(plan, write.placeId)} from ${planName}`;
    case 'reorderItems':
      return `Reorder ${planName}`;
    case 'addBookmark':
      return `Bookmark “${(write.video ?? write.article)?.title}”`;
    case 'removeBookmark':
      return 'Remove a bookmark';
  }
}
