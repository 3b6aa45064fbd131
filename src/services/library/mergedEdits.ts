import type { Transaction } from '../../database/Transaction';
import type { Merged } from '../../types/library';
import type { RecordBodies } from '../../types/records';
import { isPresent } from '../../utils/collections';
import type { Core } from '../core';

/**
 * Changes a person, folder or vehicle, however many records stand for it and whoever owns them.
 * This member's records are written. Another member's only get an alias, read by `mergeRecords`.
 */
export function createMergedEdits<Type extends 'person' | 'folder' | 'vehicle'>(
  { records, crypto }: Core,
  type: Type,
) {
  type Body = RecordBodies[Type];

  const bodyOf = (id: string) => (records.getState().get(id)?.body ?? null) as Body | null;
  const isOwn = (id: string) => records.isOwn(records.getState().get(id));

  function alias(transaction: Transaction, fromId: string, toId: string | null) {
    const exists = [...records.getState().values()].some(
      (record) =>
        record.type === 'alias' && record.body?.fromId === fromId && record.body.toId === toId,
    );
    if (!exists) records.save(transaction, 'alias', crypto.newId(), { fromId, toId });
  }

  /** Gives the id that leads from now on, which is new when the leading record was not ours. */
  function change(transaction: Transaction, item: Merged, changes: Partial<Body>): string {
    const former = bodyOf(item.id);
    if (!former) throw new Error(`This ${type} has been removed.`);
    const body = { ...former, ...changes };
    const leadId = isOwn(item.id) ? item.id : crypto.newId();
    records.save(transaction, type, leadId, body);

    for (const id of item.recordIds.filter((each) => each !== leadId)) {
      // Records that only their name held together would part when it changes.
      alias(transaction, id, leadId);
      // Frees the old name for someone else.
      if (isOwn(id) && bodyOf(id)) records.save(transaction, type, id, body);
    }
    return leadId;
  }

  return {
    change,

    /** What each of its records says. A new record with the same name would join them. */
    bodiesOf: (item: Merged) => item.recordIds.map(bodyOf).filter(isPresent),

    merge: (transaction: Transaction, from: Merged, into: Merged, changes: Partial<Body> = {}) =>
      change(
        transaction,
        { id: into.id, recordIds: [...into.recordIds, ...from.recordIds] },
        changes,
      ),

    remove(transaction: Transaction, item: Merged): void {
      for (const id of item.recordIds.filter(bodyOf)) {
        if (isOwn(id)) records.save(transaction, type, id, null);
        else alias(transaction, id, null);
        // A lock that another device has on one of these ids must still cover the rest.
        if (type === 'person' && id !== item.id) alias(transaction, id, item.id);
      }
    },
  };
}
