import { noop, onlineManager } from '@tanstack/react-query';

import { getBackoffMs, MAX_BACKOFF_MS } from './queue/backoff';
import { syncActions, type SyncStore } from './store';

/** Bounds how long the Offline banner outlasts an outage. */
export const MAX_PROBE_DELAY_MS = 8000;
/** After this long without a recovery, the next one starts at once. */
const RECOVERY_RESET_MS = 2 * MAX_BACKOFF_MS;

interface ConnectionMonitorOptions {
  store: SyncStore;
  /** Sends a small request. Like any other, its outcome reaches `setIsReachable`. */
  sendProbe: () => Promise<unknown>;
  onRecovery: () => void;
}

/** Keeps the store's `isOffline`, probes the server while it is set, and refetches afterwards. */
export class ConnectionMonitor {
  private readonly options: ConnectionMonitorOptions;
  private probeTimerId: ReturnType<typeof setTimeout> | undefined;
  private recoveryTimerId: ReturnType<typeof setTimeout> | undefined;
  private probeCount = 0;
  private recoveryCount = 0;
  private lastRecoveryAt = 0;
  private isStopped = false;

  constructor(options: ConnectionMonitorOptions) {
    this.options = options;
  }

  /** Takes the phone's own report. A connection alone does not prove that the server is in reach. */
  setHasConnection(hasConnection: boolean): void {
    this.recoveryCount = 0;
    if (hasConnection) this.probeServer();
    else this.setIsReachable(false);
  }

  /** Takes the outcome of a request. */
  setIsReachable(isReachable: boolean): void {
    if (this.isStopped) return;
    const { store } = this.options;
    if (!isReachable) {
      store.dispatch(syncActions.setIsOffline(true));
      onlineManager.setOnline(false);
      clearTimeout(this.recoveryTimerId);
      this.scheduleProbe();
    } else if (store.getState().isOffline) {
      store.dispatch(syncActions.setIsOffline(false));
      this.cancelProbe();
      this.probeCount = 0;
      this.scheduleRecovery();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.cancelProbe();
    clearTimeout(this.recoveryTimerId);
  }

  private probeServer(): void {
    if (this.isStopped || !this.options.store.getState().isOffline) return;
    this.cancelProbe();
    this.options.sendProbe().catch(noop);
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

  /** If only some requests fail, each recovery's own refetches cause the next, hence the backoff. */
  private scheduleRecovery(): void {
    if (Date.now() - this.lastRecoveryAt > RECOVERY_RESET_MS) this.recoveryCount = 0;
    if (this.recoveryCount === 0) this.runRecovery();
    else
      this.recoveryTimerId = setTimeout(() => this.runRecovery(), getBackoffMs(this.recoveryCount));
  }

  private runRecovery(): void {
    this.recoveryCount += 1;
    this.lastRecoveryAt = Date.now();
    onlineManager.setOnline(true);
    this.options.onRecovery();
  }
}
