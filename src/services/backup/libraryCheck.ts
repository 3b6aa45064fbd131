import { PURGES, schedulePurge } from '../../database/repositories/purgeRepository';
import { DOWNLOADS } from '../../database/repositories/syncRepository';
import type { LibraryReport } from '../../types/backup';
import type { WorkOptions } from '../../types/work';
import { isCancelled } from '../../utils/errors';
import type { Core } from '../core';
import type { DraftService } from '../drafts/draftService';
import { namedMediaIds } from '../library/purgeFiles';
import type { LockService } from '../locks/lockService';
import { findFileFaults } from './fileFaults';
import { createPacer } from './pacer';

/** Finds missing, damaged and stray files. It reports ids, so it names nothing in a shut drawer. */
export function createLibraryCheck(
  core: Core,
  locks: Pick<LockService, 'confirmOwner'>,
  drafts: DraftService,
) {
  const { database, media, library } = core;

  async function straysAmong(mediaIds: string[]): Promise<string[]> {
    const purging = await database.load(PURGES);
    await database.refresh();
    const named = namedMediaIds(core);
    const stored = new Set(await media.list());
    return mediaIds.filter((id) => stored.has(id) && !named.has(id) && !purging.getState().has(id));
  }

  /** A stray may be a page's word positions, or half of a picture. */
  const isDocument = (mediaId: string, signal?: AbortSignal) =>
    core.engine.run('inspectFile', { mediaId }, { signal }).then(
      () => true,
      (error: unknown) => {
        if (isCancelled(error)) throw error;
        return false;
      },
    );

  return {
    async checkLibrary({ signal, onProgress }: WorkOptions = {}): Promise<LibraryReport> {
      const pace = createPacer(core.clock, signal);
      // Listed first, so that a file being added right now has its record by the end.
      const storedIds = await media.list();
      const downloads = await database.load(DOWNLOADS);
      const whole = library.whole.getState();
      const documents = [...whole.documents, ...whole.binned];
      const faults: LibraryReport['faults'] = [];
      let waiting = 0;

      for (const [done, document] of documents.entries()) {
        onProgress?.({ done, total: documents.length });
        const found = new Set((await findFileFaults(core, document)).values());
        if (found.has('damaged')) faults.push({ documentId: document.id, fault: 'damaged' });
        else if (found.has('missing') && downloads.getState().get(document.id) === 'downloading')
          waiting += 1;
        else if (found.has('missing')) faults.push({ documentId: document.id, fault: 'missing' });
        await pace();
      }
      return {
        documentCount: documents.length,
        faults,
        waiting,
        damagedRecords: database.damagedRowCount,
        strayIds: await straysAmong(storedIds),
      };
    },

    /** Moves to the inbox the strays that are pictures or PDFs, and counts them. `null` if refused. */
    async recoverStrays(mediaIds: string[], { signal, onProgress }: WorkOptions = {}) {
      if (!(await locks.confirmOwner('Recover stray files'))) return null;
      const strayIds = await straysAmong(mediaIds);
      let recovered = 0;
      for (const [done, id] of strayIds.entries()) {
        onProgress?.({ done, total: strayIds.length });
        if (!(await isDocument(id, signal))) continue;
        const file = {
          name: `Recovered file ${++recovered}`,
          byteSize: (await media.size(id)) ?? 0,
          read: () => media.get(id),
        };
        await drafts.addFile(
          { id: drafts.newId(), purpose: { type: 'new' }, stage: 'inbox' },
          file,
          signal,
        );
        await database.write((transaction) => schedulePurge(transaction, [id]));
      }
      return recovered;
    },

    async deleteStrays(mediaIds: string[]): Promise<void> {
      if (!(await locks.confirmOwner('Delete stray files'))) return;
      await database.write((transaction) => schedulePurge(transaction, mediaIds));
    },
  };
}
