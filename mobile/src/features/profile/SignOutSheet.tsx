import type { ReactNode } from 'react';

import { formatCount } from '@/shared/format/text';
import { useSession } from '@/shared/session/useSession';
import { useSyncStatus } from '@/shared/sync/useSyncStatus';
import { RequestConfirmSheet } from '@/shared/ui/RequestConfirmSheet';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { signOut } = useSession();
  const { pendingCount } = useSyncStatus();
  const hasUnsentChanges = pendingCount > 0;
  const message = hasUnsentChanges
    ? `Signing out now loses ${formatCount(pendingCount, 'unsent change')}. To keep your work, stay signed in until you’re back online.`
    : 'Your plans and bookmarks stay in your account for when you sign in again.';
  return (
    <RequestConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel={hasUnsentChanges ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive={hasUnsentChanges}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
