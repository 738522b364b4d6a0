import type { QueryClient } from '@tanstack/react-query';

import type { ConnectRealtime } from '@/platform/realtime/types';
import { createApiClient, type ApiClient } from '@/shared/api/client';
import { createQueryClient } from '@/shared/api/queryClient';
import type { Fetch } from '@/shared/api/sendRequest';
import type { Plan, PlanItem, Session } from '@/shared/api/types';

import { ConnectionMonitor } from './connectionMonitor';
import { AccountStorage } from './storage/accountStorage';
import type { KeyValueStorage } from './storage/keyValueStorage';
import { createSyncStore, type SyncStore } from './store';
import { SyncEngine } from './syncEngine';

/** All that the data layer needs from outside. It uses no React Native, so it also runs in Node. */
interface DataEnvironment {
  apiUrl: string;
  fetch: Fetch;
  connectRealtime: ConnectRealtime;
  storage: KeyValueStorage;
  createId: () => string;
  recordError: (error: Error) => void;
  onUnauthorized: () => void;
  onSaveFailure: () => void;
  onDuplicateItems: (items: PlanItem[], plan: Plan) => void;
}

/** The state of one session. Nothing in it is shared with the next session. */
export interface DataLayer {
  api: ApiClient;
  queryClient: QueryClient;
  store: SyncStore;
  connection: ConnectionMonitor;
  /** `null` while signed out. */
  engine: SyncEngine | null;
  stop: () => void;
}

export function createDataLayer(environment: DataEnvironment, session: Session | null): DataLayer {
  const { apiUrl, connectRealtime } = environment;
  const store = createSyncStore();
  const queryClient = createQueryClient();
  const connection: ConnectionMonitor = new ConnectionMonitor({
    store,
    // `/health` also fails without Redis, which plan edits do not need.
    sendProbe: () => api.GET('/me'),
    onRecovery: () => void engine?.synchronize(),
  });
  const api = createApiClient({
    ...environment,
    token: session?.token,
    onReachabilityChange: (isReachable) => connection.setIsReachable(isReachable),
  });
  const engine =
    session &&
    new SyncEngine({
      ...environment,
      user: session.user,
      api,
      queryClient,
      store,
      accountStorage: new AccountStorage({ ...environment, userId: session.user.id }),
      openConnection: (handlers) => connectRealtime({ apiUrl, token: session.token, ...handlers }),
    });

  function stop(): void {
    connection.stop();
    engine?.stop();
  }

  return { api, queryClient, store, connection, engine, stop };
}
