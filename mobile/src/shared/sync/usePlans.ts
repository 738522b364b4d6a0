import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Plan } from '@/shared/api/types';

import { createCachedResult, type CachedResult } from './cachedResult';
import { useSyncEngine } from './useSyncEngine';

/** Returns every plan, newest first, with pending writes applied. Refetches on screen focus. */
export function usePlans(): CachedResult<Plan[]> {
  const engine = useSyncEngine();
  const query = useQuery({ ...engine.plans.listQuery, enabled: useIsFocused() });
  const plans = useSyncExternalStore(engine.subscribe, () => engine.views.getPlans());
  return createCachedResult(query.data || plans.length > 0 ? plans : undefined, query);
}
