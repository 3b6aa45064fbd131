import type { BackupFolder } from '../../platform/BackupFolders';
import type { WorkOptions } from '../../types/work';
import { unique } from '../../utils/collections';
import { pathKey, splitPath } from '../../utils/fileNames';
import type { Core } from '../core';
import { isOnDevice, type PlainFile, plainFilesOf } from '../export/plainFiles';
import { unlessMissing } from './fileFaults';
import { type Copy, encodeManifest, type Entry, type Manifest } from './manifest';
import { createPacer, type Pace } from './pacer';
import { isComplete, isSame, packLatest, packSize, readPack } from './packs';
import { planTree, type TreePlan } from './planTree';
import {
  listPacks,
  type ManifestFile,
  manifestPath,
  packPath,
  readNewestManifest,
} from './sideFolder';

/** Each run reads back about this much of the old packs, to find and replace decayed ones. */
const SPOT_CHECK = { packs: 20, bytes: 24_000_000 };

const NO_BACKUP: Pick<Manifest, 'entries' | 'copies'> = { entries: [], copies: [] };

const packsIn = (entries: Entry[]) => entries.flatMap(({ packs }) => packs);

/** The tree of a backup. Locked drawers are in it, and the bin is not. */
export function treeFilesOf({ media, library }: Core): PlainFile[] {
  const whole = library.whole.getState();
  return plainFilesOf(media, whole, whole.documents, 'jpg');
}

/**
 * One run of a backup. Nothing that the newest whole manifest needs is changed until a newer one has
 * been written and read back, so wherever a run stops, the folder restores the old state or the new.
 */
export class FolderBackup {
  private readonly pace: Pace;
  private readonly manifestPaths: string[];
  private generation: number;
  private currentPath: string | undefined;

  constructor(
    private readonly core: Core,
    private readonly folder: BackupFolder,
    private readonly found: { installId: string; manifests: ManifestFile[] },
    private readonly options: WorkOptions,
  ) {
    this.pace = createPacer(core.clock, options.signal);
    this.manifestPaths = found.manifests.map(({ path }) => path);
    this.generation = found.manifests[0]?.generation ?? 0;
  }

  async run(): Promise<{ incomplete: number }> {
    const { core, folder, pace } = this;
    const newest = await readNewestManifest(folder, this.found.manifests, core.crypto, pace);
    const earlier = newest?.manifest ?? NO_BACKUP;
    this.currentPath = newest?.file.path;

    const present = await listPacks(folder, pace);
    const entries = await this.packRecords(earlier.entries, present);
    const plan = await planTree(core, folder, treeFilesOf(core), earlier.copies, pace);
    const copies = await this.updateTree(entries, plan);

    const sameEntries =
      entries.length === earlier.entries.length &&
      entries.every(
        (entry, index) => entry === earlier.entries[index] || isSame(entry, earlier.entries[index]),
      );
    if (!newest || !sameEntries || !isSame(copies, earlier.copies))
      await this.commit(entries, copies);
    await this.prune(entries, present);
    return { incomplete: entries.filter((entry) => !isComplete(entry)).length };
  }

  private async packRecords(earlier: Entry[], present: Set<string>): Promise<Entry[]> {
    const { core, folder } = this;
    const records = core.records.getState();
    const sound = await this.soundPacks(earlier, present);
    const store = async (sha256: string, bytes: Uint8Array) => {
      const isThere =
        sound.has(sha256) || (present.has(sha256) && (await readPack(folder, core.crypto, sha256)));
      if (!isThere) await this.writeChecked(packPath(sha256), bytes, sha256);
      sound.add(sha256);
    };

    const usable = new Map(
      earlier.map((entry) => {
        const packs = entry.packs.filter(({ sha256 }) => sound.has(sha256));
        return [entry.record.id, packs.length === entry.packs.length ? entry : { ...entry, packs }];
      }),
    );
    const entries: Entry[] = [];
    for (const record of records.values()) {
      await this.step(0, entries.length / records.size);
      entries.push(await packLatest(core, record, usable.get(record.id), store));
    }

    // A record that this device can no longer read has not been deleted.
    const unreadable =
      core.database.damagedRowCount > 0
        ? earlier.filter(({ record }) => !records.has(record.id))
        : [];
    return [...entries, ...unreadable].sort((a, b) => (a.record.id < b.record.id ? -1 : 1));
  }

  private async soundPacks(earlier: Entry[], present: Set<string>): Promise<Set<string>> {
    const packs = packsIn(earlier).filter(({ sha256 }) => present.has(sha256));
    const sound = new Set(packs.map(({ sha256 }) => sha256));
    const start = this.core.clock.now() % Math.max(1, packs.length);
    let bytesRead = 0;
    const rotated = [...packs.slice(start), ...packs.slice(0, start)];
    for (const pack of rotated.slice(0, SPOT_CHECK.packs)) {
      if (!(await readPack(this.folder, this.core.crypto, pack.sha256))) sound.delete(pack.sha256);
      bytesRead += packSize(pack);
      if (bytesRead > SPOT_CHECK.bytes) break;
    }
    return sound;
  }

  private async updateTree(
    entries: Entry[],
    { kept, toWrite, outdated }: TreePlan,
  ): Promise<Copy[]> {
    const ready: typeof toWrite = [];
    const absent: typeof toWrite = [];
    for (const file of toWrite) {
      await this.pace();
      if (await isOnDevice(this.core.media, file.paper)) ready.push(file);
      else absent.push(file);
    }

    // Said in advance, so that a later run knows a half-written file from one of the user's.
    const claims = ready.map(({ path, source }) => ({ path, source, sha256: null }));
    if (claims.length > 0) await this.commit(entries, [...kept, ...outdated, ...claims]);

    const copies = [...kept];
    const leftOver = new Map(outdated.map((copy) => [pathKey(copy.path), copy]));
    for (const [index, file] of ready.entries()) {
      await this.step(1, index / ready.length);
      const { path, source, load } = file;
      const bytes = await unlessMissing(load());
      if (!bytes) {
        absent.push(file);
        continue;
      }
      const replaced = leftOver.get(pathKey(path));
      leftOver.delete(pathKey(path));
      // Only its case differs, and some drives take the two names for one file.
      if (replaced && replaced.path !== path) await this.folder.remove(replaced.path);
      copies.push({ path, source, sha256: await this.writeChecked(path, bytes) });
    }

    for (const copy of leftOver.values()) {
      const awaitsSuccessor = absent.some(
        ({ path, source }) => path === copy.path || source === copy.source,
      );
      if (awaitsSuccessor) copies.push(copy);
      else await this.folder.remove(copy.path);
    }
    const folders = unique(outdated.map(({ path }) => splitPath(path)[0]));
    const people = unique(folders.map((path) => splitPath(path)[0]));
    for (const path of [...folders, ...people]) await this.folder.remove(path);
    return copies.sort((a, b) => (a.path < b.path ? -1 : 1));
  }

  private async commit(entries: Entry[], copies: Copy[]): Promise<void> {
    const { clock, crypto, member } = this.core;
    const manifest = { savedAt: clock.now(), ...member.getState(), entries, copies };
    const path = manifestPath(++this.generation, this.found.installId);
    await this.writeChecked(path, await encodeManifest(manifest, crypto, this.pace));
    this.manifestPaths.push(path);
    this.currentPath = path;
  }

  private async prune(entries: Entry[], present: Set<string>): Promise<void> {
    for (const path of this.manifestPaths)
      if (path !== this.currentPath) await this.folder.remove(path);
    const needed = new Set(packsIn(entries).map(({ sha256 }) => sha256));
    for (const sha256 of present)
      if (!needed.has(sha256)) await this.folder.remove(packPath(sha256));
  }

  /** Gives the checksum, once the file has been read back and found to have it. */
  private async writeChecked(path: string, bytes: Uint8Array, known?: string): Promise<string> {
    const { crypto } = this.core;
    const [sha256] = await Promise.all([
      known ?? crypto.sha256(bytes),
      this.folder.write(path, bytes),
    ]);
    const stored = await this.folder.read(path);
    if (!stored || (await crypto.sha256(stored)) !== sha256) {
      await this.folder.remove(path);
      throw new Error('A file did not read back as it was written. The drive may be failing.');
    }
    return sha256;
  }

  /** Packing is the first half of the work, and the tree the second. */
  private step(half: 0 | 1, share: number): Promise<void> {
    this.options.onProgress?.({ done: Math.floor((half + share) * 50), total: 100 });
    return this.pace();
  }
}
