import { format } from 'date-fns/format';

import type { DraftPage, DraftPurpose } from '../../types/draft';
import type { Quad } from '../../types/geometry';
import type { PageFilter } from '../../types/page';
import type { WorkOptions } from '../../types/work';
import { pageRefOf } from '../../utils/documents';
import type { Core } from '../core';
import type { DraftService } from '../drafts/draftService';
import { cropped, filtered, isUnframed, moved, reset, turned } from './pageEdits';

/** The camera's shots and the Page Editor's changes. Each is stored as it is made. */
export function createCaptureService(core: Core, drafts: DraftService) {
  const { engine, clock } = core;

  const changeEach = (
    draftId: string,
    pageIds: string[],
    changeOf: (page: DraftPage) => DraftPage,
  ) =>
    drafts.changePages(draftId, (pages) =>
      pages.map((page) => (pageIds.includes(page.id) ? changeOf(page) : page)),
    );

  async function findOutline(
    draftId: string,
    pageId: string,
    signal?: AbortSignal,
  ): Promise<Quad | null> {
    const draft = core.drafts.getState().get(draftId);
    const page = draft?.pages.find(({ id }) => id === pageId);
    return draft && page
      ? engine.run('findOutline', { page: pageRefOf(draft, page) }, { signal })
      : null;
  }

  /** A quick outline for photos that are still waiting to be read, which may then better it. */
  async function presetOutlines(
    draftId: string,
    pageIds: string[],
    signal?: AbortSignal,
  ): Promise<void> {
    const { files = [], pages = [] } = core.drafts.getState().get(draftId) ?? {};
    const photoIds = files.filter((file) => file.format !== 'pdf').map(({ mediaId }) => mediaId);
    for (const page of pages) {
      if (!pageIds.includes(page.id) || !photoIds.includes(page.fileId) || !isUnframed(page))
        continue;
      const crop = await findOutline(draftId, page.id, signal);
      if (!crop) continue;
      await changeEach(draftId, [page.id], (current) =>
        isUnframed(current) ? { ...cropped(current, crop), framedByUser: false } : current,
      );
    }
  }

  return {
    findOutline,
    presetOutlines,
    outlineOfFrame: (jpeg: Uint8Array) => engine.run('findOutline', { jpeg }),

    /** Appends a shot, or puts it in the place of the page that it retakes. Gives its page's id. */
    async addShot(draftId: string, purpose: DraftPurpose, jpeg: Uint8Array, retakenId?: string) {
      const name = `Scan ${format(clock.now(), 'd MMM yyyy, HH.mm.ss')}.jpg`;
      const [shot] = await drafts.addFile(
        { id: draftId, purpose, stage: 'pages' },
        { name, byteSize: jpeg.length, read: () => Promise.resolve(jpeg) },
      );
      if (!shot) throw new Error('The camera gave an empty picture.');
      await drafts.changePages(draftId, (pages) => {
        const place = pages.findIndex(({ id }) => id === retakenId);
        return place < 0
          ? pages
          : moved(pages, shot.id, place).filter(({ id }) => id !== retakenId);
      });
      return shot.id;
    },

    /** Gives how many pages had no edges to find. Those stay as they are. */
    async trim(
      draftId: string,
      pageIds: string[],
      { signal, onProgress }: WorkOptions,
    ): Promise<number> {
      let missed = 0;
      for (const [done, pageId] of pageIds.entries()) {
        onProgress?.({ done, total: pageIds.length });
        const crop = await findOutline(draftId, pageId, signal);
        if (crop) await changeEach(draftId, [pageId], (page) => cropped(page, crop));
        else missed += 1;
      }
      return missed;
    },

    async turn(draftId: string, pageIds: string[]): Promise<void> {
      // A turn makes the framing the user's, so the engine would no longer look for the edges.
      await presetOutlines(draftId, pageIds);
      await changeEach(draftId, pageIds, turned);
    },

    crop: (draftId: string, pageId: string, crop: Quad | null) =>
      changeEach(draftId, [pageId], (page) => cropped(page, crop)),

    setFilter: (draftId: string, pageIds: string[], filter: PageFilter) =>
      changeEach(draftId, pageIds, (page) => filtered(page, filter)),

    reset: (draftId: string, pageIds: string[]) => changeEach(draftId, pageIds, reset),

    move: (draftId: string, pageId: string, toIndex: number) =>
      drafts.changePages(draftId, (pages) => moved(pages, pageId, toIndex)),

    remove: (draftId: string, pageId: string) =>
      drafts.changePages(draftId, (pages) => pages.filter(({ id }) => id !== pageId)),
  };
}
