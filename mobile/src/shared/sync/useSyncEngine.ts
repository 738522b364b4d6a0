import { createContext, useContext } from 'react';

import type { SyncEngine } from './syncEngine';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine) throw new Error('useSyncEngine was called while signed out.');
  return engine;
}
