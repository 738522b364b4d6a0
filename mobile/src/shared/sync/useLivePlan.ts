import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSyncEngine } from './useSyncEngine';
import { usePlanSyncStatus } from './useSyncStatus';

/** Receives other members' changes to the plan while the calling screen is focused. */
export function useLivePlan(planId: string): void {
  const { livePlans } = useSyncEngine();
  const { isCreationPending } = usePlanSyncStatus(planId);
  const shouldWatch = useIsFocused() && !isCreationPending;

  useEffect(() => {
    if (shouldWatch) return livePlans.watchPlan(planId);
  }, [livePlans, planId, shouldWatch]);
}
