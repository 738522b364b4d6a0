import type {
  JoinResult,
  PlanEvent,
  PlanEventName,
  RealtimeConnection,
  RealtimeOptions,
} from '@/platform/realtime/types';

import type { Database } from './database';

interface Client extends RealtimeOptions {
  joinedPlanIds: Set<string>;
}

/** An emitter with the rooms and events of the real Socket.IO server. */
export class FakeRealtime {
  private readonly database: Database;
  private readonly clients = new Set<Client>();
  private isReachable = true;

  constructor(database: Database) {
    this.database = database;
  }

  readonly connect = (options: RealtimeOptions): RealtimeConnection => {
    const client = { ...options, joinedPlanIds: new Set<string>() };
    this.clients.add(client);
    return {
      joinPlan: async (planId) => this.joinRoom(client, planId),
      leavePlan: (planId) => void client.joinedPlanIds.delete(planId),
      disconnect: () => void this.clients.delete(client),
    };
  };

  emitEvent(name: PlanEventName, event: PlanEvent): void {
    const closesRoom = name === 'member:changed' || name === 'plan:deleted';
    for (const client of this.clients) {
      if (!client.joinedPlanIds.has(event.planId)) continue;
      if (closesRoom) client.joinedPlanIds.delete(event.planId);
      client.onPlanEvent(name, event);
    }
  }

  /** `false` drops every connection with its rooms, and `true` lets the clients reconnect. */
  setIsReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    for (const client of this.clients) {
      client.joinedPlanIds.clear();
      if (isReachable) client.onConnect();
    }
  }

  private joinRoom(client: Client, planId: string): JoinResult | null {
    if (!this.isReachable) return null;
    const userId = this.database.userIdsByToken[client.token];
    if (!userId) return { ok: false, code: 'not_authenticated' };
    const plan = this.database.plans.find(({ id }) => id === planId);
    if (!plan?.memberIds.includes(userId)) return { ok: false, code: 'not_found' };
    client.joinedPlanIds.add(planId);
    return { ok: true, revision: plan.revision };
  }
}
