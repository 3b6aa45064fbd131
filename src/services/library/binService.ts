import type { CalendarDate } from '../../types/calendar';
import type { SyncPhase, SyncStatus } from '../../types/sync';
import { daysLeftInBin } from '../../utils/bin';
import { dateOf } from '../../utils/calendar';
import { deriveStore, type ReadonlyStore } from '../../utils/store';
import type { Core } from '../core';
import { changeDocuments, requireDocument } from './documentService';

const NOT_SYNCING: SyncPhase[] = ['unavailable', 'off', 'paused', 'shut-out'];

/** Until the day's first sync, another device may have restored what is still in the bin here. */
const isUpToDate = ({ phase, checkedAt }: SyncStatus, today: CalendarDate) =>
  NOT_SYNCING.includes(phase) || (checkedAt !== null && dateOf(checkedAt) >= today);

/** The Recycle Bin. It empties itself at launch, and each time the day changes. */
export function createBinService(core: Core, sync?: ReadonlyStore<SyncStatus>) {
  const { database, records, library, today, clock, problems } = core;

  const purgeDay: ReadonlyStore<CalendarDate | null> = sync
    ? deriveStore([sync, today], (status, date) => (isUpToDate(status, date) ? date : null))
    : today;

  const purge = () =>
    database.write((transaction) => {
      const date = purgeDay.getState();
      if (!date) return;
      for (const document of library.whole.getState().binned) {
        const isDue = daysLeftInBin(document, date) < 0;
        if (isDue && document.editable) records.save(transaction, 'document', document.id, null);
      }
    });

  purgeDay.subscribe(() => problems.watch(purge()));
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
          records.save(transaction, 'document', id, null);
        }
      }),
  };
}
