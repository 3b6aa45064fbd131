import type { BackupSource } from '../../platform/BackupFolders';
import type { Append } from '../../platform/Sharing';
import type { IncomingFile } from '../../types/draft';
import type { WorkOptions } from '../../types/work';
import { isPresent, sum } from '../../utils/collections';
import { concatenate } from '../../utils/concatenate';
import { namesIn } from '../../utils/fileNames';
import { formatBytes } from '../../utils/format';
import type { Core } from '../core';
import { estimatedBytes, isOnDevice, withPaths } from '../export/plainFiles';
import { assertFitsInZip, writeZip, type ZipEntry } from '../export/writeZip';
import { treeFilesOf } from './FolderBackup';
import { type Copy, encodeManifest, type Entry, type Pack } from './manifest';
import { createPacer } from './pacer';
import { isComplete, packLatest, packSize, readPart } from './packs';
import { manifestPath, packPath, SIDE_FOLDER } from './sideFolder';

async function loadPack(core: Core, entry: Entry, { sha256, parts }: Pack): Promise<Uint8Array> {
  const pieces = await Promise.all(parts.map(({ id }) => readPart(core, entry, id)));
  const bytes = concatenate(pieces.filter(isPresent));
  if ((await core.crypto.sha256(bytes)) !== sha256) {
    throw new Error('A document changed while the ZIP was being made. Please try again.');
  }
  return bytes;
}

/** A whole backup folder as one ZIP. Unzipped, it is a backup folder like any other. */
export async function writeArchive(
  core: Core,
  installId: string,
  append: Append,
  options: WorkOptions,
) {
  const { clock, crypto, media, records } = core;
  const pace = createPacer(clock, options.signal);
  const savedAt = clock.now();
  const tree = withPaths(treeFilesOf(core));

  // A ZIP needs its names first, so packs are made twice: now for their checksums, then to be written.
  const entries: Entry[] = [];
  const zipped = new Map<string, ZipEntry['load']>();
  for (const record of records.getState().values()) {
    await pace();
    const entry = await packLatest(core, record, undefined, () => Promise.resolve());
    entries.push(entry);
    for (const pack of entry.packs)
      zipped.set(packPath(pack.sha256), () => loadPack(core, entry, pack));
  }

  const copies: Copy[] = [];
  for (const { path, source, paper, load } of tree) {
    await pace();
    if (!(await isOnDevice(media, paper))) continue;
    zipped.set(path, async () => {
      const bytes = await load();
      copies.push({ path, source, sha256: await crypto.sha256(bytes) });
      return bytes;
    });
  }
  zipped.set(manifestPath(1, installId), () =>
    encodeManifest({ savedAt, ...core.member.getState(), entries, copies }, crypto, pace),
  );

  const packedBytes = sum(entries.flatMap(({ packs }) => packs).map(packSize));
  assertFitsInZip(zipped.size, packedBytes + sum(tree.map(({ paper }) => estimatedBytes(paper))));
  await writeZip(
    [...zipped].map(([path, load]) => ({ path, load })),
    append,
    { ...options, now: savedAt },
  );
  return { incomplete: entries.filter((entry) => !isComplete(entry)).length };
}

export async function openArchive(
  { name, byteSize, read }: IncomingFile,
  maxBytes: number,
): Promise<BackupSource> {
  if (byteSize > maxBytes) {
    throw new Error(
      `This device opens a ZIP of up to ${formatBytes(maxBytes)}. Unzip it first, then choose its folder.`,
    );
  }
  const { default: Zip } = await import('jszip');
  const zip = await Zip.loadAsync(await read()).catch((cause: unknown) => {
    throw new Error(`“${name}” is not a ZIP file, or it is damaged.`, { cause });
  });

  // Zipping a backup folder by hand puts it one level down. A Mac adds a shadow of each file.
  const paths = Object.keys(zip.files).filter((path) => !path.startsWith('__MACOSX/'));
  const root =
    paths.find((path) => path.includes(`${SIDE_FOLDER}/`))?.split(`${SIDE_FOLDER}/`)[0] ?? '';
  return {
    name,
    list: (path) => Promise.resolve(namesIn(root + path, paths)),
    read: async (path) => (await zip.file(root + path)?.async('uint8array')) ?? null,
  };
}
