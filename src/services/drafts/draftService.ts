import { UNTOUCHED } from '../../constants/pages';
import { hasSamePages } from '../../database/followDocument';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import type { Draft, DraftPage, IncomingFile } from '../../types/draft';
import type { Library } from '../../types/library';
import type { SourceFile } from '../../types/records';
import { range } from '../../utils/collections';
import { needsPassword } from '../../utils/documents';
import { deriveStore } from '../../utils/store';
import type { Core } from '../core';
import { requireDocument } from '../library/documentService';
import { storeFile, unlockFile, withNewFiles } from './storeFile';

/** The draft that a file goes to. It is made with its first file, so none is ever empty. */
export type DraftStart = Pick<Draft, 'id' | 'purpose' | 'stage'>;

export type DraftService = ReturnType<typeof createDraftService>;

function isConcealed({ purpose }: Draft, library: Library): boolean {
  const subject =
    purpose.type === 'new'
      ? library.person(purpose.personId)
      : library.document(purpose.documentId);
  return subject?.concealed ?? false;
}

/** A file whose last page is removed goes with it. */
function withPages(draft: Draft, pages: DraftPage[]): Draft {
  const used = new Set(pages.map(({ fileId }) => fileId));
  const files = draft.files.filter((file) => used.has(file.mediaId) || needsPassword(file));
  return { ...draft, files, pages };
}

export function createDraftService(core: Core) {
  const { database, drafts, records, library, crypto, clock, problems } = core;

  const blank = (start: DraftStart): Draft => ({
    ...start,
    createdAt: clock.now(),
    files: [],
    pages: [],
    edits: {},
  });

  const pagesOf = (file: SourceFile): DraftPage[] =>
    range(file.pageCount).map((sourceIndex) => ({
      id: crypto.newId(),
      fileId: file.mediaId,
      sourceIndex,
      recipe: UNTOUCHED,
      framedByUser: false,
      wordsId: null,
      rendering: null,
    }));

  const change = (draftId: string, changeOf: (draft: Draft) => Draft) =>
    database.write((transaction) =>
      drafts.put(transaction, changeOf(drafts.require(transaction, draftId))),
    );

  const discard = (draftIds: string[]) =>
    database.write((transaction) => draftIds.forEach((id) => drafts.remove(transaction, id)));

  return {
    /** Oldest first, without those that belong to a shut drawer. */
    visible: deriveStore([drafts, library.whole], (rows, whole) =>
      [...rows.values()]
        .filter((draft) => !isConcealed(draft, whole))
        .sort((a, b) => a.createdAt - b.createdAt),
    ),

    newId: () => crypto.newId(),

    /** Stores a file and appends its pages, which it gives. A locked PDF has none yet. */
    addFile: (start: DraftStart, incoming: IncomingFile, signal?: AbortSignal) =>
      withNewFiles(core, async (keep) => {
        const file = await storeFile(core, keep, incoming, signal);
        const pages = pagesOf(file);
        await database.write((transaction) => {
          const draft = drafts.get(transaction, start.id) ?? blank(start);
          drafts.put(transaction, {
            ...draft,
            files: [...draft.files, file],
            pages: [...draft.pages, ...pages],
          });
        });
        // The file is in by now, so a failure to tidy up must not read as its refusal.
        problems.watch(Promise.resolve().then(incoming.release));
        return pages;
      }),

    /** False when the password is wrong. The password itself is not kept. */
    unlock: (draftId: string, locked: SourceFile, password: string) =>
      withNewFiles(core, async (keep) => {
        const file = await unlockFile(core, keep, locked, password);
        if (!file) return false;
        await change(draftId, (draft) => ({
          ...draft,
          files: draft.files.map((each) => (each.mediaId === file.mediaId ? file : each)),
          pages: [...draft.pages.filter(({ fileId }) => fileId !== file.mediaId), ...pagesOf(file)],
        }));
        return true;
      }),

    changePages: (draftId: string, changeOf: (pages: DraftPage[]) => DraftPage[]) =>
      change(draftId, (draft) => withPages(draft, changeOf(draft.pages))),

    setStage: (draftId: string, stage: Draft['stage']) =>
      change(draftId, (draft) => ({ ...draft, stage })),

    /** Does nothing once the draft is filed, as when a last keystroke is stored late. */
    keepEdits: (draftId: string, edits: Draft['edits']) =>
      database.write((transaction) => {
        const draft = drafts.get(transaction, draftId);
        if (draft) drafts.put(transaction, { ...draft, edits: { ...draft.edits, ...edits } });
      }),

    /** Makes one draft of several, as with the front and back of a card. */
    join: (draftId: string, otherIds: string[]) =>
      database.write((transaction) => {
        const first = drafts.require(transaction, draftId);
        const all = [first, ...otherIds.map((id) => drafts.require(transaction, id))];
        otherIds.forEach((id) => drafts.remove(transaction, id));
        drafts.put(transaction, {
          ...first,
          files: all.flatMap(({ files }) => files),
          pages: all.flatMap(({ pages }) => pages),
          edits: all.reduceRight((merged, { edits }) => ({ ...merged, ...edits }), {}),
        });
      }),

    /** A draft over a saved document, for Review. An unfinished edit of it is resumed. */
    startEdit: (documentId: string) =>
      database.write((transaction) => {
        const { files, pages } = requireDocument(library.visible.getState(), documentId);
        const unfinished = drafts.editOf(transaction, documentId);
        if (unfinished) return unfinished.id;
        const id = crypto.newId();
        const draft = blank({ id, purpose: { type: 'edit', documentId }, stage: 'review' });
        drafts.put(transaction, { ...draft, files, pages });
        return id;
      }),

    /** An edit that was opened and left as it was is nothing to resume. */
    dropIfUnchanged: (draftId: string) =>
      database.write((transaction) => {
        const draft = drafts.get(transaction, draftId);
        if (draft?.purpose.type !== 'edit' || Object.keys(draft.edits).length > 0) return;
        const saved = documentBodyOf(records.get(transaction, draft.purpose.documentId));
        if (saved && hasSamePages(saved, draft)) drafts.remove(transaction, draftId);
      }),

    discard,
  };
}
