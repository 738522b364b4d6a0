import { createContext, useContext } from 'react';

import type { Session, User } from '@/shared/api/types';

export interface SessionContextValue {
  user: User | null;
  signIn: (session: Session) => Promise<void>;
  /** Works offline. Deletes this phone's copy of the account's data, unsent changes included. */
  signOut: () => Promise<void>;
  /** Stores the user that `PATCH /me` returned. */
  setUser: (user: User) => void;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside DataProviders.');
  return session;
}

/** Returns the user of a screen that exists only while signed in. */
export function useCurrentUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useCurrentUser was called while signed out.');
  return user;
}
