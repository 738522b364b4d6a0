import { configureStore, createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';

import type { QueuedWrite } from './writes';

/** Writes that the server refused. It is kept until the user dismisses it. */
export interface Rejection {
  id: string;
  reason: string;
  writeIds: string[];
  descriptions: string[];
}

export interface SyncState {
  writes: QueuedWrite[];
  rejections: Rejection[];
  isOffline: boolean;
}

const initialState: SyncState = { writes: [], rejections: [], isOffline: false };

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    restoreQueue(state, { payload }: PayloadAction<Pick<SyncState, 'writes' | 'rejections'>>) {
      state.writes = payload.writes;
      state.rejections = payload.rejections;
    },
    addWrite(state, { payload }: PayloadAction<Omit<QueuedWrite, 'sequence'>>) {
      state.writes.push({ ...payload, sequence: (state.writes.at(-1)?.sequence ?? 0) + 1 });
    },
    removeWrite(state, { payload: writeId }: PayloadAction<string>) {
      state.writes = state.writes.filter(({ id }) => id !== writeId);
    },
    rejectWrites(state, { payload }: PayloadAction<Omit<Rejection, 'descriptions'>>) {
      const { writeIds } = payload;
      const rejectedWrites = state.writes.filter(({ id }) => writeIds.includes(id));
      if (rejectedWrites.length === 0) return;
      const descriptions = rejectedWrites.map(({ description }) => description);
      state.rejections.push({ ...payload, descriptions });
      state.writes = state.writes.filter(({ id }) => !writeIds.includes(id));
    },
    dismissRejections(state) {
      state.rejections = [];
    },
    setIsOffline(state, { payload }: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
  },
});

export const syncActions = syncSlice.actions;

export type SyncStore = Store<SyncState>;

export function createSyncStore(): SyncStore {
  return configureStore({
    reducer: syncSlice.reducer,
    // These development checks walk the whole queue on every action, which stalls a long queue.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
