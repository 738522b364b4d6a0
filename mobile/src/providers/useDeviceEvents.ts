import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { DataLayer } from '@/shared/sync/dataLayer';

// Only our own server's reachability matters, so NetInfo need not poll a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells `dataLayer` and TanStack Query about changes of connection and of foreground state. */
export function useDeviceEvents(dataLayer: DataLayer | undefined): void {
  useEffect(() => {
    if (!dataLayer) return;
    const { connection, engine, store } = dataLayer;

    const updateOnlineManager = (): void => onlineManager.setOnline(!store.getState().isOffline);
    updateOnlineManager();
    const unsubscribeStore = store.subscribe(updateOnlineManager);

    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) connection.setIsReachable(false);
      else connection.probeServer();
    });

    const appStateSubscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
      if (status === 'active') void engine?.synchronize();
    });

    return () => {
      unsubscribeStore();
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  }, [dataLayer]);
}
