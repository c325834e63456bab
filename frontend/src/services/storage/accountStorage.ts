import type { KeyValueStorage } from '../dependencies';

/** Part of every key. A release that changes a row's format migrates the earlier version's rows. */
const STORAGE_VERSION = 1;

/** A key relative to the account, and its value. A null value removes the row. */
export type Row = [key: string, value: string | null];

/**
 * The rows of one account. Writes reach the disk in call order. A row whose write fails stays in
 * memory, where reads find it, until `flushRows` succeeds.
 */
export class AccountStorage {
  private readonly keyPrefix: string;
  private readonly unsavedRows = new Map<string, string | null>();
  private lastWrite = Promise.resolve(true);
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly onWriteError: () => void
  ) {
    this.keyPrefix = `dishvane/${userId}/v${STORAGE_VERSION}/`;
  }

  async listKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async readRows(keys: string[]): Promise<Row[]> {
    if (keys.length === 0) return [];
    const unsavedRows = new Map(this.unsavedRows);
    const savedRows = new Map(await this.storage.multiGet(keys.map((key) => this.keyPrefix + key)));
    return keys.map((key) => {
      const value = unsavedRows.has(key)
        ? unsavedRows.get(key)
        : savedRows.get(this.keyPrefix + key);
      return [key, value ?? null];
    });
  }

  writeRows(rows: Row[]): void {
    if (this.isClosed) return;
    for (const [key, value] of rows) this.unsavedRows.set(key, value);
    void this.flushRows(rows.map(([key]) => key));
  }

  /** Resolves to true once the rows with `keys`, by default all unsaved rows, are on disk. */
  flushRows(keys = [...this.unsavedRows.keys()]): Promise<boolean> {
    if (this.isClosed) return Promise.resolve(false);
    this.lastWrite = this.lastWrite.then(() => this.saveRows(new Set(keys)));
    return this.lastWrite;
  }

  /** Ignores later writes, and removes the rows that `isKept` refuses once earlier writes end. */
  async close(isKept: (key: string) => boolean): Promise<void> {
    void this.flushRows();
    this.isClosed = true;
    await this.lastWrite;
    await this.removeRows((await this.listKeys()).filter((key) => !isKept(key)));
  }

  private async removeRows(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.keyPrefix + key));
  }

  private async saveRows(keys: Set<string>): Promise<boolean> {
    const rows = [...this.unsavedRows].filter(([key]) => keys.has(key));
    const entries = rows.flatMap(([key, value]): [string, string][] =>
      value === null ? [] : [[this.keyPrefix + key, value]]
    );
    try {
      // Removals come first, because they free space on a full disk.
      await this.removeRows(rows.filter(([, value]) => value === null).map(([key]) => key));
      if (entries.length > 0) await this.storage.multiSet(entries);
    } catch {
      this.onWriteError();
      return false;
    }
    for (const [key, value] of rows) {
      if (this.unsavedRows.get(key) === value) this.unsavedRows.delete(key);
    }
    return true;
  }
}
