import { z } from 'zod';

import type { KeyValueStore } from '../platform/KeyValueStore';
import { groupBy, sum } from '../utils/collections';
import { type BucketContent, decodeBucket, encodeBucket, parseJson } from './bucketCodec';
import { assertReadableFormat, FORMAT_KEY, FORMAT_VERSION } from './format';
import { readLongValues, toEntries } from './longValues';
import { bucketKeyOf, type Rows, type Table } from './table';
import type { Transaction } from './Transaction';

interface Bucket extends BucketContent {
  table: Table<unknown>;
  partCount: number;
}

/** How often each bucket has been written. It tells a tab which of its buckets are stale. */
const STAMPS_KEY = 'stamps';
const stampsSchema = z.record(z.string(), z.number()).catch({});

/** This tab's copy of the buckets that it has read. Its caller holds the database's lock. */
export class BucketCache {
  private readonly buckets = new Map<string, Bucket>();
  private stamps: Record<string, number> = {};
  private stampsJson = '';

  constructor(private readonly storage: KeyValueStore) {}

  get damagedRowCount(): number {
    return sum([...this.buckets.values()].map((bucket) => bucket.damagedLines.length));
  }

  row(table: Table<unknown>, id: string): unknown {
    return this.buckets.get(bucketKeyOf(table, id))?.rows.get(id);
  }

  rows(table: Table<unknown>): Rows<unknown> {
    const rows = new Map<string, unknown>();
    for (const bucket of this.buckets.values()) {
      if (bucket.table === table) bucket.rows.forEach((row, id) => rows.set(id, row));
    }
    return rows;
  }

  /** Rereads what other tabs have written, and gives the tables that changed. */
  async catchUp(): Promise<Table<unknown>[]> {
    const head = await this.storage.getMany([FORMAT_KEY, STAMPS_KEY]);
    assertReadableFormat(head[FORMAT_KEY]);
    const stampsJson = head[STAMPS_KEY] ?? '';
    if (stampsJson === this.stampsJson) return [];

    const stamps = stampsSchema.parse(parseJson(stampsJson));
    const stale = [...this.buckets].filter(([key]) => stamps[key] !== this.stamps[key]);
    const staleByTable = groupBy(stale, ([, bucket]) => bucket.table);
    for (const [table, entries] of staleByTable) {
      await this.read(
        table,
        entries.map(([key]) => key),
      );
    }
    this.stamps = stamps;
    this.stampsJson = stampsJson;
    return [...staleByTable.keys()];
  }

  async load(table: Table<unknown>, keys: Iterable<string>): Promise<void> {
    const missing = [...keys].filter((key) => !this.buckets.has(key));
    if (missing.length > 0) await this.read(table, missing);
  }

  /** One storage call for all of it. The cache changes only once that has succeeded. */
  async commit({ changes }: Transaction): Promise<void> {
    const stamps = { ...this.stamps };
    const written = new Map<string, Bucket>();
    const entries: (readonly [string, string])[] = [];

    for (const [table, changedRows] of changes) {
      const byBucket = groupBy(changedRows, ([id]) => bucketKeyOf(table, id));
      await this.load(table, byBucket.keys());
      for (const [key, changed] of byBucket) {
        const former = this.buckets.get(key);
        const rows = new Map(former?.rows);
        changed.forEach(([id, row]) => (row === undefined ? rows.delete(id) : rows.set(id, row)));
        const content = { rows, damagedLines: former?.damagedLines ?? [] };
        const stored = toEntries(key, encodeBucket(content), former?.partCount ?? 0);
        entries.push(...stored.entries);
        written.set(key, { ...content, table, partCount: stored.partCount });
        stamps[key] = (stamps[key] ?? 0) + 1;
      }
    }

    const stampsJson = JSON.stringify(stamps);
    await this.storage.setMany({
      ...Object.fromEntries(entries),
      [FORMAT_KEY]: String(FORMAT_VERSION),
      [STAMPS_KEY]: stampsJson,
    });
    written.forEach((bucket, key) => this.buckets.set(key, bucket));
    this.stamps = stamps;
    this.stampsJson = stampsJson;
  }

  private async read(table: Table<unknown>, keys: string[]): Promise<void> {
    for (const [key, { text, partCount }] of await readLongValues(this.storage, keys)) {
      this.buckets.set(key, { ...decodeBucket(text, table.schema), table, partCount });
    }
  }
}
