import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/shared/api/apiError';
import { getData, type ApiClient } from '@/shared/api/client';
import { fetchAllPages } from '@/shared/api/paging';
import type { Plan } from '@/shared/api/types';

import { refreshQuery, type CacheQuery } from './refreshQuery';

const STALE_TIME_MS = 5000;
const LIST_KEY = ['plans', 'list'];
const ENTRY_KEY = ['plans', 'entry'];

/** `unavailable` is either of the others: the server's 404 does not say which. */
export type ClosedReason = 'deleted' | 'removed' | 'unavailable';

/** Holds `plan` while the user is a member of it, and `closedReason` afterwards. */
interface PlanEntry {
  plan?: Plan;
  closedReason?: ClosedReason;
}

/** The server's copy of each of the user's plans, without pending writes. */
export class PlanCache {
  private readonly api: ApiClient;
  private readonly queryClient: QueryClient;

  /** Brings every plan up to date. Its data only records that this has happened once. */
  readonly listQuery: CacheQuery<true> = {
    queryKey: LIST_KEY,
    queryFn: () => this.fetchChangedPlans(),
  };

  constructor(api: ApiClient, queryClient: QueryClient) {
    this.api = api;
    this.queryClient = queryClient;
    // With the default `gcTime`, a plan that no screen shows would be evicted after five minutes.
    queryClient.setQueryDefaults(['plans'], { gcTime: Infinity, staleTime: STALE_TIME_MS });
  }

  getEntryQuery(planId: string): CacheQuery<PlanEntry> {
    return { queryKey: [...ENTRY_KEY, planId], queryFn: () => this.fetchEntry(planId) };
  }

  getPlan(planId: string): Plan | undefined {
    return this.getEntry(planId)?.plan;
  }

  getPlans(): Plan[] {
    const entries = this.queryClient.getQueriesData<PlanEntry>({ queryKey: ENTRY_KEY });
    return entries.flatMap(([, entry]) => entry?.plan ?? []);
  }

  hasLoadedList(): boolean {
    return this.queryClient.getQueryData(LIST_KEY) === true;
  }

  restorePlans(plans: Plan[], hasLoadedList: boolean): void {
    for (const plan of plans) {
      this.queryClient.setQueryData([...ENTRY_KEY, plan.id], { plan }, { updatedAt: 0 });
    }
    if (hasLoadedList) this.queryClient.setQueryData(LIST_KEY, true, { updatedAt: 0 });
  }

  /** Ignores `plan` unless its revision is higher than the cached one. */
  storePlan(plan: Plan): void {
    this.queryClient.setQueryData([...ENTRY_KEY, plan.id], this.mergeEntry(plan.id, { plan }));
  }

  closePlan(planId: string, closedReason: ClosedReason): void {
    this.queryClient.setQueryData(
      [...ENTRY_KEY, planId],
      this.mergeEntry(planId, { closedReason }),
    );
  }

  async refreshPlan(planId: string): Promise<void> {
    await refreshQuery(this.queryClient, this.getEntryQuery(planId));
  }

  private getEntry(planId: string): PlanEntry | undefined {
    return this.queryClient.getQueryData([...ENTRY_KEY, planId]);
  }

  private mergeEntry(planId: string, incoming: PlanEntry): PlanEntry {
    const cached = this.getEntry(planId);
    if (cached?.plan && incoming.plan) {
      return incoming.plan.revision > cached.plan.revision ? incoming : cached;
    }
    return cached?.closedReason && incoming.closedReason === 'unavailable' ? cached : incoming;
  }

  private async requestEntry(id: string, cachedPlan: Plan | undefined): Promise<PlanEntry> {
    try {
      const headers = cachedPlan && { 'If-None-Match': `"${cachedPlan.revision}"` };
      const { data } = await this.api.GET('/plans/{id}', { params: { path: { id } }, headers });
      return { plan: data ?? cachedPlan };
    } catch (error) {
      if (hasErrorCode(error, 'not_found')) return { closedReason: 'unavailable' };
      throw error;
    }
  }

  private async fetchEntry(planId: string): Promise<PlanEntry> {
    const cachedPlan = this.getPlan(planId);
    const fetched = await this.requestEntry(planId, cachedPlan);
    // A plan that was created, joined, left or deleted meanwhile makes the response obsolete.
    const current = this.getEntry(planId);
    if (
      current &&
      Boolean(current.plan) !== Boolean(cachedPlan) &&
      !(current.plan && fetched.plan)
    ) {
      return current;
    }
    return this.mergeEntry(planId, fetched);
  }

  private async fetchChangedPlans(): Promise<true> {
    const summaries = await fetchAllPages((cursor) =>
      getData(this.api.GET('/plans', { params: { query: { cursor } } })),
    );
    // An unlisted plan is fetched too, not dropped: it may be newer than the list.
    const outdatedIds = new Set(this.getPlans().map(({ id }) => id));
    for (const { id, revision } of summaries) {
      if (revision > (this.getPlan(id)?.revision ?? -1)) outdatedIds.add(id);
      else outdatedIds.delete(id);
    }
    await Promise.all([...outdatedIds].map((planId) => this.refreshPlan(planId)));
    return true;
  }
}
