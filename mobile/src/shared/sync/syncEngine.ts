import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/shared/api/client';
import type { Member, Plan, PlanItem } from '@/shared/api/types';

import { BookmarkCache } from './cache/bookmarkCache';
import { PlanCache } from './cache/planCache';
import { PlanViews } from './cache/planViews';
import { refreshQuery } from './cache/refreshQuery';
import { LivePlans, type OpenConnection } from './livePlans';
import { deliverWrite } from './queue/deliverWrite';
import { describeWrite } from './queue/describeWrite';
import { WriteQueue } from './queue/writeQueue';
import type { AccountStorage } from './storage/accountStorage';
import { syncActions, type SyncStore } from './store';
import { getPlanWrites, isPlanWrite, type PlanWrite, type Write } from './writes';

interface SyncEngineOptions {
  user: Member;
  api: ApiClient;
  queryClient: QueryClient;
  store: SyncStore;
  accountStorage: AccountStorage;
  openConnection: OpenConnection;
  createId: () => string;
  /** Called with the items of an add that another member had added first. */
  onDuplicateItems: (items: PlanItem[], plan: Plan) => void;
}

/** Connects one account's cache, write queue, storage and live updates. */
export class SyncEngine {
  readonly plans: PlanCache;
  readonly bookmarks: BookmarkCache;
  readonly views: PlanViews;
  readonly livePlans: LivePlans;
  readonly queue: WriteQueue;
  readonly storage: AccountStorage;
  private readonly options: SyncEngineOptions;
  private user: Member;
  private unsubscribe: (() => void) | undefined;

  constructor(options: SyncEngineOptions) {
    const { api, queryClient, store } = options;
    this.options = options;
    this.user = options.user;
    this.storage = options.accountStorage;
    this.plans = new PlanCache(api, queryClient);
    this.bookmarks = new BookmarkCache(api, queryClient);
    this.views = new PlanViews(this.plans, store, () => this.user);
    this.livePlans = new LivePlans(this.plans, options.openConnection);
    this.queue = new WriteQueue({
      store,
      persist: () => this.persistState(),
      deliverWrite: (queued) =>
        deliverWrite(queued, {
          api,
          store,
          plans: this.plans,
          bookmarks: this.bookmarks,
          onPlanWriteAccepted: (write, plan) => this.reportDuplicateItems(write, plan),
        }),
    });
  }

  /** Loads the stored cache and queue, and stores every change from then on. */
  async restoreState(): Promise<void> {
    const { plans, hasLoadedPlans, bookmarks, ...queue } = await this.storage.loadSnapshot();
    this.plans.restorePlans(plans, hasLoadedPlans);
    this.bookmarks.restoreBookmarks(bookmarks);
    this.options.store.dispatch(syncActions.restoreQueue(queue));
    this.unsubscribe = this.subscribe(() => void this.persistState());
  }

  /** Calls `listener` synchronously after each change to the queue or to cached data. */
  readonly subscribe = (listener: () => void): (() => void) => {
    const unsubscribeStore = this.options.store.subscribe(listener);
    const unsubscribeCache = this.options.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') listener();
    });
    return () => {
      unsubscribeStore();
      unsubscribeCache();
    };
  };

  async persistState(): Promise<void> {
    if (!this.unsubscribe) return;
    await this.storage.saveSnapshot(() => ({
      ...this.options.store.getState(),
      plans: this.plans.getPlans(),
      hasLoadedPlans: this.plans.hasLoadedList(),
      bookmarks: this.bookmarks.getBookmarks(),
    }));
  }

  /** Sends the pending writes and downloads what changed. A failure leaves the cache as it is. */
  async synchronize(): Promise<void> {
    const { queryClient } = this.options;
    this.livePlans.rejoinRooms();
    await Promise.allSettled([
      this.queue.flushWrites(),
      refreshQuery(queryClient, this.plans.listQuery),
      refreshQuery(queryClient, this.bookmarks.listQuery),
    ]);
  }

  /** Returns the write's id. During `holdMs`, `queue.cancelHeldWrite` can take it back. */
  enqueueWrite(write: Write, holdMs = 0): string {
    const id = this.options.createId();
    const plan = isPlanWrite(write) ? this.views.getView(write.planId).plan : undefined;
    const description = describeWrite(write, plan);
    this.queue.enqueueWrite(
      { id, createdAt: new Date().toISOString(), description, write },
      holdMs,
    );
    return id;
  }

  /** Discards a plan that the user has deleted or left, with its pending writes. */
  forgetPlan(planId: string): void {
    const { store } = this.options;
    this.plans.closePlan(planId, 'unavailable');
    for (const { id } of getPlanWrites(store.getState().writes, planId)) {
      store.dispatch(syncActions.removeWrite(id));
    }
  }

  setUser(user: Member): void {
    this.user = user;
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    this.queue.stop();
    this.livePlans.stop();
  }

  private reportDuplicateItems(write: PlanWrite, plan: Plan): void {
    if (write.type !== 'addItems' || !this.unsubscribe) return;
    const placeIds = new Set(write.items.map(({ place }) => place.id));
    const duplicates = plan.items.filter(
      ({ placeId, addedBy }) => placeIds.has(placeId) && addedBy !== this.user.id,
    );
    if (duplicates.length > 0) this.options.onDuplicateItems(duplicates, plan);
  }
}
