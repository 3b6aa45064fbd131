import { z } from 'zod';

import type { Table } from '../table';
import type { Transaction } from '../Transaction';

/** The sync queue: ids of records changed here, each with the revision that it was changed from. */
export const OUTBOX: Table<{ baseRevision: number }> = {
  name: 'outbox',
  schema: z.object({ baseRevision: z.int() }),
  bucketCount: 16,
};

export function enqueue(transaction: Transaction, recordId: string, baseRevision: number): void {
  if (!transaction.get(OUTBOX, recordId)) transaction.put(OUTBOX, recordId, { baseRevision });
}
