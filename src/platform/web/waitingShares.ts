import { createStore, del, entries, set } from 'idb-keyval';

const shares = createStore('paperkin-shares', 'shares');

/** Called by the service worker, which hears of a share before the app is open. */
export const keepShare = (files: File[]) => set([Date.now(), crypto.randomUUID()], files, shares);

/** Hands over each share, oldest first and in one tab only. A share stays until it is taken. */
export async function takeShares(take: (files: File[]) => Promise<void>): Promise<void> {
  await navigator.locks.request('paperkin-shares', async () => {
    for (const [key, files] of await entries<IDBValidKey, File[]>(shares)) {
      await take(files);
      await del(key, shares);
    }
  });
}
