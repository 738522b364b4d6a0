export const planEventNames = [
  'item:added',
  'item:updated',
  'item:removed',
  'items:reordered',
  'member:changed',
  'plan:updated',
  'plan:deleted',
] as const;

export type PlanEventName = (typeof planEventNames)[number];

export interface PlanEvent {
  planId: string;
  revision: number;
}

export type JoinResult =
  | { ok: true; revision: number }
  | { ok: false; code: 'not_found' | 'not_authenticated' | 'invalid' | 'unavailable' };

export interface RealtimeOptions {
  apiUrl: string;
  token: string;
  /** Called after every connection. Each starts with no room joined. */
  onConnect: () => void;
  onPlanEvent: (name: PlanEventName, event: PlanEvent) => void;
}

export interface RealtimeConnection {
  /** Resolves to `null` if there is no connection or no acknowledgement. */
  joinPlan(planId: string): Promise<JoinResult | null>;
  leavePlan(planId: string): void;
  disconnect(): void;
}

/** Opens a connection that reconnects with backoff until `disconnect` is called. */
export type ConnectRealtime = (options: RealtimeOptions) => RealtimeConnection;
