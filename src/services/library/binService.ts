import type { Transaction } from '../../database/Transaction';
import { daysLeftInBin } from '../../utils/bin';
import { deriveStore } from '../../utils/store';
import type { Core } from '../core';
import { changeDocuments, requireDocument } from './documentService';

/** The Recycle Bin. It empties itself at launch, and each time the day changes. */
export function createBinService(core: Core) {
  const { database, records, drafts, library, today, clock, problems } = core;

  function erase(transaction: Transaction, documentId: string) {
    records.save(transaction, 'document', documentId, null);
    // An unfinished edit names the same files, and would keep them.
    for (const { id, purpose } of drafts.getState().values()) {
      if (purpose.type === 'edit' && purpose.documentId === documentId)
        drafts.remove(transaction, id);
    }
  }

  const purge = () =>
    database.write((transaction) => {
      for (const document of library.whole.getState().binned) {
        const isDue = daysLeftInBin(document, today.getState()) < 0;
        if (isDue && document.editable) erase(transaction, document.id);
      }
    });

  today.subscribe(() => problems.watch(purge()));
  problems.watch(purge());

  return {
    /** What this member can still restore, the last deleted first. */
    contents: deriveStore([library.visible, today], ({ binned }, date) =>
      binned
        .filter((document) => document.editable && daysLeftInBin(document, date) >= 0)
        .sort((a, b) => (b.binnedAt ?? 0) - (a.binnedAt ?? 0)),
    ),

    add: (documentIds: string[]) => changeDocuments(core, documentIds, { binnedAt: clock.now() }),

    restore: (documentIds: string[]) => changeDocuments(core, documentIds, { binnedAt: null }),

    deleteForever: (documentIds: string[]) =>
      database.write((transaction) => {
        for (const id of documentIds) {
          const { status, displayName } = requireDocument(library.visible.getState(), id);
          if (status !== 'binned') {
            throw new Error(`Nothing was deleted, because ${displayName} has been restored.`);
          }
          erase(transaction, id);
        }
      }),
  };
}
