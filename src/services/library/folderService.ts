import { singleSpaced } from '../../reading/letters';
import type { Folder } from '../../types/library';
import type { Core } from '../core';
import { folderKey } from './household';
import { createMergedEdits } from './mergedEdits';
import { nameProblem, refuse } from './nameRules';

export function createFolderService(core: Core) {
  const { database, records, library, crypto, clock } = core;
  const edits = createMergedEdits(core, 'folder');

  function requireCustom(folderId: string): Folder {
    const folder = library.visible.getState().folder(folderId);
    if (!folder) throw new Error('This folder has been deleted.');
    if (folder.builtIn) throw new Error('A built-in folder cannot be renamed or deleted.');
    return folder;
  }

  function takenProblem(name: string, folderId = ''): string | null {
    const isSame = (other: { name: string }) =>
      folderKey(other.name) === folderKey(singleSpaced(name));
    const holder = library.visible
      .getState()
      .folders.find(
        (each) =>
          !each.recordIds.includes(folderId) && [each, ...edits.bodiesOf(each)].some(isSame),
      );
    if (!holder) return null;
    return isSame(holder)
      ? `There is already a folder called ${holder.name}.`
      : `That is an earlier name of the folder ${holder.name}. Use a different name.`;
  }

  const checkName = (name: string, folderId?: string) =>
    nameProblem(name) ?? takenProblem(name, folderId);

  return {
    /** Why a new folder, or the given one, cannot have that name. */
    checkName,

    add: (name: string) =>
      database.write((transaction) => {
        refuse(checkName(name));
        const id = crypto.newId();
        records.save(transaction, 'folder', id, {
          name: singleSpaced(name),
          createdAt: clock.now(),
        });
        return id;
      }),

    rename: (folderId: string, name: string) =>
      database.write((transaction) => {
        const folder = requireCustom(folderId);
        refuse(checkName(name, folderId));
        edits.change(transaction, folder, { name: singleSpaced(name) });
      }),

    /** Its documents then show in Other, with no write to any of them. */
    remove: (folderId: string) =>
      database.write((transaction) => edits.remove(transaction, requireCustom(folderId))),
  };
}
