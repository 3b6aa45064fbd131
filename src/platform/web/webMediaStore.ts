import { createStore, del, get, keys, set } from 'idb-keyval';

import { type MediaStore, MissingMedia } from '../MediaStore';
import { explainWriteFailure } from '../shared/writeFailure';

/** Blobs in IndexedDB: a write is one transaction, and a blob stays on disk until it is read. */
export function createWebMediaStore(): MediaStore {
  const files = createStore('paperkin-media', 'files');
  let persistence: Promise<boolean> | undefined;

  async function blobOf(id: string): Promise<Blob> {
    const blob = await get<Blob>(id, files);
    if (!blob) throw new MissingMedia(id);
    return blob;
  }

  const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

  return {
    put(id, bytes) {
      // Asked only once there is something to keep, because Firefox puts the question to the user.
      persistence ??= navigator.storage.persist();
      const blob = new Blob([bytes as Uint8Array<ArrayBuffer>]);
      return set(id, blob, files).catch(explainWriteFailure);
    },
    get: async (id) => bytesOf(await blobOf(id)),
    read: async (id, offset, length) => bytesOf((await blobOf(id)).slice(offset, offset + length)),
    async open(id) {
      const uri = URL.createObjectURL(await blobOf(id));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    size: async (id) => (await get<Blob>(id, files))?.size ?? null,
    delete: (id) => del(id, files).catch(explainWriteFailure),
    list: () => keys<string>(files),
  };
}
