import { Directory, File } from 'expo-file-system';

import { pathKey, splitPath } from '../../utils/fileNames';
import type { BackupFolder } from '../BackupFolders';
import { explainFolderFailure } from '../shared/folderFailure';

type Item = Directory | File;

/** With any other type, Android may add an extension of its own. */
const ANY_TYPE = 'application/octet-stream';

/** An Android address ends in a whole encoded path: `primary%3ABackups%2FAsha`. */
const nameOf = ({ uri }: Item) =>
  decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1) ?? '';

const explained = <Result>(work: () => Result | Promise<Result>) =>
  Promise.resolve().then(work).catch(explainFolderFailure);

/** Android's folders have no paths to join, so each item is found by listing its parent, once. */
export function openPhoneBackupFolder(root: Directory): BackupFolder {
  const listings = new WeakMap<Directory, Map<string, Item>>();

  function itemsOf(folder: Directory): Map<string, Item> {
    const items =
      listings.get(folder) ?? new Map(folder.list().map((item) => [pathKey(nameOf(item)), item]));
    listings.set(folder, items);
    return items;
  }

  function find(path: string): Item | undefined {
    if (!path) return root;
    const [parentPath, name] = splitPath(path);
    const parent = find(parentPath);
    return parent instanceof Directory ? itemsOf(parent).get(pathKey(name)) : undefined;
  }

  function create<Made extends Item>(
    path: string,
    make: (parent: Directory, name: string) => Made,
  ): Made {
    const [parentPath, name] = splitPath(path);
    const found = find(parentPath);
    const parent =
      found instanceof Directory
        ? found
        : create(parentPath, (above, folder) => above.createDirectory(folder));
    const items = itemsOf(parent);
    const made = make(parent, name);
    if (pathKey(nameOf(made)) !== pathKey(name)) {
      made.delete();
      throw new Error(
        'This folder does not keep file names. Choose one on the phone or its memory card.',
      );
    }
    items.set(pathKey(name), made);
    return made;
  }

  function remove(path: string): void {
    const [parentPath, name] = splitPath(path);
    const [parent, item] = [find(parentPath), find(path)];
    // `delete` takes a folder's contents with it, so this listing must be a fresh one.
    if (!item || (item instanceof Directory && item.list().length > 0)) return;
    item.delete();
    if (parent instanceof Directory) itemsOf(parent).delete(pathKey(name));
  }

  return {
    uri: root.uri,
    name: nameOf(root),
    list: (path) =>
      explained(() => {
        const folder = find(path);
        return folder instanceof Directory ? [...itemsOf(folder).values()].map(nameOf) : [];
      }),
    read: (path) =>
      explained(() => {
        const file = find(path);
        return file instanceof File ? file.bytes() : null;
      }),
    write: (path, bytes) =>
      explained(() => {
        // Writing over a file on Android may leave the old one's tail.
        remove(path);
        create(path, (parent, name) => parent.createFile(name, ANY_TYPE)).write(bytes);
      }),
    remove: (path) => explained(() => remove(path)),
  };
}
