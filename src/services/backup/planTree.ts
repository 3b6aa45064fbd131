import type { BackupSource } from '../../platform/BackupFolders';
import { unique } from '../../utils/collections';
import { pathKey, splitPath } from '../../utils/fileNames';
import type { Core } from '../core';
import { isOnDevice, type PlainFile, withPaths } from '../export/plainFiles';
import type { Copy } from './manifest';
import type { Pace } from './pacer';

export interface TreePlan {
  /** In place and up to date. */
  kept: Copy[];
  toWrite: (PlainFile & { path: string })[];
  /** Written by Paperkin, untouched since, and now to be replaced or removed. */
  outdated: Copy[];
}

async function listPathKeys(folder: BackupSource, folders: string[], pace: Pace) {
  const keys = new Set<string>();
  for (const path of unique(folders)) {
    for (const name of await folder.list(path)) keys.add(pathKey(`${path}/${name}`));
    await pace();
  }
  return keys;
}

function arrange(wanted: PlainFile[], ours: Copy[], present: Set<string>): TreePlan {
  const ourKeys = new Set(ours.map(({ path }) => pathKey(path)));
  const unplaced = new Map(ours.map((copy) => [copy.path, copy]));
  const kept: Copy[] = [];
  const toWrite: TreePlan['toWrite'] = [];

  for (const file of withPaths(
    wanted,
    [...present].filter((key) => !ourKeys.has(key)),
  )) {
    const copy = unplaced.get(file.path);
    if (copy?.sha256 && copy.source === file.source) {
      kept.push(copy);
      unplaced.delete(file.path);
    } else {
      toWrite.push(file);
    }
  }
  return { kept, toWrite, outdated: [...unplaced.values()] };
}

/**
 * What to change in the Person/Folder tree. A file counts as Paperkin's only while the manifest
 * names it and its bytes are the ones written. Any other file keeps its name and is stepped around.
 */
export async function planTree(
  { crypto, media }: Core,
  folder: BackupSource,
  files: PlainFile[],
  recorded: Copy[],
  pace: Pace,
): Promise<TreePlan> {
  async function isAsWritten({ path, source, sha256 }: Copy): Promise<boolean> {
    await pace();
    const found = await folder.read(path);
    if (!found) return false;
    if (sha256) return sha256 === (await crypto.sha256(found));
    // Its write may have been cut off, leaving only the start of it.
    const file = files.find((each) => each.source === source);
    const whole =
      file && (await isOnDevice(media, file.paper)) ? await file.load() : new Uint8Array();
    return (await crypto.sha256(whole.subarray(0, found.length))) === (await crypto.sha256(found));
  }

  const folders = [
    ...files.map((file) => file.folder),
    ...recorded.map(({ path }) => splitPath(path)[0]),
  ];
  const present = await listPathKeys(folder, folders, pace);
  const ours = new Set(recorded.filter(({ path }) => present.has(pathKey(path))));

  const checked = new Set<Copy>();
  async function disownAltered(copies: Copy[]): Promise<boolean> {
    const before = ours.size;
    for (const copy of copies) {
      if (!checked.has(copy) && !(await isAsWritten(copy))) ours.delete(copy);
      checked.add(copy);
    }
    return ours.size < before;
  }

  const unfinished = new Set(
    recorded.filter(({ sha256 }) => !sha256).map(({ path }) => pathKey(path)),
  );
  await disownAltered([...ours].filter(({ path }) => unfinished.has(pathKey(path))));

  let plan = arrange(files, [...ours], present);
  while (await disownAltered(plan.outdated)) plan = arrange(files, [...ours], present);
  return plan;
}
