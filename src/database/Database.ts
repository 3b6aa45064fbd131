import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/KeyValueStore';
import type { Tabs } from '../platform/Tabs';
import { chunk, range } from '../utils/collections';
import { deriveStore, type ReadonlyStore } from '../utils/store';
import { BucketCache } from './BucketCache';
import { bucketKeyAt, bucketKeyOf, type Rows, type Table } from './table';
import { Transaction } from './Transaction';

// Few enough that parsing a batch does not hold up a frame, or a write that waits for the lock.
const BUCKETS_PER_READ = 16;

/** Validated tables over a key-value store, with atomic writes and one writer across all tabs. */
export class Database {
  private readonly cache: BucketCache;
  private readonly loaded = createStore<ReadonlyMap<Table<unknown>, Rows<unknown>>>(
    () => new Map(),
  );

  constructor(
    storage: KeyValueStore,
    private readonly tabs: Tabs,
  ) {
    this.cache = new BucketCache(storage);
  }

  /** Rows that were read and did not parse. They stay in storage. */
  get damagedRowCount(): number {
    return this.cache.damagedRowCount;
  }

  /** Brings a whole table into memory, where it then follows every change. */
  async load<Row>(table: Table<Row>): Promise<ReadonlyStore<Rows<Row>>> {
    if (!this.loaded.getState().has(table)) {
      const keys = range(table.bucketCount).map((index) => bucketKeyAt(table, index));
      for (const batch of chunk(keys, BUCKETS_PER_READ)) {
        await this.exclusively(() => this.cache.load(table, batch));
      }
      this.publish([table]);
    }
    return deriveStore([this.loaded], () => this.rows(table));
  }

  /** One row of a table that need not be loaded. */
  read<Row>(table: Table<Row>, id: string): Promise<Row | undefined> {
    return this.exclusively(async () => {
      await this.cache.load(table, [bucketKeyOf(table, id)]);
      return this.cache.row(table, id) as Row | undefined;
    });
  }

  /**
   * Stores all of a change or none of it. While `change` runs, every store is up to date with
   * the other tabs, so decisions belong inside it. If it throws, nothing is written.
   */
  write<Result>(change: (transaction: Transaction) => Result): Promise<Result> {
    return this.exclusively(async () => {
      const transaction = new Transaction((table) => this.rows(table));
      const result = change(transaction);
      if (transaction.changes.size > 0) {
        await this.cache.commit(transaction);
        this.tabs.announceChange();
        this.republish(transaction.changes.keys());
      }
      return result;
    });
  }

  /** Takes in what other tabs have written. */
  refresh(): Promise<void> {
    return this.exclusively(() => Promise.resolve());
  }

  private rows<Row>(table: Table<Row>): Rows<Row> {
    const rows = this.loaded.getState().get(table);
    if (!rows) throw new Error(`The ${table.name} table is not loaded.`);
    return rows as Rows<Row>;
  }

  private exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.tabs.exclusive('database', async () => {
      this.republish(await this.cache.catchUp());
      return work();
    });
  }

  private republish(tables: Iterable<Table<unknown>>): void {
    this.publish([...tables].filter((table) => this.loaded.getState().has(table)));
  }

  private publish(tables: Table<unknown>[]): void {
    if (tables.length === 0) return;
    const next = new Map(this.loaded.getState());
    for (const table of tables) next.set(table, this.cache.rows(table));
    this.loaded.setState(next, true);
  }
}
