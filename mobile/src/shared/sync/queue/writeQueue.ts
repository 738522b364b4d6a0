import { ApiError, isConnectionError } from '@/shared/api/apiError';

import { syncActions, type SyncStore } from '../store';
import { getPartitionKey, type QueuedWrite } from '../writes';
import { getBackoffMs } from './backoff';

type TimerId = ReturnType<typeof setTimeout>;

interface WriteQueueOptions {
  store: SyncStore;
  /** Resolves once the store's current state is on disk. */
  persist: () => Promise<void>;
  /** Either removes the write from the store, or throws so that it is retried. */
  deliverWrite: (queued: QueuedWrite) => Promise<void>;
}

/** Decides when each write in the store is sent: in order within a partition, with backoff. */
export class WriteQueue {
  private readonly options: WriteQueueOptions;
  private readonly runsByPartition = new Map<string, Promise<void>>();
  private readonly retriesByPartition = new Map<string, { timerId: TimerId; error: unknown }>();
  private readonly failureCountsByPartition = new Map<string, number>();
  private readonly holdTimersByWriteId = new Map<string, TimerId>();
  private isStopped = false;

  constructor(options: WriteQueueOptions) {
    this.options = options;
  }

  /** For `holdMs`, the write can be cancelled, and neither it nor those behind it are sent. */
  enqueueWrite(queued: Omit<QueuedWrite, 'sequence'>, holdMs: number): void {
    if (holdMs > 0) {
      const timerId = setTimeout(() => {
        this.holdTimersByWriteId.delete(queued.id);
        this.sendReadyWrites();
      }, holdMs);
      this.holdTimersByWriteId.set(queued.id, timerId);
    }
    this.options.store.dispatch(syncActions.addWrite(queued));
    this.sendReadyWrites();
  }

  /** Returns `false` if the write's hold has already ended. */
  cancelHeldWrite(writeId: string): boolean {
    clearTimeout(this.holdTimersByWriteId.get(writeId));
    if (!this.holdTimersByWriteId.delete(writeId)) return false;
    this.options.store.dispatch(syncActions.removeWrite(writeId));
    this.sendReadyWrites();
    return true;
  }

  releaseHeldWrites(): void {
    for (const timerId of this.holdTimersByWriteId.values()) clearTimeout(timerId);
    this.holdTimersByWriteId.clear();
    this.sendReadyWrites();
  }

  /**
   * Skips the backoff of the writes that failed for lack of a connection.
   * Resolves when every partition is empty, held or waiting to retry.
   */
  async flushWrites(): Promise<void> {
    for (const [partitionKey, { timerId, error }] of this.retriesByPartition) {
      if (!isConnectionError(error)) continue;
      clearTimeout(timerId);
      this.retriesByPartition.delete(partitionKey);
    }
    this.sendReadyWrites();
    await Promise.all(this.runsByPartition.values());
  }

  stop(): void {
    this.isStopped = true;
    for (const { timerId } of this.retriesByPartition.values()) clearTimeout(timerId);
    for (const timerId of this.holdTimersByWriteId.values()) clearTimeout(timerId);
  }

  private sendReadyWrites(): void {
    for (const { write } of this.options.store.getState().writes) {
      const key = getPartitionKey(write);
      if (this.runsByPartition.has(key) || this.retriesByPartition.has(key)) continue;
      this.runsByPartition.set(key, this.sendPartition(key));
    }
  }

  private async sendPartition(partitionKey: string): Promise<void> {
    const { store, persist, deliverWrite } = this.options;
    try {
      while (true) {
        // Otherwise a restart could resend a rejected write after its successors were applied.
        await persist();
        const next = store
          .getState()
          .writes.find(({ write }) => getPartitionKey(write) === partitionKey);
        if (!next || this.isStopped || this.holdTimersByWriteId.has(next.id)) return;
        await deliverWrite(next);
        this.failureCountsByPartition.delete(partitionKey);
      }
    } catch (error) {
      if (!this.isStopped) this.scheduleRetry(partitionKey, error);
    } finally {
      this.runsByPartition.delete(partitionKey);
    }
  }

  private scheduleRetry(partitionKey: string, error: unknown): void {
    const failureCount = (this.failureCountsByPartition.get(partitionKey) ?? 0) + 1;
    this.failureCountsByPartition.set(partitionKey, failureCount);
    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    const delayMs = Math.max(getBackoffMs(failureCount), retryAfterMs);
    const timerId = setTimeout(() => {
      this.retriesByPartition.delete(partitionKey);
      this.sendReadyWrites();
    }, delayMs);
    this.retriesByPartition.set(partitionKey, { timerId, error });
  }
}
