import type { NavigationContainerRef } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';

import type { RootParams } from '@/navigation/routes';
import { useSession } from '@/shared/session/useSession';

import { parseInviteLink } from './inviteCode';
import { loadPendingInviteCode, savePendingInviteCode } from './pendingInvite';

/**
 * Opens Join plan for an invite link once the user has signed in and set a name. React Navigation's
 * `linking` would drop the link while signed out, so the code stays in storage until Join plan closes.
 */
export function useInviteLinks(navigation: NavigationContainerRef<RootParams>): void {
  const canJoin = Boolean(useSession().user?.displayName);
  const [receivedLinkCount, setReceivedLinkCount] = useState(0);

  useEffect(() => {
    async function receiveLink(url: string | null): Promise<void> {
      const code = url && parseInviteLink(url);
      if (!code) return;
      // A remount, as after a change of account, would otherwise receive the same link again.
      Linking.clearInitialURL();
      await savePendingInviteCode(code);
      setReceivedLinkCount((count) => count + 1);
    }

    void receiveLink(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => void receiveLink(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canJoin) return;
    void loadPendingInviteCode().then((code) => {
      if (code) navigation.navigate('JoinPlan', { code });
    });
  }, [canJoin, navigation, receivedLinkCount]);
}
