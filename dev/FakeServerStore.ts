import { Mutex } from 'async-mutex';

import type { Collection, Filter, Ref, Store, Transaction } from '../functions/src/store/Store';

function passes(field: unknown, { is, value }: Omit<Filter<never>, 'field'>): boolean {
  if (is === '==') return field === value;
  if (typeof field !== 'number') return false;
  return is === '>' ? field > Number(value) : field <= Number(value);
}

/** Firestore in memory, under the real server logic. */
export class FakeServerStore implements Store {
  readonly rows = new Map<string, unknown>();
  /** As Firestore bills them: a query that finds nothing is one read. */
  usage = { reads: 0, writes: 0 };
  private readonly lock = new Mutex();

  getAll<Row>(refs: Ref<Row>[]): Promise<(Row | undefined)[]> {
    this.usage.reads += refs.length;
    return Promise.resolve(refs.map(({ path }) => this.rows.get(path) as Row | undefined));
  }

  find<Row>(collection: Collection<Row>, filter: Filter<Row>): Promise<Row[]> {
    const { field, limit } = filter;
    const found = [...this.rows]
      .flatMap(([path, row]) => (path.startsWith(`${collection.path}/`) ? [row as Row] : []))
      .filter((row) => passes(row[field], filter))
      .sort((one, other) => Number(one[field]) - Number(other[field]) || 0)
      .slice(0, limit);
    this.usage.reads += Math.max(1, found.length);
    return Promise.resolve(found);
  }

  transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(async () => {
      const writes: (() => unknown)[] = [];
      const reader = () => {
        if (writes.length > 0) throw new Error('Firestore allows no read after a write.');
        return this;
      };
      const result = await work({
        getAll: (refs) => reader().getAll(refs),
        find: (collection, filter) => reader().find(collection, filter),
        set: ({ path }, row) => void writes.push(() => this.rows.set(path, row)),
        delete: ({ path }) => void writes.push(() => this.rows.delete(path)),
      });
      writes.forEach((write) => write());
      this.usage.writes += writes.length;
      return result;
    });
  }
}
