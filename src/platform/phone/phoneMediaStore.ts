import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { type MediaStore, MissingMedia } from '../MediaStore';
import { explainWriteFailure } from '../shared/writeFailure';
import { withHandle, writeInPieces } from './fileHandles';

/** Ids also arrive in backups and from other devices, and must never act as a path. */
const PLAIN_ID = /^[\w-]+$/;

// On iOS, Documents is shown in the Files app, for the sake of backups.
const privateRoot = () =>
  Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Paperkin')
    : Paths.document;

const asPromise = <Result>(work: () => Result) => Promise.resolve().then(work);

/** One file for each id, written in a folder of unfinished files and then moved into place. */
export function createPhoneMediaStore(): MediaStore {
  const folder = new Directory(privateRoot(), 'media');
  const unfinished = new Directory(privateRoot(), 'media-unfinished');
  if (unfinished.exists) unfinished.delete();

  function find(id: string): File | null {
    const file = PLAIN_ID.test(id) ? new File(folder, id) : null;
    return file?.exists ? file : null;
  }

  function stored(id: string): File {
    const file = find(id);
    if (!file) throw new MissingMedia(id);
    return file;
  }

  async function write(id: string, bytes: Uint8Array): Promise<void> {
    if (!PLAIN_ID.test(id)) throw new Error('the file has a damaged id');
    for (const each of [folder, unfinished]) each.create({ intermediates: true, idempotent: true });
    const file = new File(unfinished, randomUUID());
    file.create();
    try {
      await withHandle(file.open(FileMode.WriteOnly), (handle) => writeInPieces(handle, bytes));
      await file.move(new File(folder, id), { overwrite: true });
    } catch (error) {
      file.delete();
      throw error;
    }
  }

  return {
    put: (id, bytes) => write(id, bytes).catch(explainWriteFailure),
    get: async (id) => stored(id).bytes(),
    read: async (id, offset, length) =>
      withHandle(stored(id).open(FileMode.ReadOnly), (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    open: (id) => asPromise(() => ({ uri: stored(id).uri, release: () => undefined })),
    size: (id) => asPromise(() => find(id)?.size ?? null),
    delete: (id) => asPromise(() => find(id)?.delete()).catch(explainWriteFailure),
    list: () => asPromise(() => (folder.exists ? folder.list().map(({ name }) => name) : [])),
  };
}
