import { useServices } from '@/platform/services';
import type { Plan } from '@/shared/api/types';
import { useIsOffline } from '@/shared/sync/useSyncStatus';
import { UNSYNCED_REVISION } from '@/shared/sync/writes';
import { showToast } from '@/shared/ui/toast';
import { useShareText } from '@/shared/ui/useShareText';

import { getInviteLink } from './inviteLink';

type InviteFields = Pick<Plan, 'title' | 'inviteCode' | 'revision'>;

/** Returns a function that opens the system share sheet, or copies the link if that fails. */
export function useShareInvite(): (plan: InviteFields) => Promise<void> {
  const { apiUrl } = useServices();
  const shareText = useShareText();
  const isOffline = useIsOffline();

  return async ({ title, inviteCode, revision }) => {
    const link = getInviteLink(apiUrl, inviteCode);
    await shareText({
      message: `Plan “${title}” with me on SeenThere: ${link}`,
      fallbackText: link,
      fallbackNotice: 'Invite link copied',
    });
    if (isOffline && revision === UNSYNCED_REVISION) {
      showToast('The invite link works once this plan has synced.');
    }
  };
}
