import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/storage';
import { createMutex } from '../mutex';
import { UNREADABLE_PREFIX } from './rowKeys';
import { useStorageStatus } from './storageStatus';

const FORMAT_VERSION = 1;

/** Only setMany is atomic, so a removal is first written as this value, then its key is deleted. */
const REMOVED = '';

/** SQLite before Android 12 binds at most 999 variables in one statement. */
const MAX_KEYS_PER_CALL = 500;

/** No backoff: unsaved work is lost if the app closes, and a local retry costs little. */
const WRITE_RETRY_MS = 1000;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

type RowSchema<Data> = v.GenericSchema<unknown, Data>;

function chunkKeys(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_CALL, (index + 1) * MAX_KEYS_PER_CALL),
  );
}

export function serializeRow(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/**
 * Versioned JSON rows over a KeyValueStorage. Writes made in the same tick are committed in one
 * atomic call. A failed write stays queued and is retried with backoff.
 */
export class RowStore {
  private readonly storage: KeyValueStorage;
  private readonly pendingRows = new Map<string, string>();
  private readonly unreadableRows = new Map<string, string>();
  private readonly runExclusively = createMutex();
  private queuedFlush: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Reads one row for each key of `schemas`, omitting those that are missing or unreadable. */
  async readRows<Rows>(schemas: { [Key in keyof Rows]: RowSchema<Rows[Key]> }): Promise<
    Partial<Rows>
  > {
    const texts = await this.storage.getMany(Object.keys(schemas));
    const rows: Partial<Rows> = {};
    for (const key in schemas) {
      const data = this.parseRow(key, texts[key] ?? null, schemas[key]);
      if (data !== null) rows[key] = data;
    }
    return rows;
  }

  /** Reads those of `allKeys` that start with `prefix`, indexed by the rest of the key. */
  async readCollection<Data>(
    allKeys: string[],
    prefix: string,
    schema: RowSchema<Data>,
  ): Promise<Record<string, Data>> {
    const collection: Record<string, Data> = {};
    for (const chunk of chunkKeys(allKeys.filter(key => key.startsWith(prefix)))) {
      for (const [key, text] of Object.entries(await this.storage.getMany(chunk))) {
        const data = this.parseRow(key, text, schema);
        if (data !== null) collection[key.slice(prefix.length)] = data;
      }
    }
    return collection;
  }

  /**
   * Moves the rows that reads could not parse to keys that nothing overwrites, and returns their
   * number. Call it before the results of those reads can be edited.
   */
  quarantineUnreadableRows(): number {
    const rowCount = this.unreadableRows.size;
    for (const [key, text] of this.unreadableRows) {
      this.pendingRows.set(`${UNREADABLE_PREFIX}${Date.now()}:${key}`, text);
      this.writeRow(key, null);
    }
    this.unreadableRows.clear();
    useStorageStatus.setState(({ unreadableRowCount }) => ({
      unreadableRowCount: unreadableRowCount + rowCount,
    }));
    return rowCount;
  }

  /** Queues a write. Null `data` removes the row. */
  writeRow(key: string, data: unknown): void {
    this.pendingRows.set(key, data === null ? REMOVED : serializeRow(data));
    void this.flushWrites();
  }

  /** Resolves to whether every write queued so far is stored. Never rejects. */
  flushWrites(): Promise<boolean> {
    this.queuedFlush ??= this.runExclusively(() => {
      this.queuedFlush = null;
      return this.commitPendingRows();
    });
    return this.queuedFlush;
  }

  /** Removes every row but `keptKey`, and their queued writes. On rejection nothing is removed. */
  removeAllRowsExcept(keptKey: string): Promise<void> {
    return this.runExclusively(async () => {
      const keys = (await this.storage.getAllKeys()).filter(key => key !== keptKey);
      await this.commitRows(new Map(keys.map(key => [key, REMOVED])));
      for (const key of [...this.pendingRows.keys()]) {
        if (key !== keptKey) this.pendingRows.delete(key);
      }
      void this.flushWrites();
    });
  }

  private parseRow<Data>(key: string, text: string | null, schema: RowSchema<Data>): Data | null {
    if (text === null || text === REMOVED) return null;
    const envelope = v.safeParse(envelopeSchema, text);
    const row = envelope.success ? v.safeParse(schema, envelope.output.data) : envelope;
    if (row.success) return row.output;
    this.unreadableRows.set(key, text);
    return null;
  }

  private async commitPendingRows(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    const rows = new Map(this.pendingRows);
    try {
      await this.commitRows(rows);
    } catch {
      this.retryTimer = setTimeout(() => void this.flushWrites(), WRITE_RETRY_MS);
      useStorageStatus.setState({ hasFailedWrite: true });
      return false;
    }
    for (const [key, text] of rows) {
      if (this.pendingRows.get(key) === text) this.pendingRows.delete(key);
    }
    useStorageStatus.setState({ hasFailedWrite: false });
    return true;
  }

  private async commitRows(rows: Map<string, string>): Promise<void> {
    if (rows.size === 0) return;
    await this.storage.setMany(Object.fromEntries(rows));
    const removedKeys = [...rows.keys()].filter(key => rows.get(key) === REMOVED);
    // A key that a failed removeMany leaves behind has no data and reads as missing.
    await Promise.allSettled(chunkKeys(removedKeys).map(chunk => this.storage.removeMany(chunk)));
  }
}

let currentRowStore: RowStore | null = null;

export function openRowStore(storage: KeyValueStorage): RowStore {
  useStorageStatus.setState(useStorageStatus.getInitialState());
  currentRowStore = new RowStore(storage);
  return currentRowStore;
}

export function getRowStore(): RowStore {
  if (!currentRowStore) throw new Error('loadState(storage) has not been called.');
  return currentRowStore;
}
