import { useEffect, useState } from 'react';

import { useServices } from '@/platform/services';
import { SessionManager } from '@/shared/session/sessionManager';
import type { SessionContextValue } from '@/shared/session/useSession';
import type { DataLayer } from '@/shared/sync/dataLayer';

interface ActiveSession {
  session: SessionContextValue;
  dataLayer: DataLayer;
}

/** Returns `null` until the stored session is restored. Throws if storage cannot be read. */
export function useSessionState(): ActiveSession | null {
  const services = useServices();
  const [activeSession, setActiveSession] = useState<ActiveSession | null>(null);
  const [restoreError, setRestoreError] = useState<Error | null>(null);

  useEffect(() => {
    const manager: SessionManager = new SessionManager(services, ({ user, dataLayer }) => {
      const session: SessionContextValue = {
        user,
        signIn: (newSession) => manager.signIn(newSession),
        signOut: () => manager.signOut({ user, dataLayer }),
        setUser: (newUser) => manager.setUser(newUser),
      };
      setActiveSession({ session, dataLayer });
    });
    manager.restoreSession().catch(setRestoreError);
    return () => manager.stop();
  }, [services]);

  if (restoreError) throw restoreError;
  return activeSession;
}
