import type { Draft } from '../../types/draft';
import type { Paged } from '../../utils/documents';
import type { Database } from '../Database';
import { draftSchema } from '../schemas/draft';
import type { Table } from '../table';
import type { Transaction } from '../Transaction';
import { purgeDropped } from './purgeRepository';

const DRAFTS: Table<Draft> = { name: 'drafts', schema: draftSchema, bucketCount: 16 };

export type DraftRepository = Awaited<ReturnType<typeof openDraftRepository>>;

export async function openDraftRepository(database: Database) {
  const get = (transaction: Transaction, id: string) => transaction.get(DRAFTS, id);

  return {
    ...(await database.load(DRAFTS)),
    get,

    require(transaction: Transaction, id: string): Draft {
      const draft = get(transaction, id);
      if (!draft) throw new Error('This draft has already been saved or discarded.');
      return draft;
    },

    put(transaction: Transaction, draft: Draft): void {
      purgeDropped(transaction, get(transaction, draft.id), draft);
      transaction.put(DRAFTS, draft.id, draft);
    },

    /** Its files go too, but for those of the document that it has become. */
    remove(transaction: Transaction, id: string, filedAs?: Paged): void {
      purgeDropped(transaction, get(transaction, id), filedAs);
      transaction.remove(DRAFTS, id);
    },
  };
}
