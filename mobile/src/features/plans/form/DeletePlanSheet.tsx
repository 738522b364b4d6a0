import type { ReactNode } from 'react';

import type { Plan } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import { formatCount } from '@/shared/format/text';
import { usePlanCache } from '@/shared/sync/usePlanCache';
import { RequestConfirmSheet } from '@/shared/ui/RequestConfirmSheet';
import { showToast } from '@/shared/ui/toast';

function describeDeletion({ title, items, members }: Plan): string {
  const places = items.length > 0 ? ` and its ${formatCount(items.length, 'place')}` : '';
  const audience = members.length > 1 ? ` for all ${members.length} members` : '';
  return `“${title}”${places} will be deleted${audience}. This can’t be undone.`;
}

interface DeletePlanSheetProps {
  plan: Plan;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeletePlanSheet({ plan, onClose, onDeleted }: DeletePlanSheetProps): ReactNode {
  const api = useApi();
  const { forgetPlan } = usePlanCache();

  async function deletePlan(): Promise<void> {
    await api.DELETE('/plans/{id}', { params: { path: { id: plan.id } } });
    onDeleted();
    forgetPlan(plan.id);
    showToast(`Deleted ${plan.title}`, { tone: 'success' });
  }

  return (
    <RequestConfirmSheet
      title="Delete this plan?"
      message={describeDeletion(plan)}
      confirmLabel="Delete plan"
      onConfirm={deletePlan}
      onClose={onClose}
    />
  );
}
