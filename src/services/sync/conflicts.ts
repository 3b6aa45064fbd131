import { documentBodyOf } from '../../database/repositories/recordRepository';
import { DOWNLOADS } from '../../database/repositories/syncRepository';
import type { ConflictChoice } from '../../types/sync';
import type { SyncContext } from './SyncContext';

const ALREADY_SETTLED = 'This conflict has already been settled.';

/**
 * The chosen version ends up under the document's own id, so that links to it hold. The other goes
 * to the Recycle Bin, unless both are kept.
 */
export async function resolveConflict(
  { database, library, records, texts, clock }: SyncContext,
  copyId: string,
  choice: ConflictChoice,
): Promise<void> {
  const currentId = library.visible.getState().document(copyId)?.conflictOf;
  if (!currentId) throw new Error(ALREADY_SETTLED);
  const [copyText = '', currentText = ''] = await Promise.all([copyId, currentId].map(texts.read));

  await database.write((transaction) => {
    const record = records.get(transaction, copyId);
    const copy = documentBodyOf(record);
    const current = documentBodyOf(records.get(transaction, currentId));
    if (!record?.conflictOf || !copy) throw new Error(ALREADY_SETTLED);
    records.replace(transaction, copyId, { ...record, conflictOf: null });

    if (choice === 'copy' && current) {
      records.save(transaction, 'document', currentId, copy);
      records.save(transaction, 'document', copyId, { ...current, binnedAt: clock.now() });
      texts.put(transaction, currentId, copyText);
      texts.put(transaction, copyId, currentText);
      if ([copyId, currentId].some((id) => transaction.get(DOWNLOADS, id))) {
        [copyId, currentId].forEach((id) => transaction.put(DOWNLOADS, id, 'downloading'));
      }
    } else {
      const binnedAt = choice === 'current' ? clock.now() : copy.binnedAt;
      records.update(transaction, 'document', copyId, { binnedAt });
    }
  });
}
