import { noop } from '@tanstack/react-query';

import type {
  PlanEvent,
  PlanEventName,
  RealtimeConnection,
  RealtimeOptions,
} from '@/platform/realtime/types';

import type { PlanCache } from './cache/planCache';

/** Polling covers events that the server could not publish, and networks that block websockets. */
export const POLL_INTERVAL_MS = 30_000;

export type OpenConnection = (
  handlers: Pick<RealtimeOptions, 'onConnect' | 'onPlanEvent'>,
) => RealtimeConnection;

interface Watch {
  watcherCount: number;
  pollTimerId: ReturnType<typeof setInterval>;
}

/** Keeps the plans that are on screen up to date with other members' changes. */
export class LivePlans {
  private readonly plans: PlanCache;
  private readonly openConnection: OpenConnection;
  private readonly watchesByPlanId = new Map<string, Watch>();
  private connection: RealtimeConnection | undefined;

  constructor(plans: PlanCache, openConnection: OpenConnection) {
    this.plans = plans;
    this.openConnection = openConnection;
  }

  /** Returns the function that stops watching. */
  watchPlan(planId: string): () => void {
    const watch = this.watchesByPlanId.get(planId) ?? this.startWatch(planId);
    watch.watcherCount += 1;
    return () => {
      watch.watcherCount -= 1;
      if (watch.watcherCount > 0) return;
      clearInterval(watch.pollTimerId);
      this.watchesByPlanId.delete(planId);
      this.connection?.leavePlan(planId);
    };
  }

  rejoinRooms(): void {
    for (const planId of this.watchesByPlanId.keys()) void this.joinRoom(planId);
  }

  stop(): void {
    for (const { pollTimerId } of this.watchesByPlanId.values()) clearInterval(pollTimerId);
    this.watchesByPlanId.clear();
    this.connection?.disconnect();
  }

  private startWatch(planId: string): Watch {
    const pollTimerId = setInterval(() => void this.joinRoom(planId), POLL_INTERVAL_MS);
    const watch = { watcherCount: 0, pollTimerId };
    this.watchesByPlanId.set(planId, watch);
    this.connection ??= this.openConnection({
      onConnect: () => this.rejoinRooms(),
      onPlanEvent: (name, event) => this.handlePlanEvent(name, event),
    });
    void this.joinRoom(planId);
    return watch;
  }

  /** Joins before it refetches, so that no change falls between the two. */
  private async joinRoom(planId: string, isAfterMemberChange = false): Promise<void> {
    const result = await this.connection?.joinPlan(planId);
    const isOutsider = result?.ok === false && result.code === 'not_found';
    if (isOutsider && isAfterMemberChange) this.plans.closePlan(planId, 'removed');
    else this.refreshPlan(planId);
  }

  private refreshPlan(planId: string): void {
    // After a failure the cached plan stays on screen, and the next poll tries again.
    if (this.watchesByPlanId.has(planId)) this.plans.refreshPlan(planId).catch(noop);
  }

  private handlePlanEvent(name: PlanEventName, { planId, revision }: PlanEvent): void {
    if (!this.watchesByPlanId.has(planId)) return;
    if (name === 'plan:deleted') {
      this.plans.closePlan(planId, 'deleted');
    } else if (name === 'member:changed') {
      // The server evicts a member by closing the room for everyone.
      void this.joinRoom(planId, true);
    } else if (revision > (this.plans.getPlan(planId)?.revision ?? -1)) {
      this.refreshPlan(planId);
    }
  }
}
