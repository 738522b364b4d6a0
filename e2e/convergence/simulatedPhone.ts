import { randomUUID } from 'node:crypto';

import { connectRealtime } from '@/platform/realtime/connectRealtime';
import { createDataLayer, type DataLayer } from '@/shared/sync/dataLayer';
import type { SyncEngine } from '@/shared/sync/syncEngine';
import type { QueuedWrite, Write } from '@/shared/sync/writes';

import { FaultyLink } from './faultyLink';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import type { Account } from '../support/accounts';
import { API_URL } from '../support/environment';

/** The app's real data layer, on storage that outlasts it and a link that can fail. */
export class SimulatedPhone {
  readonly account: Account;
  readonly link = new FaultyLink();
  readonly enqueuedWrites: QueuedWrite[] = [];
  readonly reportedErrors: Error[] = [];
  private readonly storage = createMemoryStorage();
  private dataLayer!: DataLayer;
  private appProcess = new AbortController();
  private shouldCrashOnRemoval = false;

  constructor(account: Account) {
    this.account = account;
  }

  get engine(): SyncEngine {
    return this.dataLayer.engine!;
  }

  getState() {
    return this.dataLayer.store.getState();
  }

  async startApp(): Promise<void> {
    this.appProcess = new AbortController();
    const { signal } = this.appProcess;
    const { token, id, email, displayName } = this.account;
    const environment = {
      apiUrl: API_URL,
      fetch: (request: Request) => this.link.sendRequest(request, signal),
      connectRealtime,
      storage: this.createProcessStorage(signal),
      createId: randomUUID,
      recordError: (error: Error) => this.reportedErrors.push(error),
      onUnauthorized: () => this.reportedErrors.push(new Error('The session has expired.')),
      onSaveFailure: () => {},
      onDuplicateItems: () => {},
    };
    this.dataLayer = createDataLayer(environment, {
      token,
      user: { id, email, displayName, createdAt: '' },
    });
    await this.engine.restoreState();
    void this.engine.synchronize();
  }

  /** The server still handles the requests in flight, and their replies are lost. */
  async killApp(): Promise<void> {
    this.appProcess.abort();
    this.shouldCrashOnRemoval = false;
    this.dataLayer.stop();
    await this.link.waitForRequests();
  }

  /** Kills the app after it has stored a reply, and before it has deleted the answered write. */
  async killAppWhileDequeuing(): Promise<void> {
    this.shouldCrashOnRemoval = true;
    this.link.isConnected = true;
    await this.engine.queue.flushWrites();
    await this.killApp();
  }

  async enqueueWrite(write: Write): Promise<void> {
    this.engine.enqueueWrite(write);
    this.enqueuedWrites.push(this.getState().writes.at(-1)!);
    await this.engine.persistState();
  }

  private createProcessStorage(signal: AbortSignal): typeof this.storage {
    return {
      ...this.storage,
      multiSet: async (entries) => {
        if (!signal.aborted) await this.storage.multiSet(entries);
      },
      multiRemove: async (keys) => {
        if (this.shouldCrashOnRemoval) this.appProcess.abort();
        if (!signal.aborted) await this.storage.multiRemove(keys);
      },
    };
  }
}
