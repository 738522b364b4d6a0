import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { ApiContext } from '@/shared/api/useApi';
import { SessionContext } from '@/shared/session/useSession';
import { SyncEngineContext } from '@/shared/sync/useSyncEngine';

import { useDeviceEvents } from './useDeviceEvents';
import { useSessionState } from './useSessionState';

/** Renders `children` once the stored session, cache and queue are in memory. */
export function DataProviders({ children }: { children: ReactNode }): ReactNode {
  const state = useSessionState();
  useDeviceEvents(state?.dataLayer);
  if (!state) return null;

  const { api, engine, queryClient, store } = state.dataLayer;
  return (
    <SessionContext value={state.session}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>
          <StoreProvider store={store}>
            <SyncEngineContext value={engine}>{children}</SyncEngineContext>
          </StoreProvider>
        </QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}
