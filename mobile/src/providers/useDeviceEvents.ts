import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { DataLayer } from '@/shared/sync/dataLayer';

// Only our own server's reachability matters, so NetInfo need not poll a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `dataLayer` and TanStack Query about changes of connection and of foreground state. */
export function useDeviceEvents(dataLayer: DataLayer | undefined): void {
  useEffect(() => {
    if (!dataLayer) return;
    const { connection, engine } = dataLayer;

    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      connection.setHasConnection(isConnected !== false);
    });

    const appStateSubscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status === 'active') void engine?.synchronize();
      // Timers stop in the background, so a held write would wait until the app is next opened.
      if (status === 'background') engine?.queue.releaseHeldWrites();
    });

    return () => {
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  }, [dataLayer]);
}
