import type { Draft } from '../types/draft';
import type { Paged } from '../utils/documents';

export const hasSamePages = (one: Paged, other: Paged) =>
  JSON.stringify([one.files, one.pages]) === JSON.stringify([other.files, other.pages]);

/**
 * An unfinished edit, after its document's pages changed under it. If the edit changed pages too,
 * it stands and takes only what was added, since a crop can be made again and a scan cannot.
 */
export function followDocument(edit: Draft, before: Paged, after: Paged): Draft {
  if (hasSamePages(edit, before)) return { ...edit, files: after.files, pages: after.pages };

  const knownPages = new Set([...before.pages, ...edit.pages].map(({ id }) => id));
  const addedPages = after.pages.filter(({ id }) => !knownPages.has(id));
  const has = ({ files }: Paged, mediaId: string) => files.some((file) => file.mediaId === mediaId);
  const addedFiles = after.files.filter(
    ({ mediaId }) =>
      !has(edit, mediaId) &&
      (!has(before, mediaId) || addedPages.some(({ fileId }) => fileId === mediaId)),
  );
  return { ...edit, files: [...edit.files, ...addedFiles], pages: [...edit.pages, ...addedPages] };
}

/** What an unfinished edit had added to a document that is now gone, as a draft of its own. */
export function outliveDocument(edit: Draft, gone: Paged): Draft | null {
  const isNew = (mediaId: string) => !gone.files.some((file) => file.mediaId === mediaId);
  const files = edit.files.filter(({ mediaId }) => isNew(mediaId));
  const pages = edit.pages.filter(({ fileId }) => isNew(fileId));
  return files.length > 0 ? { ...edit, purpose: { type: 'new' }, files, pages, edits: {} } : null;
}
