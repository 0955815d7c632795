import type { Account, Certificate } from '../../../core/records';
import type { Usage } from '../../../core/sync/planPush';
import type { SyncRecord } from '../../../core/sync/syncRecord';

const STORAGE_KEY = 'trunkline-dev:backend';

export interface StoredAccount extends Account {
  version: number;
  usage: Usage;
  /** By record key. */
  rows: Record<string, { version: number; record: SyncRecord }>;
  certificate: Certificate | null;
}

/** Times are in epoch milliseconds. */
export interface MemoryDatabase {
  accounts: StoredAccount[];
  challenges: {
    id: string;
    email: string;
    code: string;
    failedAttemptCount: number;
    expiresAt: number;
  }[];
  tokens: { token: string; accountId: string; expiresAt: number }[];
  mailCounters: { email: string; hitCount: number; expiresAt: number }[];
}

export type TextStorage = Pick<Storage, 'getItem' | 'setItem'>;

export function createVolatileStorage(): TextStorage {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
  };
}

/** Leaves out the rows that have expired by `now`. */
export function loadDatabase(storage: TextStorage, now: number): MemoryDatabase {
  const json = storage.getItem(STORAGE_KEY);
  if (json === null) return { accounts: [], challenges: [], tokens: [], mailCounters: [] };

  const database = JSON.parse(json) as MemoryDatabase;
  const isCurrent = (row: { expiresAt: number }) => row.expiresAt > now;
  return {
    accounts: database.accounts,
    challenges: database.challenges.filter(isCurrent),
    tokens: database.tokens.filter(isCurrent),
    mailCounters: database.mailCounters.filter(isCurrent),
  };
}

export function saveDatabase(storage: TextStorage, database: MemoryDatabase): void {
  storage.setItem(STORAGE_KEY, JSON.stringify(database));
}
