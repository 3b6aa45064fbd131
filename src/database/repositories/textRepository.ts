import { z } from 'zod';

import { searchKeyOf } from '../../utils/searchKey';
import type { Database } from '../Database';
import type { Table } from '../table';
import type { Transaction } from '../Transaction';

const TEXTS: Table<string> = { name: 'texts', schema: z.string(), bucketCount: 256 };

const SEARCH_KEYS: Table<string> = { name: 'searchKeys', schema: z.string(), bucketCount: 256 };

export type TextRepository = ReturnType<typeof createTextRepository>;

/**
 * Every word of each document, with a form feed between pages. Apart from the records, so that
 * the app starts without it.
 */
export function createTextRepository(database: Database) {
  return {
    read: (documentId: string) => database.read(TEXTS, documentId),

    loadSearchKeys: () => database.load(SEARCH_KEYS),

    put(transaction: Transaction, documentId: string, text: string): void {
      transaction.put(TEXTS, documentId, text);
      transaction.put(SEARCH_KEYS, documentId, searchKeyOf(text));
    },

    remove(transaction: Transaction, documentId: string): void {
      transaction.remove(TEXTS, documentId);
      transaction.remove(SEARCH_KEYS, documentId);
    },
  };
}
