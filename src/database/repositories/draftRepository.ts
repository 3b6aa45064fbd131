import type { Draft } from '../../types/draft';
import type { Paged } from '../../utils/documents';
import type { Database } from '../Database';
import { followDocument, hasSamePages, outliveDocument } from '../followDocument';
import { draftSchema } from '../schemas/draft';
import type { Table } from '../table';
import type { Transaction } from '../Transaction';
import { purgeDropped } from './purgeRepository';

const DRAFTS: Table<Draft> = { name: 'drafts', schema: draftSchema, bucketCount: 16 };

export type DraftRepository = Awaited<ReturnType<typeof openDraftRepository>>;

export async function openDraftRepository(database: Database) {
  const rows = await database.load(DRAFTS);

  const get = (transaction: Transaction, id: string) => transaction.get(DRAFTS, id);

  function requireDraft(transaction: Transaction, id: string): Draft {
    const draft = get(transaction, id);
    if (!draft) throw new Error('This draft has already been saved or discarded.');
    return draft;
  }

  /** A document's unfinished edit. */
  function editOf(transaction: Transaction, documentId: string): Draft | undefined {
    const stored = [...rows.getState().values()].find(
      ({ purpose }) => purpose.type === 'edit' && purpose.documentId === documentId,
    );
    return stored && get(transaction, stored.id);
  }

  function put(transaction: Transaction, draft: Draft): void {
    purgeDropped(transaction, get(transaction, draft.id), draft);
    transaction.put(DRAFTS, draft.id, draft);
  }

  /** Its files go too, but for those of the document that it has become. */
  function remove(transaction: Transaction, id: string, filedAs?: Paged): void {
    purgeDropped(transaction, get(transaction, id), filedAs);
    transaction.remove(DRAFTS, id);
  }

  /** So that an unfinished edit neither undoes newer pages nor keeps a deleted document's files. */
  function follow(
    transaction: Transaction,
    documentId: string,
    before: Paged,
    after: Paged | null,
  ) {
    const edit = editOf(transaction, documentId);
    if (!edit || (after && hasSamePages(before, after))) return;
    const next = after ? followDocument(edit, before, after) : outliveDocument(edit, before);
    if (next) put(transaction, next);
    else remove(transaction, edit.id);
  }

  return { ...rows, get, require: requireDraft, editOf, put, remove, follow };
}
