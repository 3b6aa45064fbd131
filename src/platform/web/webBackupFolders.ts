/// <reference types="wicg-file-system-access" />
import { createStore, get, set } from 'idb-keyval';

import { namesIn, splitPath } from '../../utils/fileNames';
import type { BackupFolder, BackupFolders, BackupSource } from '../BackupFolders';
import { explainFolderFailure } from '../shared/folderFailure';

const bytesOf = async (file: File) => new Uint8Array(await file.arrayBuffer());

/** Turns the named failures into `null`. */
const nullOn =
  (...names: string[]) =>
  (error: unknown) =>
    error instanceof DOMException && names.includes(error.name)
      ? null
      : explainFolderFailure(error);

const nullIfAbsent = nullOn('NotFoundError', 'TypeMismatchError');

function openFolder(uri: string, root: FileSystemDirectoryHandle): BackupFolder {
  async function folderAt(path: string, create = false) {
    let folder = root;
    for (const name of path.split('/').filter(Boolean))
      folder = await folder.getDirectoryHandle(name, { create });
    return folder;
  }

  async function fileAt(path: string, create = false) {
    const [folder, name] = splitPath(path);
    return (await folderAt(folder, create)).getFileHandle(name, { create });
  }

  async function list(path: string) {
    const names: string[] = [];
    for await (const name of (await folderAt(path)).keys()) names.push(name);
    return names;
  }

  const read = async (path: string) => bytesOf(await (await fileAt(path)).getFile());

  async function write(path: string, bytes: Uint8Array) {
    const writable = await (await fileAt(path, true)).createWritable();
    await writable.write(bytes as Uint8Array<ArrayBuffer>);
    await writable.close();
  }

  async function remove(path: string) {
    const [folder, name] = splitPath(path);
    await (await folderAt(folder)).removeEntry(name);
  }

  return {
    uri,
    name: root.name,
    list: async (path) => (await list(path).catch(nullIfAbsent)) ?? [],
    read: (path) => read(path).catch(nullIfAbsent),
    write: (path, bytes) => write(path, bytes).catch(explainFolderFailure),
    remove: async (path) =>
      void (await remove(path).catch(nullOn('NotFoundError', 'InvalidModificationError'))),
  };
}

const pickFolder = (mode: FileSystemPermissionMode) =>
  showDirectoryPicker({ id: 'backup', mode }).catch(nullOn('AbortError'));

function pickWithInput(options: Partial<Pick<HTMLInputElement, 'accept' | 'webkitdirectory'>>) {
  return new Promise<File[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...options,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.appendChild(input).click();
  });
}

/** Every browser can hand over a folder's files to be read. */
function sourceOf(files: File[]): BackupSource | null {
  const name = files[0]?.webkitRelativePath.split('/')[0];
  if (name === undefined) return null;
  const byPath = new Map(
    files.map((file) => [file.webkitRelativePath.slice(name.length + 1), file]),
  );
  return {
    name,
    list: (path) => Promise.resolve(namesIn(path, [...byPath.keys()])),
    async read(path) {
      const file = byPath.get(path);
      return file ? bytesOf(file) : null;
    },
  };
}

export function createWebBackupFolders(): BackupFolders {
  const handles = createStore('paperkin-backup-folders', 'handles');
  const writable = 'showDirectoryPicker' in window;

  async function reopen(uri: string, ask: 'queryPermission' | 'requestPermission') {
    const root = await get<FileSystemDirectoryHandle>(uri, handles);
    return root && (await root[ask]({ mode: 'readwrite' })) === 'granted'
      ? openFolder(uri, root)
      : null;
  }

  return {
    writable,
    maxArchiveBytes: 1_500_000_000,

    async choose() {
      const root = await pickFolder('readwrite');
      if (!root) return null;
      const uri = `folder:${crypto.randomUUID()}`;
      await set(uri, root, handles);
      return openFolder(uri, root);
    },

    reopen: (uri) => reopen(uri, 'queryPermission'),
    renew: (uri) => reopen(uri, 'requestPermission'),

    async chooseToRead() {
      if (!writable) return sourceOf(await pickWithInput({ webkitdirectory: true }));
      const root = await pickFolder('read');
      return root && openFolder('', root);
    },

    async chooseArchive() {
      const [file] = await pickWithInput({ accept: '.zip,application/zip' });
      return file ? { name: file.name, byteSize: file.size, read: () => bytesOf(file) } : null;
    },

    // A closed tab runs nothing. A due backup starts when Paperkin is next opened.
    runInBackground: () => Promise.resolve(),
  };
}
