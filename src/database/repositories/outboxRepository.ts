import { z } from 'zod';

import type { Table } from '../table';
import type { Transaction } from '../Transaction';

/** The sync queue: ids of records changed here. A damaged entry still counts as one. */
export const OUTBOX: Table<true> = {
  name: 'outbox',
  schema: z.literal(true).catch(true),
  bucketCount: 16,
};

export function enqueue(transaction: Transaction, recordId: string): void {
  if (!transaction.get(OUTBOX, recordId)) transaction.put(OUTBOX, recordId, true);
}
