import { z } from 'zod';

import { mediaIdsOf, type Paged } from '../../utils/documents';
import type { Table } from '../table';
import type { Transaction } from '../Transaction';

/** Media ids that something let go of. Stored first, so that a kill cannot strand the files. */
export const PURGES: Table<true> = { name: 'purges', schema: z.literal(true), bucketCount: 1 };

export function schedulePurge(transaction: Transaction, mediaIds: string[]): void {
  for (const id of mediaIds) transaction.put(PURGES, id, true);
}

/** Schedules the files that a document or draft named before a change and no longer does. */
export function purgeDropped(
  transaction: Transaction,
  before: Paged | null | undefined,
  after: Paged | null | undefined,
): void {
  if (!before) return;
  const kept = new Set(after && mediaIdsOf(after));
  schedulePurge(
    transaction,
    mediaIdsOf(before).filter((id) => !kept.has(id)),
  );
}
