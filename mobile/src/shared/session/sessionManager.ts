import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/platform/services';
import { getData } from '@/shared/api/client';
import type { Session, User } from '@/shared/api/types';
import { createDataLayer, type DataLayer } from '@/shared/sync/dataLayer';

import { showDuplicateItems, showSaveFailure, showSessionEnded } from './notices';
import { getRecentSearchesKey } from './recentSearchesKey';
import { clearSession, loadSession, saveSession, saveUser } from './sessionStorage';

interface SessionState {
  user: User | null;
  dataLayer: DataLayer;
}

/** Owns the session, and replaces the data layer whenever the account changes. */
export class SessionManager {
  private readonly services: Services;
  private readonly onChange: (state: SessionState) => void;
  private state: SessionState | undefined;
  private isStopped = false;

  constructor(services: Services, onChange: (state: SessionState) => void) {
    this.services = services;
    this.onChange = onChange;
  }

  async restoreSession(): Promise<void> {
    await this.openSession(await loadSession(this.services.tokenStore));
    // Offline, the stored user stands.
    this.refreshUser().catch(noop);
  }

  async signIn(session: Session): Promise<void> {
    await saveSession(this.services.tokenStore, session);
    await this.openSession(session);
  }

  /** Ends the session, also offline, and deletes all that the phone keeps for its account. */
  async signOut({ user, dataLayer }: SessionState): Promise<void> {
    this.state = undefined;
    dataLayer.stop();
    dataLayer.api.POST('/auth/sign-out').catch(noop);
    if (user) AsyncStorage.removeItem(getRecentSearchesKey(user.id)).catch(this.recordError);
    await this.closeSession(dataLayer.engine?.storage.deleteRows());
  }

  setUser(user: User): void {
    if (this.state?.user?.id !== user.id) return;
    this.state.dataLayer.engine?.setUser(user);
    this.setState({ ...this.state, user });
    saveUser(user).catch(this.recordError);
  }

  stop(): void {
    this.isStopped = true;
    this.state?.dataLayer.stop();
    this.state = undefined;
  }

  private readonly recordError = (error: Error): void => {
    this.services.crashReporter.recordError(error);
  };

  private setState(state: SessionState): void {
    this.state = state;
    this.onChange(state);
  }

  private async openSession(session: Session | null): Promise<void> {
    const environment = {
      ...this.services,
      storage: AsyncStorage,
      createId: randomUUID,
      recordError: this.recordError,
      onUnauthorized: (): void => void this.expireSession(dataLayer),
      onSaveFailure: showSaveFailure,
      onDuplicateItems: showDuplicateItems,
    };
    const dataLayer: DataLayer = createDataLayer(environment, session);
    await dataLayer.engine?.restoreState();
    if (this.isStopped) return dataLayer.stop();

    this.state?.dataLayer.stop();
    this.services.crashReporter.setUserId(session?.user.id ?? null);
    this.setState({ user: session?.user ?? null, dataLayer });
    void dataLayer.engine?.synchronize();
  }

  private async closeSession(rowDeletion: Promise<void> | undefined): Promise<void> {
    await Promise.all([clearSession(this.services.tokenStore), rowDeletion]).catch(
      this.recordError,
    );
    await this.openSession(null);
  }

  /** Keeps the queue for this user's next sign-in. */
  private async expireSession(dataLayer: DataLayer): Promise<void> {
    if (dataLayer !== this.state?.dataLayer || !dataLayer.engine) return;
    this.state = undefined;
    dataLayer.stop();
    await this.closeSession(dataLayer.engine.storage.deleteRows(['write', 'rejection']));
    showSessionEnded(dataLayer.store.getState().writes.length);
  }

  /** Picks up a display name that was changed on another phone. */
  private async refreshUser(): Promise<void> {
    const { state } = this;
    if (!state?.user) return;
    const user = await getData(state.dataLayer.api.GET('/me'));
    if (this.state === state && user.displayName !== state.user.displayName) this.setUser(user);
  }
}
