import { useServices } from '@/platform/services';
import type { Plan } from '@/shared/api/types';
import { useIsOffline } from '@/shared/sync/useSyncStatus';
import { showToast } from '@/shared/ui/toast';

import { copyInviteLink, getInviteLink } from './inviteLink';

/** The revision of a plan whose creation is still in the write queue. */
export const UNSYNCED_REVISION = 0;

type InviteFields = Pick<Plan, 'title' | 'inviteCode' | 'revision'>;

/** Returns a function that opens the system share sheet, or copies the link if that fails. */
export function useShareInvite(): (plan: InviteFields) => Promise<void> {
  const { apiUrl, shareText } = useServices();
  const isOffline = useIsOffline();

  return async ({ title, inviteCode, revision }) => {
    const link = getInviteLink(apiUrl, inviteCode);
    await shareText(`Plan “${title}” with me on SeenThere: ${link}`).catch(() =>
      copyInviteLink(link),
    );
    if (isOffline && revision === UNSYNCED_REVISION) {
      showToast('The invite link works once this plan has synced.');
    }
  };
}
