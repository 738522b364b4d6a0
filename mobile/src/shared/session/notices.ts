import { getCodeMessage } from '@/shared/api/errorMessages';
import type { Plan, PlanItem } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';
import { showToast } from '@/shared/ui/toast';

export function showSessionEnded(pendingCount: number): void {
  const description =
    pendingCount > 0 ? `${formatCount(pendingCount, 'change')} will sync once you do.` : undefined;
  showToast(getCodeMessage('not_authenticated'), { description, position: 'top-center' });
}

export function showSaveFailure(): void {
  showToast('Couldn’t save to this phone.', {
    tone: 'error',
    description: 'Free up some storage to keep your plans offline.',
  });
}

export function showDuplicateItems(items: PlanItem[], plan: Plan): void {
  const places = items.length === 1 ? items[0]?.place.name : formatCount(items.length, 'place');
  showToast(getCodeMessage('duplicate_item'), {
    description: `A friend added ${places} to “${plan.title}” first.`,
  });
}
