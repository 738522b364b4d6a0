import { noop } from '@tanstack/react-query';

import { getBackoffMs } from './queue/backoff';
import { syncActions, type SyncStore } from './store';

/** Bounds how long the Offline banner outlasts an outage. */
export const MAX_PROBE_DELAY_MS = 8000;

interface ConnectionMonitorOptions {
  store: SyncStore;
  /** Sends a small request. Like any other, its outcome reaches `setIsReachable`. */
  sendProbe: () => Promise<unknown>;
  onReconnect: () => void;
}

/** Keeps the store's `isOffline`, and probes the server with backoff while it is set. */
export class ConnectionMonitor {
  private readonly options: ConnectionMonitorOptions;
  private probeTimerId: ReturnType<typeof setTimeout> | undefined;
  private probeCount = 0;
  private isStopped = false;

  constructor(options: ConnectionMonitorOptions) {
    this.options = options;
  }

  setIsReachable(isReachable: boolean): void {
    if (this.isStopped) return;
    const { store, onReconnect } = this.options;
    const wasOffline = store.getState().isOffline;
    if (!isReachable) {
      store.dispatch(syncActions.setIsOffline(true));
      this.scheduleProbe();
    } else if (wasOffline) {
      store.dispatch(syncActions.setIsOffline(false));
      this.cancelProbe();
      this.probeCount = 0;
      onReconnect();
    }
  }

  /** Probes without waiting for the backoff, if the server counts as unreachable. */
  probeServer(): void {
    if (this.isStopped || !this.options.store.getState().isOffline) return;
    this.cancelProbe();
    this.options.sendProbe().catch(noop);
  }

  stop(): void {
    this.isStopped = true;
    this.cancelProbe();
  }

  private scheduleProbe(): void {
    if (this.probeTimerId !== undefined) return;
    this.probeCount += 1;
    const delayMs = Math.min(getBackoffMs(this.probeCount), MAX_PROBE_DELAY_MS);
    this.probeTimerId = setTimeout(() => this.probeServer(), delayMs);
  }

  private cancelProbe(): void {
    clearTimeout(this.probeTimerId);
    this.probeTimerId = undefined;
  }
}
