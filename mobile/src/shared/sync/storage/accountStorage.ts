import {
  getRowKind,
  joinRows,
  parseRow,
  serializeRow,
  splitSnapshot,
  type AccountSnapshot,
  type Rows,
} from './accountRows';
import type { KeyValueStorage } from './keyValueStorage';
import type { RowKind } from './rowFormat';

interface AccountStorageOptions {
  storage: KeyValueStorage;
  userId: string;
  recordError: (error: Error) => void;
  /** Called for the first of consecutive failures. */
  onSaveFailure: () => void;
}

/** Stores one account's cache and queue, with no expiry. */
export class AccountStorage {
  private readonly options: AccountStorageOptions;
  private readonly keyPrefix: string;
  private savedRows: Rows = new Map();
  private lastSave = Promise.resolve();
  private isSaveScheduled = false;
  private hasLastSaveFailed = false;

  constructor(options: AccountStorageOptions) {
    this.options = options;
    this.keyPrefix = `account/${options.userId}/`;
  }

  async loadSnapshot(): Promise<AccountSnapshot> {
    const { storage, recordError } = this.options;
    for (const [key, text] of await storage.multiGet(await this.getKeys())) {
      const rowName = key.slice(this.keyPrefix.length);
      try {
        this.savedRows.set(rowName, parseRow(rowName, text ?? ''));
      } catch {
        // The parser's own message can quote the row, and with it an invite code.
        recordError(new Error(`Skipped an unreadable row of kind=${getRowKind(rowName)}.`));
      }
    }
    return joinRows(this.savedRows);
  }

  /** Saves run one at a time, and the calls made during one share the next. Never rejects. */
  saveSnapshot(getSnapshot: () => AccountSnapshot): Promise<void> {
    if (!this.isSaveScheduled) {
      this.isSaveScheduled = true;
      this.lastSave = this.lastSave
        .then(() => {
          this.isSaveScheduled = false;
          return this.writeChangedRows(splitSnapshot(getSnapshot()));
        })
        .catch((error: unknown) => this.reportSaveFailure(error));
    }
    return this.lastSave;
  }

  /** Deletes the account's rows, apart from those of `keptKinds`. */
  async deleteRows(keptKinds: RowKind[] = []): Promise<void> {
    await this.lastSave;
    const keys = (await this.getKeys()).filter(
      (key) => !keptKinds.includes(getRowKind(key.slice(this.keyPrefix.length))),
    );
    if (keys.length > 0) await this.options.storage.multiRemove(keys);
  }

  private async getKeys(): Promise<string[]> {
    const keys = await this.options.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix));
  }

  private async writeChangedRows(rows: Rows): Promise<void> {
    const { storage } = this.options;
    const changedEntries = [...rows]
      .filter(([name, value]) => this.savedRows.get(name) !== value)
      .map(([name, value]): [string, string] => [this.keyPrefix + name, serializeRow(name, value)]);
    const removedKeys = [...this.savedRows.keys()]
      .filter((name) => !rows.has(name))
      .map((name) => this.keyPrefix + name);

    // In this order, an acknowledged write stays on disk until the plan that includes it is there.
    if (changedEntries.length > 0) await storage.multiSet(changedEntries);
    this.savedRows = new Map([...this.savedRows, ...rows]);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    this.savedRows = rows;
    this.hasLastSaveFailed = false;
  }

  private reportSaveFailure(cause: unknown): void {
    if (this.hasLastSaveFailed) return;
    this.hasLastSaveFailed = true;
    this.options.recordError(new Error('Could not save the account snapshot.', { cause }));
    this.options.onSaveFailure();
  }
}
