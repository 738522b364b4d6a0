import type { Bookmark, Place, Plan, SlotResult, User } from '@/shared/api/types';

/** What users create. It is plain JSON, so that an entry point can keep it across reloads. */
export interface Database {
  users: User[];
  userIdsByToken: Record<string, string>;
  /** Has an entry for each email with an unused sign-in code. */
  failureCountsByEmail: Record<string, number>;
  plans: Plan[];
  planIdsByIdempotencyKey: Record<string, string>;
  travellerPlaces: Place[];
  bookmarksByUserId: Record<string, Bookmark[]>;
  slotResultsByUserId: Record<string, SlotResult[]>;
}

export function createUser(
  displayName: string,
  email = `${displayName.toLowerCase()}@example.com`,
): User {
  const id = `user-${email.replace(/\W/g, '-')}`;
  return { id, email, displayName, createdAt: '2026-09-01T09:00:00Z' };
}

export const mina = createUser('Mina');
export const jun = createUser('Jun');
export const sora = createUser('Sora');

export function createDatabase(): Database {
  return {
    users: [mina, jun, sora],
    userIdsByToken: {},
    failureCountsByEmail: {},
    plans: [],
    planIdsByIdempotencyKey: {},
    travellerPlaces: [],
    bookmarksByUserId: {},
    slotResultsByUserId: {},
  };
}
