import { z } from 'zod';

import { deriveStore, type ReadonlyStore } from '../../utils/store';
import type { Database } from '../Database';
import type { Table } from '../table';
import type { Transaction } from '../Transaction';

const ONLY_ROW = 'value';

/** One object kept on this device, such as the settings. */
export interface ValueRepository<Value> extends ReadonlyStore<Value> {
  /** As part of a larger change. */
  patch: (transaction: Transaction, changes: Partial<Value>) => void;
  /** As a change of its own. */
  update: (changes: Partial<Value> | ((current: Value) => Partial<Value>)) => Promise<void>;
}

export async function openValueRepository<Value extends object>(
  database: Database,
  { name, schema, initial }: { name: string; schema: z.ZodType<Value>; initial: NoInfer<Value> },
): Promise<ValueRepository<Value>> {
  // A field that a later version adds must not cost the user all the others, locks included.
  const completed = z.preprocess((stored: object) => ({ ...initial, ...stored }), schema);
  const table: Table<Value> = { name, schema: completed, bucketCount: 1 };
  const store = deriveStore([await database.load(table)], (rows) => rows.get(ONLY_ROW) ?? initial);

  function patch(transaction: Transaction, changes: Partial<Value>) {
    const current = transaction.get(table, ONLY_ROW) ?? initial;
    transaction.put(table, ONLY_ROW, { ...current, ...changes });
  }

  return {
    ...store,
    patch,
    update: (changes) =>
      database.write((transaction) =>
        patch(transaction, typeof changes === 'function' ? changes(store.getState()) : changes),
      ),
  };
}
