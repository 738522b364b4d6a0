import { showToast } from '@/shared/ui/toast';

import { useSyncEngine } from './useSyncEngine';
import type { Write } from './writes';

const UNDO_TOAST_MS = 4000;
/** Outlasts the toast's entry and exit animations, during which Undo can still be pressed. */
export const UNDO_HOLD_MS = UNDO_TOAST_MS + 800;

interface WriteQueueActions {
  /** Shows `write` at once and sends it when it can. A rejection appears in `OfflineBanner`. */
  enqueue: (write: Write) => void;
  /** Like `enqueue`, but holds `write` back while a toast shows `message` with an Undo button. */
  enqueueWithUndo: (write: Write, message: string) => void;
}

export function useWriteQueue(): WriteQueueActions {
  const engine = useSyncEngine();

  function enqueue(write: Write): void {
    engine.enqueueWrite(write);
  }

  function enqueueWithUndo(write: Write, message: string): void {
    const writeId = engine.enqueueWrite(write, UNDO_HOLD_MS);
    function undoWrite(): void {
      if (!engine.queue.cancelHeldWrite(writeId)) showToast('It’s too late to undo that change.');
    }
    showToast(message, {
      durationMs: UNDO_TOAST_MS,
      action: { label: 'Undo', onPress: undoWrite },
    });
  }

  return { enqueue, enqueueWithUndo };
}
