import type { Firestore, Transaction as FirestoreTransaction } from 'firebase-admin/firestore';

import type { Collection, Filter, Reader, Ref, Store } from './Store';

function readerOf(firestore: Firestore, transaction?: FirestoreTransaction): Reader {
  return {
    async getAll<Row>(refs: Ref<Row>[]) {
      if (refs.length === 0) return [];
      const documents = refs.map(({ path }) => firestore.doc(path));
      const snapshots = await (transaction ?? firestore).getAll(...documents);
      return snapshots.map((snapshot) => snapshot.data() as Row | undefined);
    },

    async find<Row>({ path }: Collection<Row>, { field, is, value, limit }: Filter<Row>) {
      // Firestore orders the result by the field of an inequality.
      const query = firestore.collection(path).where(field, is, value).limit(limit);
      const { docs } = await (transaction ? transaction.get(query) : query.get());
      return docs.map((snapshot) => snapshot.data() as Row);
    },
  };
}

export const createFirestoreStore = (firestore: Firestore): Store => ({
  ...readerOf(firestore),
  transact: (work) =>
    firestore.runTransaction((transaction) =>
      work({
        ...readerOf(firestore, transaction),
        set: ({ path }, row) => void transaction.set(firestore.doc(path), row),
        delete: ({ path }) => void transaction.delete(firestore.doc(path)),
      }),
    ),
});
